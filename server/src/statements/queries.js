import { instantAt } from '@rafiq/rules/common/calendar';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sql } from 'kysely';
import { anyOf } from '../core/db/sql.js';

const claimsOf = (db, memberIds) =>
  db.selectFrom('claims').where(anyOf('memberId', memberIds)).where('claims.status', '<>', 'draft');

/** Money moved to or from the member's bank account. A returned transfer is a line of its own. */
const transfersOf = (db, memberIds) =>
  claimsOf(db, memberIds)
    .innerJoin('payments', 'payments.claimId', 'claims.id')
    .crossJoinLateral(
      sql`(values (paid_at, payments.amount), (returned_at, -payments.amount))`.as(
        sql`move (at, amount)`,
      ),
    )
    .where('type', '=', 'cash')
    .where('paidAt', 'is not', null)
    .where('move.at', 'is not', null);

/** Each month in which a claim was received or money moved, with its count and net transfers. */
export function selectMonths({ db, config }, memberIds) {
  const monthOf = column =>
    sql`to_char(${sql.ref(column)} at time zone ${config.timeZone}, 'YYYY-MM')`.as('month');
  const lines = claimsOf(db, memberIds)
    .select([monthOf('claims.createdAt'), sql`null`.as('currency'), sql`0`.as('amount')])
    .unionAll(
      transfersOf(db, memberIds).select([monthOf('move.at'), 'payments.currency', 'move.amount']),
    );
  return db
    .selectFrom(lines.as('lines'))
    .select([
      'month',
      sql`count(*) filter (where currency is null)`.as('claimCount'),
      sql`coalesce(json_agg(json_build_object('currency', currency, 'amount', amount))
        filter (where currency is not null), '[]')`.as('transfers'),
    ])
    .groupBy('month');
}

/** A month's claims and transfers, oldest first. Months begin and end in the insurer's zone. */
export async function linesOf({ db, config }, memberIds, month) {
  const [from, to] = [0, 1].map(ahead =>
    instantAt(format(addMonths(parseISO(month), ahead), 'yyyy-MM-dd'), '00:00', config.timeZone),
  );
  const within = column => eb => eb(column, '>=', from).and(column, '<', to);
  const [claims, transfers] = await Promise.all([
    claimsOf(db, memberIds)
      .select(['reference', 'memberId', 'providerName', 'serviceDate', 'type', 'status'])
      .select(['amount', 'currency', 'approvedAmount', 'payoutCurrency'])
      .where(within('createdAt'))
      .orderBy('createdAt')
      .execute(),
    transfersOf(db, memberIds)
      .select(['claims.reference', 'paymentRef', 'move.at', 'move.amount', 'payments.currency'])
      .where(within('move.at'))
      .orderBy('move.at')
      .execute(),
  ]);
  return { claims, transfers };
}

/** `[{ amount, currency }]` summed within each currency, which are never added to one another. */
export function totalsOf(amounts) {
  const totals = new Map();
  for (const { amount, currency } of amounts) {
    if (amount != null) totals.set(currency, (totals.get(currency) ?? 0) + amount);
  }
  return [...totals].map(([currency, amount]) => ({ currency, amount }));
}
