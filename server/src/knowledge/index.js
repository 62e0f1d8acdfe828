import { LANGUAGES } from '@rafiq/rules/common/translations';
import routes from './routes.js';

const texts = {
  errors: {
    hubFull: {
      en: 'The hub holds at most {{limit}} entries in a language. Remove one first.',
      ar: 'الحد الأقصى للمواد في كل لغة {{limit}}. احذف واحدة أولًا.',
    },
  },
};

async function seed({ staff }) {
  const hub = {
    faq: (await import('./demo-faqs.js')).default,
    article: (await import('./demo-articles.js')).default,
  };
  for (const [kind, entries] of Object.entries(hub)) {
    for (const entry of entries) {
      for (const language of LANGUAGES) {
        const [title, keywords, body] = entry[language];
        await staff.post('/staff/articles', { kind, language, title, keywords, body });
      }
    }
  }
}

export default { routes, texts: [texts], demo: { order: 62, seed } };
