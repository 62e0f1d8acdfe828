import { randomUUID, subtle } from 'node:crypto';
import { HOUR } from '@rafiq/rules/common/calendar';
import { Problem } from '@rafiq/rules/common/problem';
import { anyOf } from '../core/db/sql.js';
import { badField, badFields, notFound } from '../core/errors.js';
import { Download } from '../core/http/download.js';
import { inspect, PDF } from './inspect.js';
import { inThreads } from '../core/threads.js';

const JPEG = 'image/jpeg';

const keyOf = (id, thumbnail) => `receipts/${id}${thumbnail ? '-thumbnail' : ''}`;

/** How a file is recognised when it comes again, from its SHA-256 in hexadecimal. */
export const fileHashOf = (crypto, sha256) => crypto.hash('receipt', sha256);

// Token checks and file access share libuv's four threads with sharp, so decoding takes two at most.
const decode = inThreads(new URL('./worker.js', import.meta.url));

/** One file at a time, so that members who upload together take turns. */
async function readAll({ uploads, crypto }) {
  const types = [];
  for (const { bytes } of uploads) types.push(await inspect(bytes, types.length + 1));
  const files = [];
  for (const [index, { bytes }] of uploads.entries()) {
    const type = types[index];
    const sha256 = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
    const content = type === PDF ? { image: bytes } : await decode({ bytes, type });
    if (!content) throw new Problem('receiptDamaged', { position: index + 1 });
    files.push({
      ...content,
      id: randomUUID(),
      type: type === PDF ? PDF : JPEG,
      fileHash: fileHashOf(crypto, sha256),
    });
  }
  return files;
}

/**
 * Checks, cleans and stores a request's uploads before its write begins, so that no transaction
 * waits on them. Those that `attachReceipts` never claims are swept away.
 */
export async function stageReceipts(ctx) {
  if (!ctx.uploads.length) throw badField('receipts', 'receiptRequired');
  const files = await readAll(ctx).catch(error => {
    throw error instanceof Problem ? badFields({ receipts: error }) : error;
  });
  const rows = files.map(({ id, type, fileHash }) => ({ id, type, fileHash, createdAt: ctx.now }));
  await ctx.db.insertInto('receipts').values(rows).execute();
  for (const { id, image, thumbnail } of files) {
    await ctx.store.put(keyOf(id), image);
    if (thumbnail) await ctx.store.put(keyOf(id, true), thumbnail);
  }
  return rows;
}

export async function attachReceipts(db, claimId, receipts) {
  const ids = receipts.map(({ id }) => id);
  await db.updateTable('receipts').set({ claimId }).where(anyOf('id', ids)).execute();
}

export const receiptsOf = (db, claimIds) =>
  db
    .selectFrom('receipts')
    .select(['id', 'claimId', 'type', 'createdAt'])
    .where(anyOf('claimId', claimIds))
    .orderBy('seq')
    .execute();

/** The file `:receiptId` of the claim that the access check found. */
export async function downloadReceipt({ db, store, record, params, query }) {
  const receipt = await db
    .selectFrom('receipts')
    .select(['id', 'type'])
    .where('id', '=', params.receiptId)
    .where('claimId', '=', record.id)
    .executeTakeFirst();
  if (!receipt || (query.thumbnail && receipt.type === PDF)) throw notFound();
  return new Download({
    bytes: await store.get(keyOf(receipt.id, query.thumbnail)),
    type: receipt.type,
    name: `${record.reference}-${receipt.id.slice(0, 8)}.${receipt.type === PDF ? 'pdf' : 'jpg'}`,
  });
}

export const abandonedReceipts = {
  name: 'abandoned receipts',
  due: ({ db, now }) =>
    db
      .selectFrom('receipts')
      .select('id')
      .where('claimId', 'is', null)
      .where('createdAt', '<', new Date(now - HOUR)),
  async run({ db, store }, { id }) {
    await Promise.all([store.remove(keyOf(id)), store.remove(keyOf(id, true))]);
    await db.deleteFrom('receipts').where('id', '=', id).execute();
  },
};
