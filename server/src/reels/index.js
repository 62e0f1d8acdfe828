import { hash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { field, ID_PATTERN, joi } from '@rafiq/rules/common/schema';
import { signedIn, staff } from '../core/access.js';
import { notFound, Refusal } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { seed } from './demo/seed.js';
import { durationOf, rangeOf, readVideo, removeVideo, storeVideo } from './video.js';

const present = reel => ({ ...reel, videoUrl: `/reels/${reel.id}/video.mp4` });

const feed = ({ db, query }, lang) =>
  page(
    db
      .selectFrom('reels')
      .selectAll()
      .$if(Boolean(lang), select => select.where('lang', '=', lang)),
    query,
    { present },
  );

const routes = [
  {
    method: 'GET',
    url: '/reels',
    summary: 'Reels in one language, newest first. A videoUrl needs no token and takes ranges.',
    access: signedIn,
    query: listQuery({ lang: field.language() }),
    handler: ctx => feed(ctx, ctx.query.lang ?? ctx.language),
  },
  {
    method: 'GET',
    url: '/staff/reels',
    summary: 'Reels in both languages',
    office: { command: 'reels list', columns: ['id', 'lang', 'title', 'durationSec'] },
    access: staff(['admin']),
    audited: false,
    query: listQuery(),
    handler: feed,
  },
  {
    method: 'POST',
    url: '/staff/reels',
    summary: 'Publish an H.264 MP4 of up to 30 MB as a reel',
    office: 'reels add',
    access: staff(['admin']),
    status: 201,
    file: { types: ['video/mp4'] },
    bodyLimit: 30 * 1024 * 1024,
    query: joi.object({
      language: field.language().required(),
      title: field.text(120).required(),
      transcript: field.text(1500).description('What the video says, for screen readers'),
      link: field
        .text()
        .pattern(/^rafiq:\/\/[\w/?=&-]+$/)
        .description('A screen to offer beside it, such as rafiq://claims/new'),
    }),
    async handler({ db, store, query, now, request: { body: bytes } }) {
      if (!Buffer.isBuffer(bytes)) throw new Refusal(415, 'wrongContentType');
      const { language, ...words } = query;
      const reel = {
        ...words,
        lang: language,
        id: randomUUID(),
        durationSec: durationOf(bytes),
        size: bytes.length,
        createdAt: now,
      };
      await storeVideo(store, reel.id, bytes);
      await db.insertInto('reels').values(reel).execute();
      return present(reel);
    },
  },
  {
    method: 'DELETE',
    url: '/staff/reels/:id',
    summary: 'Take a reel down',
    office: 'reels remove',
    access: staff(['admin'], { table: 'reels' }),
    async handler({ db, store, record, afterCommit }) {
      await db.deleteFrom('reels').where('id', '=', record.id).execute();
      afterCommit(() => removeVideo(store, record));
      return { id: record.id };
    },
  },
];

/** Videos are public and never change, so players need no token and any cache may keep them. */
function plugin(app, { db, store }) {
  // A repeated write is recognised by its body's JSON, for which a digest stands in.
  app.addContentTypeParser('video/mp4', { parseAs: 'buffer' }, async (_, bytes) =>
    Object.assign(bytes, { toJSON: () => hash('sha256', bytes) }),
  );
  app.get('/reels/:id/video.mp4', async ({ params: { id }, headers }, reply) => {
    const reel =
      ID_PATTERN.test(id) &&
      (await db.selectFrom('reels').select('size').where('id', '=', id).executeTakeFirst());
    if (!reel) throw notFound();
    const range = rangeOf(headers.range, reel.size);
    const { start, end } = range ?? { start: 0, end: reel.size - 1 };
    if (start > end) return reply.code(416).header('content-range', `bytes */${reel.size}`).send();
    if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${reel.size}`);
    return reply
      .type('video/mp4')
      .headers({
        'accept-ranges': 'bytes',
        'content-length': end - start + 1,
        'cache-control': 'public, max-age=86400, immutable',
      })
      .send(Readable.from(readVideo(store, id, { start, end }), { objectMode: false }));
  });
}

const texts = {
  errors: {
    videoUnplayable: {
      en: 'This is not a complete MP4 file with 8-bit H.264 video. Export it in that format, unfragmented.',
      ar: 'هذا ليس ملف MP4 كاملًا بترميز H.264 وعمق 8 بت. صدّره بهذه الصيغة دون تجزئة.',
    },
  },
};

export default { routes, plugin, texts: [texts], demo: { order: 73, seed } };
