/** The phone keeps a language's whole hub, so that it can be read and searched offline. */
export const MAX_ARTICLES = 200;

export const articlesIn = (db, lang, kind) =>
  db
    .selectFrom('articles')
    .select(['id', 'kind', 'lang', 'title', 'body', 'keywords', 'updatedAt'])
    .where('lang', '=', lang)
    .$if(Boolean(kind), select => select.where('kind', '=', kind))
    .orderBy('seq')
    .execute();
