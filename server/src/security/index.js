import { field, joi } from '@rafiq/rules/common/schema';
import { staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import { memberNamed } from '../members/queries.js';

const auditTrail = {
  method: 'GET',
  url: '/staff/audit',
  summary: 'Who read or changed a member’s records, or one record, newest first',
  office: {
    command: 'audit list',
    columns: ['at', 'actorKind', 'staffName', 'action', 'subjectId'],
  },
  access: staff(['admin']),
  query: listQuery({ memberId: field.text(64), subjectId: field.id() }),
  async handler({ db, query }) {
    const member = query.memberId && (await memberNamed(db, query.memberId));
    const staffName = eb =>
      eb
        .selectFrom('staffTokens')
        .select('name')
        .whereRef('staffTokens.id', '=', 'actorId')
        .as('staffName');
    const select = db
      .selectFrom('audit')
      .select([
        'id',
        'at',
        'actorKind',
        'actorId',
        'action',
        'subjectId',
        'memberId',
        'data',
        staffName,
      ])
      .$if(Boolean(member), rows => rows.where('memberId', '=', member.id))
      .$if(Boolean(query.subjectId), rows => rows.where('subjectId', '=', query.subjectId));
    return page(select, query, { by: ['id'] });
  },
};

const perMinute = count => joi.number().integer().min(1).default(count);

export default {
  routes: [auditTrail],
  settings: {
    PROXY_HOPS: joi.number().integer().min(0).default(0),
    RATE_LIMIT_USER: perMinute(1200),
    RATE_LIMIT_ADDRESS: perMinute(6000),
  },
};
