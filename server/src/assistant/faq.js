import { isSafeLink } from '@rafiq/rules/knowledge/links';
import { searchOver } from '@rafiq/rules/knowledge/search';
import { wordsOf } from '@rafiq/rules/words/words';

const MARKDOWN_LINK = /!?\[([^\]]*)\]\(([^)\s]*)\)/g;
/** How much of a question's words an entry's title and keywords must hold. */
const ENOUGH = { onItsSubject: 0.33, otherwise: 0.66 };

const titlesOf = ({ db, language }) =>
  db
    .selectFrom('articles')
    .select(['id', 'kind', 'title', 'keywords'])
    .where('lang', '=', language)
    .orderBy('seq')
    .execute();

/** An FAQ is quoted whole, and an article only named. */
async function quote({ db, say, link }, { id, kind, title }) {
  const source = link('article', `articles/${id}`);
  if (kind !== 'faq') return { text: say('article', { title }), links: [source] };
  const { body } = await db
    .selectFrom('articles')
    .select('body')
    .where('id', '=', id)
    .executeTakeFirst();
  const links = [...body.matchAll(MARKDOWN_LINK)].map(([, label, url]) => ({ label, url }));
  return {
    text: `${title}\n${body.replace(MARKDOWN_LINK, '$1').replace(/\*\*|^#+ /gm, '')}`,
    links: [...links.filter(({ url }) => isSafeLink(url)), source],
  };
}

export default {
  /** The question is an entry's own title. */
  async faqTitle(talk) {
    const asked = wordsOf(talk.question.text).join();
    const entry = (await titlesOf(talk)).find(({ title }) => wordsOf(title).join() === asked);
    return entry && { ...(await quote(talk, entry)), intent: 'faq' };
  },

  async faq(talk) {
    const { text, concepts } = talk.question;
    const [best] = searchOver(await titlesOf(talk))(text);
    const enough = concepts.has('general') ? ENOUGH.onItsSubject : ENOUGH.otherwise;
    return best?.share >= enough && quote(talk, best.article);
  },
};
