import { i18n } from '../../../i18n';
import texts from './texts';

export default {
  texts,
  screens: {
    Knowledge: { path: 'knowledge', load: () => import('./KnowledgeScreen') },
    Article: { path: 'articles/:id', load: () => import('./ArticleScreen') },
  },
  menu: {
    group: 'discover',
    order: 10,
    icon: 'book-open-page-variant-outline',
    title: 'knowledge.title',
    hint: 'knowledge.hint',
    link: 'rafiq://knowledge',
  },
  offline: ({ load }) => load('/articles', { language: i18n.language }),
};
