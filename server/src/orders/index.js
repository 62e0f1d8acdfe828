import { field, joi } from '@rafiq/rules/common/schema';
import { ORDER_STATUSES } from '@rafiq/rules/medications/orders';
import { orderSchema } from '@rafiq/rules/medications/schemas';
import { withPatient } from '../booking/patient.js';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { anyOf } from '../core/db/sql.js';
import { listQuery, page } from '../core/page.js';
import {
  cancelByMember,
  moveByStaff,
  orderById,
  orderDetail,
  placeOrder,
  presentOrder,
  selectOrders,
} from './service.js';
import texts from './texts.js';

const pageOf = (select, query, order) =>
  page(select, query, {
    by: ['medOrders.createdAt', 'medOrders.id'],
    order,
    present: presentOrder,
  });

const routes = [
  {
    method: 'POST',
    url: '/medications/:id/orders',
    summary: 'Reorder, which uses one refill. Delivery needs an address.',
    access: ofRecord('medications'),
    body: orderSchema,
    creates: { table: 'medOrders', answer: orderById },
    handler: placeOrder,
  },
  {
    method: 'GET',
    url: '/orders',
    summary: 'Medication orders, latest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: ({ db, memberIds, query }) =>
      pageOf(selectOrders(db).where(anyOf('medOrders.memberId', memberIds)), query, 'desc'),
  },
  {
    method: 'GET',
    url: '/orders/:id',
    summary: 'One order, with its timeline',
    access: ofRecord('medOrders'),
    handler: ctx => orderDetail(ctx, ctx.record),
  },
  {
    method: 'POST',
    url: '/orders/:id/cancel',
    summary: 'Cancel an order that has not been prepared, and get the refill back',
    access: ofRecord('medOrders'),
    async handler(ctx) {
      await cancelByMember(ctx, ctx.record);
      return orderById(ctx, ctx.record);
    },
  },
  {
    method: 'GET',
    url: '/staff/orders',
    summary: 'Medication orders by status, oldest first; by default those still to be handed over',
    office: {
      command: 'orders list',
      columns: ['reference', 'fullName', 'name', 'qty', 'fulfilment', 'copay', 'payment', 'status'],
    },
    access: staff(['care']),
    query: listQuery({ status: field.oneOf(ORDER_STATUSES) }),
    handler({ db, query }) {
      const statuses = query.status ? [query.status] : ['placed', 'paid', 'ready', 'dispatched'];
      const select = withPatient(selectOrders(db), 'medOrders').where(anyOf('status', statuses));
      return pageOf(select, query, 'asc');
    },
  },
  {
    method: 'POST',
    url: '/staff/orders/:id/status',
    summary: 'Move an order on. A pickup that is ready needs its pharmacy.',
    office: 'orders move',
    access: staff(['care'], { table: 'medOrders', byReference: true }),
    body: joi.object({
      status: field.oneOf(['ready', 'dispatched', 'delivered', 'cancelled']).required(),
      pharmacyId: field.text(100).description('Its id or code'),
    }),
    async handler(ctx) {
      await moveByStaff(ctx, ctx.record, ctx.body);
      return orderById(ctx, ctx.record);
    },
  },
];

export default { routes, texts: [texts] };
