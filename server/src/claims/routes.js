import { MAX_RECEIPT_BYTES, MAX_RECEIPTS } from '@rafiq/rules/claims/filing';
import { STATUSES } from '@rafiq/rules/claims/moves';
import { appealSchema, cashClaimSchema, replySchema } from '@rafiq/rules/claims/schemas';
import { foldSearch } from '@rafiq/rules/common/input';
import { Problem } from '@rafiq/rules/common/problem';
import { field, joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { ofMember, ofRecord } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { listQuery, page } from '../core/page.js';
import { fileHashOf, stageReceipts } from '../receipts/service.js';
import { fileAppeal } from './appeals.js';
import { detailOf, detailsOf } from './detail.js';
import { explanationPdf } from './explanation.js';
import { checkCashClaim, storeClaim } from './filing.js';
import { findLookAlikes } from './look-alikes.js';
import { claimPresenter, presentClaim, SUMMARY_COLUMNS } from './present.js';
import { checkCanReply, reply } from './review.js';
import { publishedRate } from './terms.js';

const ownClaim = ofRecord('claims');
const upload = { field: 'receipts', maxFiles: MAX_RECEIPTS, maxBytes: MAX_RECEIPT_BYTES };

/**
 * A route that takes receipts. `check` runs before any file is decoded. Its refusal is held back
 * until the write, where a repeated request gets its first answer instead.
 */
const withReceipts = (check, handler) => ({
  upload,
  async prepare(ctx) {
    try {
      return { checked: await check(ctx), receipts: await stageReceipts(ctx) };
    } catch (error) {
      if (error instanceof Problem) return { refusal: error };
      throw error;
    }
  },
  async handler(ctx) {
    if (ctx.prepared.refusal) throw ctx.prepared.refusal;
    return presentClaim(ctx, await handler(ctx, ctx.prepared));
  },
});

const STAGES = {
  open: sql`is_open`,
  closed: sql`not is_open`,
};

const statusList = field
  .text()
  .custom(text => {
    const statuses = text.split(',');
    if (statuses.every(status => STATUSES.includes(status))) return statuses;
    throw new Problem('notAChoice', { choices: STATUSES.join(', ') });
  })
  .description('One status, or several with commas between');

async function listClaims(ctx) {
  const { db, query, memberIds } = ctx;
  const { type, status, stage, q, detail } = query;
  let select = db
    .selectFrom('claims')
    .where(
      memberIds.length === 1 ? sql`member_id = ${memberIds[0]}` : anyOf('memberId', memberIds),
    );
  if (type) select = select.where('type', '=', type);
  if (status) select = select.where(anyOf('status', status));
  if (stage) select = select.where(STAGES[stage]);
  if (q) {
    select = select.where(
      sql`strpos(provider_key || ' ' || lower(reference), ${foldSearch(q)}) > 0`,
    );
  }
  if (!detail) return page(select.select(SUMMARY_COLUMNS), query, { present: claimPresenter(ctx) });
  const { items, nextCursor } = await page(select.selectAll(), query);
  return { items: await detailsOf(ctx, items), nextCursor };
}

async function preview({ db, crypto, actor, body }) {
  const { currency, toCurrency, serviceDate, fileHashes } = body;
  const [lookAlikes, rate] = await Promise.all([
    findLookAlikes(
      db,
      body,
      fileHashes.map(sha256 => fileHashOf(crypto, sha256)),
      actor.family.map(({ id }) => id),
    ),
    toCurrency ? publishedRate(db, currency, toCurrency, serviceDate) : null,
  ]);
  return { lookAlikes, rate };
}

export default [
  {
    method: 'GET',
    url: '/claims',
    summary: 'Claims, newest first',
    access: ofMember(),
    query: listQuery({
      memberId: field.id(),
      type: field.oneOf(['cash', 'provider']),
      status: statusList,
      stage: field
        .oneOf(Object.keys(STAGES))
        .description('Open: a decision or money is still to come'),
      q: field.optionalText(100).description('Part of a provider’s name or of a reference'),
      detail: joi.boolean().description('Each claim as GET /claims/:id gives it'),
    }),
    handler: listClaims,
  },
  {
    method: 'POST',
    url: '/claims/preview',
    summary: 'Before filing: the family’s claims that look the same, and the day’s exchange rate',
    access: ofMember(),
    readOnly: true,
    body: joi.object({
      memberId: field.id().required(),
      serviceDate: field.date().required(),
      providerName: field.optionalText(160),
      amount: field.money(),
      currency: field.currency().required(),
      toCurrency: field.currency(),
      fileHashes: joi
        .array()
        .items(joi.string().lowercase().hex().length(64).description('SHA-256'))
        .max(MAX_RECEIPTS)
        .default([]),
    }),
    handler: preview,
  },
  {
    method: 'POST',
    url: '/claims',
    summary: 'File a cash claim with its receipts',
    access: ofMember(),
    body: cashClaimSchema,
    creates: { table: 'claims', answer: presentClaim },
    ...withReceipts(checkCashClaim, (ctx, { checked, receipts }) =>
      storeClaim(ctx, { ...checked, id: ctx.id }, receipts),
    ),
  },
  {
    method: 'GET',
    url: '/claims/:id',
    summary: 'A claim with its timeline, receipts, breakdown, payments and next steps',
    access: ownClaim,
    handler: ctx => detailOf(ctx, ctx.record),
  },
  {
    method: 'GET',
    url: '/claims/:id/explanation',
    summary: 'A decided claim’s explanation of benefits, as a PDF',
    access: ownClaim,
    handler: async ctx => explanationPdf(ctx, await detailOf(ctx, ctx.record)),
  },
  {
    method: 'POST',
    url: '/claims/:id/attachments',
    summary: 'Send the documents that were asked for, which returns the claim to review',
    access: ownClaim,
    body: replySchema,
    ...withReceipts(checkCanReply, (ctx, { receipts }) => reply(ctx, receipts)),
  },
  {
    method: 'POST',
    url: '/claims/:id/appeal',
    summary: 'Appeal a refused or short-paid claim, once',
    status: 201,
    access: ownClaim,
    body: appealSchema,
    handler: async ctx => presentClaim(ctx, await fileAppeal(ctx, ctx.record, ctx.body)),
  },
];
