import { field, joi } from '@rafiq/rules/common/schema';
import { signedIn, staff } from '../core/access.js';
import { lock } from '../core/db/sql.js';
import { conflict, notFound } from '../core/errors.js';
import { listQuery, wholeList } from '../core/page.js';
import { articlesIn, MAX_ARTICLES } from './queries.js';

const EDITORS = ['support', 'care', 'admin'];
const ofArticle = staff(EDITORS, { table: 'articles' });
const kind = field.oneOf(['faq', 'article']);

const content = joi.object({
  title: field.text(),
  body: field.text(10_000).description('Markdown. Only https:// and rafiq:// links open.'),
  keywords: field.text(300).allow('').description('Other words that members may search by'),
});

const list = {
  method: 'GET',
  query: listQuery({
    language: field.language().description('The Accept-Language if left out'),
    kind,
  }),
  handler: async ({ db, query, language }) =>
    wholeList(await articlesIn(db, query.language ?? language, query.kind), query),
};

async function publish({ db, id, now, body: { language: lang, ...article } }) {
  await lock(db, 'articles');
  if ((await articlesIn(db, lang)).length >= MAX_ARTICLES) {
    throw conflict('hubFull', { limit: MAX_ARTICLES });
  }
  return db
    .insertInto('articles')
    .values({ ...article, id, lang, updatedAt: now })
    .returningAll()
    .executeTakeFirst();
}

export default [
  { ...list, url: '/articles', summary: 'The FAQs and articles of one language', access: signedIn },
  {
    method: 'GET',
    url: '/articles/:articleId',
    summary: 'One FAQ or article',
    access: signedIn,
    handler: ({ db, params }) =>
      db
        .selectFrom('articles')
        .selectAll()
        .where('id', '=', params.articleId)
        .executeTakeFirstOrThrow(notFound),
  },
  {
    ...list,
    url: '/staff/articles',
    summary: 'The FAQs and articles of one language',
    office: {
      command: 'articles list',
      columns: ['id', 'kind', 'lang', 'title', 'updatedAt'],
    },
    access: staff(EDITORS),
    audited: false,
  },
  {
    method: 'POST',
    url: '/staff/articles',
    summary: 'Publish an FAQ or an article',
    office: 'articles publish',
    access: staff(EDITORS),
    creates: { table: 'articles', answer: (ctx, article) => article },
    body: content
      .fork(['title', 'body'], part => part.required())
      .keys({ id: field.id(), kind: kind.required(), language: field.language().required() }),
    handler: publish,
  },
  {
    method: 'PATCH',
    url: '/staff/articles/:id',
    summary: 'Correct an FAQ or an article',
    office: 'articles edit',
    access: ofArticle,
    body: content,
    handler: ({ db, record, body, now }) =>
      db
        .updateTable('articles')
        .set({ ...body, updatedAt: now })
        .where('id', '=', record.id)
        .returningAll()
        .executeTakeFirst(),
  },
  {
    method: 'DELETE',
    url: '/staff/articles/:id',
    summary: 'Take an FAQ or an article down',
    office: 'articles remove',
    access: ofArticle,
    handler: ({ db, record }) =>
      db.deleteFrom('articles').where('id', '=', record.id).returning('id').executeTakeFirst(),
  },
];
