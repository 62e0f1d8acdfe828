import { field, joi } from '@rafiq/rules/common/schema';
import { awaitsPayment } from '@rafiq/rules/medications/orders';
import { anyone, ofRecord, staff } from '../core/access.js';
import { conflict } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { checkoutUrl } from './gateway.js';
import { addPages } from './pages.js';
import { presentPayment, receivePayment, recordRefund } from './payments.js';
import texts from './texts.js';

const routes = [
  {
    method: 'POST',
    url: '/orders/:id/checkout',
    summary: 'The URL of the gateway’s page for paying an order’s copay',
    access: ofRecord('medOrders'),
    prepare(ctx) {
      if (!awaitsPayment(ctx.record)) throw conflict('nothingToPay');
      return checkoutUrl(ctx, ctx.record);
    },
    handler: ({ prepared }) => ({ url: prepared }),
  },
  {
    method: 'POST',
    url: '/payments/callback',
    summary: 'The gateway’s signed word on a payment. It is safe to repeat.',
    access: anyone,
    body: joi.object({
      orderId: field.id().required(),
      paymentRef: joi.string().max(200).pattern(/^\S+$/).required(),
      status: field.oneOf(['paid', 'failed']).required(),
      amountMinor: joi.number().integer().min(1).required(),
      currency: field.currency().required(),
      signature: joi.string().lowercase().max(200).required(),
    }),
    handler: ctx => receivePayment(ctx, ctx.body),
  },
  {
    method: 'GET',
    url: '/staff/copay-payments',
    summary: 'Copay payments by status, oldest first',
    office: {
      command: 'copays list',
      columns: ['id', 'paymentRef', 'amount', 'currency', 'status'],
    },
    access: staff(['claims']),
    query: listQuery({
      status: field.oneOf(['received', 'refund_due', 'refunded']).default('refund_due'),
    }),
    handler: ({ db, query }) =>
      page(db.selectFrom('copayPayments').selectAll().where('status', '=', query.status), query, {
        order: 'asc',
        present: presentPayment,
      }),
  },
  {
    method: 'POST',
    url: '/staff/copay-payments/:id/refund',
    summary: 'Record a refund that was made at the gateway',
    office: 'copays refund',
    access: staff(['claims'], { table: 'copayPayments' }),
    body: joi.object({ refundRef: field.text().required() }),
    handler: ctx => recordRefund(ctx, ctx.record, ctx.body.refundRef),
  },
];

const settings = {
  PAYMENT_URL: joi.string().uri({ scheme: ['http', 'https'] }),
  PAYMENT_TOKEN: joi.string(),
  PAYMENT_SECRET: joi
    .string()
    .min(32)
    .when('PAYMENT_URL', { is: joi.exist(), then: joi.required() }),
};

export default { routes, settings, plugin: addPages, texts: [texts] };
