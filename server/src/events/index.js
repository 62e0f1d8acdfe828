import { joi } from '@rafiq/rules/common/schema';
import { sql } from 'kysely';
import { staff } from '../core/access.js';
import { lock } from '../core/db/sql.js';

/**
 * Audit ids are drawn before their writes commit, so a reader who followed them could pass one that
 * commits late. The feed instead numbers rows once they are visible, one reader at a time.
 */
async function readFeed(db, after, limit) {
  await lock(db, 'feed');
  await sql`
    update audit set feed_position = fresh.position
    from (
      select id, row_number() over (order by id)
        + (select coalesce(max(feed_position), 0) from audit) as position
      from (
        select id from audit where feed_position is null
          and split_part(action, '.', 1) in ('claim', 'payment', 'bankAccount', 'preApproval', 'callback')
        order by id limit ${limit}
      ) waiting
    ) fresh
    where audit.id = fresh.id
  `.execute(db);
  return db
    .selectFrom('audit')
    .select(['feedPosition as position', 'at', 'action as type', 'subjectId', 'memberId'])
    .select(['actorKind', 'actorId', 'data'])
    .where('feedPosition', '>', after)
    .orderBy('feedPosition')
    .limit(limit)
    .execute();
}

const route = {
  method: 'GET',
  url: '/staff/events',
  summary: 'Changes to claims, payments, bank accounts, pre-approvals and callbacks, without gaps',
  office: { command: 'events', columns: ['position', 'at', 'type', 'subjectId', 'data'] },
  access: staff(['claims', 'support', 'admin']),
  audited: false,
  query: joi.object({
    cursor: joi
      .number()
      .integer()
      .min(0)
      .default(0)
      .description('The last position that you handled'),
    limit: joi.number().integer().min(1).max(1000).default(100),
  }),
  async handler({ db, query: { cursor, limit } }) {
    const items = await db.transaction().execute(trx => readFeed(trx, cursor, limit));
    return { items, nextCursor: items.length ? String(items.at(-1).position) : null };
  },
};

export default { routes: [route] };
