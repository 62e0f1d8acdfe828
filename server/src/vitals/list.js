import { check, field, joi } from '@rafiq/rules/common/schema';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { sql } from 'kysely';
import { badField } from '../core/errors.js';
import { PAGE_SIZE } from '../core/page.js';
import { presentReading, selectReadings } from './readings.js';

const KEY = ['takenAt', 'kind', 'value', 'value2', 'resting'];
const CURSOR = joi
  .array()
  .ordered(field.instant(), field.oneOf(VITAL_KINDS), joi.number(), joi.number(), joi.boolean())
  .length(KEY.length);

const cursorOf = row =>
  Buffer.from(KEY.map(name => row[name].toJSON?.() ?? row[name]).join()).toString('base64url');

function before(cursor) {
  const { value, problems } = check(CURSOR, Buffer.from(cursor, 'base64url').toString().split(','));
  if (problems) throw badField('cursor', 'cursorInvalid');
  return sql`(${sql.join(KEY.map(sql.ref))}) < (${sql.join(value)}) and taken_at <= ${value[0]}`;
}

/** Takes a page of each vital along the index, then the newest of those, so history is never read. */
export async function listReadings({ db, member, query: { kind, cursor, limit = PAGE_SIZE } }) {
  const newest = select =>
    KEY.reduce((sorted, name) => sorted.orderBy(name, 'desc'), select).limit(limit + 1);
  const ofKind = selectReadings(db, member.id)
    .whereRef('kind', '=', 'wanted.name')
    .$if(Boolean(cursor), select => select.where(before(cursor)));
  const rows = await newest(
    db
      .selectFrom(sql`unnest(${kind ? [kind] : VITAL_KINDS}::vital[])`.as(sql`wanted (name)`))
      .crossJoinLateral(newest(ofKind).as('own'))
      .selectAll('own'),
  ).execute();
  return {
    items: rows.slice(0, limit).map(presentReading),
    nextCursor: rows.length > limit ? cursorOf(rows[limit - 1]) : null,
  };
}
