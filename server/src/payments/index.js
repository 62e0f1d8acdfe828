import { field, ID_PATTERN, joi } from '@rafiq/rules/common/schema';
import { reasonField } from '@rafiq/rules/reasons/explain';
import { lockClaim } from '../claims/change.js';
import { returnPayment } from '../claims/ledger.js';
import { presentClaim } from '../claims/present.js';
import { staff } from '../core/access.js';
import { notFound } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { batchFile, createBatch, presentBatch, settleBatch } from './batches.js';

const ofBatch = staff(['claims'], { table: 'paymentBatches', byReference: true });

/** The access check would lock the payment before its claim, the reverse of every other write. */
async function returnTransfer(ctx) {
  const { db, params, body } = ctx;
  const find = () =>
    db
      .selectFrom('payments')
      .selectAll()
      .where(ID_PATTERN.test(params.id) ? 'id' : 'reference', '=', params.id.toUpperCase())
      .executeTakeFirstOrThrow(notFound);
  const claim = await lockClaim(db, (await find()).claimId);
  return presentClaim(ctx, await returnPayment(ctx, claim, await find(), body.reason));
}

const routes = [
  {
    method: 'POST',
    url: '/staff/payment-batches',
    summary: 'Put approved cash claims with a verified account into a batch for the bank',
    office: 'payments batch',
    access: staff(['claims']),
    body: joi.object({
      id: field.id(),
      size: joi
        .number()
        .integer()
        .min(1)
        .max(2000)
        .default(500)
        .description('The most claims to take'),
    }),
    creates: { table: 'paymentBatches', answer: presentBatch },
    handler: async ctx => presentBatch(ctx, await createBatch(ctx, { ...ctx.body, id: ctx.id })),
  },
  {
    method: 'GET',
    url: '/staff/payment-batches',
    summary: 'Payment batches, newest first',
    office: 'payments list',
    access: staff(['claims']),
    query: listQuery(),
    handler: ({ db, query }) => page(db.selectFrom('paymentBatches').selectAll(), query),
  },
  {
    method: 'GET',
    url: '/staff/payment-batches/:id',
    summary: 'A batch with its payments and totals',
    office: 'payments show',
    access: ofBatch,
    handler: ctx => presentBatch(ctx, ctx.record),
  },
  {
    method: 'GET',
    url: '/staff/payment-batches/:id/file',
    summary: 'An open batch as CSV for the bank',
    office: 'payments export',
    access: ofBatch,
    handler: ctx => batchFile(ctx, ctx.record),
  },
  {
    method: 'POST',
    url: '/staff/payment-batches/:id/status',
    summary: 'Record that the bank paid a batch, or cancel one that was never sent',
    office: [
      {
        command: 'payments confirm',
        summary: 'Record that the bank paid a batch',
        preset: { status: 'paid' },
      },
      {
        command: 'payments cancel',
        summary: 'Cancel a batch that was never sent',
        preset: { status: 'cancelled', paymentRef: undefined },
      },
    ],
    access: ofBatch,
    body: joi.object({
      status: field.oneOf(['paid', 'cancelled']).required(),
      paymentRef: field.text(80).description('The bank’s reference for the batch'),
    }),
    handler: async ctx => presentBatch(ctx, await settleBatch(ctx, ctx.record, ctx.body)),
  },
  {
    method: 'POST',
    url: '/staff/payments/:id/return',
    summary: 'Record that a transfer failed or came back, so that it is owed again',
    office: 'payments return',
    access: staff(['claims']),
    body: joi.object({ reason: reasonField().required() }),
    handler: returnTransfer,
  },
];

const texts = {
  errors: {
    batchClosed: {
      en: 'This batch was already paid or cancelled.',
      ar: 'سبق دفع هذه الدفعة أو إلغاؤها.',
    },
    batchAccountChanged: {
      en: 'Bank details have changed for {{list}}. Return those payments, or cancel the batch if it was never sent.',
      ar: 'تغيّرت البيانات البنكية للحوالات {{list}}. أرجِعها، أو ألغِ الدفعة إن لم تُرسل بعد.',
    },
  },
};

export default { routes, texts: [texts] };
