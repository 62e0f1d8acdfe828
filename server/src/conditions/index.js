import { field, joi } from '@rafiq/rules/common/schema';
import { conditionSchema } from '@rafiq/rules/vitals/schemas';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { conflict } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import { addCondition, selectConditions, setConditionStatus } from './service.js';

const creates = { table: 'conditions', answer: (_ctx, condition) => condition };
const namedByStaff = field.text(64).required().description('An id or a membership number');

const memberMove = (action, status, summary) => ({
  method: 'POST',
  url: `/conditions/:id/${action}`,
  summary,
  access: ofRecord('conditions'),
  handler(ctx) {
    if (ctx.record.origin !== 'self') throw conflict('conditionReadOnly');
    return setConditionStatus(ctx, ctx.member, status);
  },
});

const routes = [
  {
    method: 'GET',
    url: '/conditions',
    summary: 'Conditions, newest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: ctx => page(selectConditions(ctx.db, ctx.memberIds), ctx.query),
  },
  {
    method: 'POST',
    url: '/conditions',
    summary: 'Add a self-reported condition',
    access: ofMember(),
    body: conditionSchema,
    creates,
    handler: ctx => addCondition(ctx, ctx.member, 'self'),
  },
  memberMove('resolve', 'resolved', 'Mark a self-reported condition resolved'),
  memberMove('reopen', 'active', 'Mark a self-reported condition active again'),
  {
    method: 'GET',
    url: '/staff/conditions',
    summary: 'A member’s conditions, newest first',
    office: {
      command: 'conditions list',
      columns: ['id', 'name', 'code', 'origin', 'status', 'diagnosedAt'],
    },
    access: staff(['care']),
    query: listQuery({ memberId: namedByStaff }),
    async handler({ db, query }) {
      // The audit row takes the member's id from the query.
      query.memberId = (await memberNamed(db, query.memberId)).id;
      return page(selectConditions(db, [query.memberId]), query);
    },
  },
  {
    method: 'POST',
    url: '/staff/conditions',
    summary: 'Record a clinician’s diagnosis, which the member cannot change',
    office: 'conditions add',
    access: staff(['care']),
    body: conditionSchema.keys({ memberId: namedByStaff, nameAr: field.optionalText(120) }),
    creates,
    handler: async ctx =>
      addCondition(ctx, await memberNamed(ctx.db, ctx.body.memberId), 'clinician'),
  },
  {
    method: 'POST',
    url: '/staff/conditions/:id/status',
    summary: 'Mark a condition resolved, or active again',
    office: [
      { command: 'conditions resolve', preset: { status: 'resolved' } },
      { command: 'conditions reopen', preset: { status: 'active' } },
    ],
    access: staff(['care'], { table: 'conditions' }),
    body: joi.object({ status: field.oneOf(['active', 'resolved']).required() }),
    handler: async ctx =>
      setConditionStatus(ctx, await memberNamed(ctx.db, ctx.record.memberId), ctx.body.status),
  },
];

const texts = {
  errors: {
    conditionReadOnly: {
      en: 'A clinician recorded this condition. Ask your care team to change it.',
      ar: 'سجّل هذه الحالة طبيب. اطلب من فريق الرعاية تعديلها.',
    },
  },
};

export default { routes, texts: [texts] };
