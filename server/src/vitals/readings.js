import { timedId, timeOfId } from '@rafiq/rules/vitals/ids';
import { baseUnit, VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { sql } from 'kysely';
import { anyOf, floats, locking } from '../core/db/sql.js';

// A reading is what was measured and when: that is its key, so a repeat is never stored twice. Only
// an id that the phone sent is stored and indexed. The others are worked out from the key.

/** Makes the writes to one member's health record take turns. Take it before any of their rows. */
export const lockHealth = ({ send }, memberId) => send(locking(`health ${memberId}`));

export const keyOf = ({ kind, at, value, value2, resting }) =>
  `${kind} ${at} ${value} ${value2} ${resting}`;

/** A row as the rules take it, with its `id` and `memberId`. */
function readingOf(row) {
  const { id, memberId, kind, value, resting, deleted, enteredUnit, externalId } = row;
  const [at, value2] = [row.takenAt.getTime(), row.value2 || null];
  return {
    id: id ?? timedId(at, memberId, keyOf({ kind, at, value, value2, resting })),
    memberId,
    kind,
    at,
    value,
    value2,
    resting,
    deleted,
    enteredUnit,
    externalId,
    source: row.manual ? 'manual' : 'device',
  };
}

export function presentReading(row) {
  const { at, deleted, ...reading } = readingOf(row);
  return { ...reading, unit: baseUnit(reading.kind), takenAt: row.takenAt };
}

const everyReading = (db, memberId) =>
  db.selectFrom('readings').selectAll().where('memberId', '=', memberId);

export const selectReadings = (db, memberId) =>
  everyReading(db, memberId).where('deleted', '=', false);

/** One vital's readings as thresholds and goals see them: a pulse only at rest. */
export const selectCounted = (db, memberId, kind) =>
  selectReadings(db, memberId)
    .where('kind', '=', kind)
    .$if(kind === 'hr', select => select.where(sql`resting`));

const during = (select, from, to) =>
  select.where('takenAt', '>=', new Date(from)).where('takenAt', '<=', new Date(to));

/** One vital's readings between two times in milliseconds, both included, oldest first. */
export async function readingsBetween(db, memberId, kind, { from, to }, { withDeleted } = {}) {
  const select = (withDeleted ? everyReading : selectReadings)(db, memberId);
  const rows = await during(select.where('kind', '=', kind), from, to)
    .orderBy('takenAt')
    .execute();
  return rows.map(readingOf);
}

/** The two readings that thresholds see before a span of time, and the two after it. */
export async function readingsBeside(db, memberId, kind, { from, to }) {
  const counted = selectCounted(db, memberId, kind).limit(2);
  const rows = await Promise.all([
    counted.where('takenAt', '<', new Date(from)).orderBy('takenAt', 'desc').execute(),
    counted.where('takenAt', '>', new Date(to)).orderBy('takenAt').execute(),
  ]);
  return rows.flat().map(readingOf);
}

/** Those, and all that thresholds see inside the span. */
export async function readingsAround(db, memberId, kind, span) {
  const rows = await during(selectCounted(db, memberId, kind), span.from, span.to).execute();
  return [...rows.map(readingOf), ...(await readingsBeside(db, memberId, kind, span))];
}

/** The stored readings whose `id` or `externalId` is one of these. */
export async function readingsNamed(db, memberId, name, values) {
  if (!values.length) return [];
  const rows = await everyReading(db, memberId)
    .where(name, 'is not', null)
    .where(anyOf(name, values))
    .execute();
  return rows.map(readingOf);
}

/** The reading of any of these members that has an id, of either sort. */
export async function findReading(db, memberIds, id) {
  const theirs = db
    .selectFrom('readings')
    .selectAll()
    .where(anyOf('memberId', memberIds))
    .where('deleted', '=', false);
  const atItsTime = theirs
    .where(anyOf('kind', VITAL_KINDS))
    .where('takenAt', '=', new Date(timeOfId(id)));
  const rows = await theirs.where('id', '=', id).unionAll(atItsTime).execute();
  return rows.map(readingOf).find(reading => reading.id === id);
}

/** Each vital's newest reading as the API gives it, by kind. */
export async function latestReadings(db, memberId) {
  const { rows } = await sql`
    select r.* from unnest(enum_range(null::vital)) as k (kind), lateral (
      select * from readings where member_id = ${memberId} and kind = k.kind and not deleted
      order by taken_at desc limit 1
    ) r
  `.execute(db);
  return Object.fromEntries(rows.map(row => [row.kind, presentReading(row)]));
}

// Every value is a boolean or one of our own words, so none needs quoting.
const column = (readings, pick) => `{${readings.map(pick).join()}}`;

// `unnest` pads a shorter array with nulls.
const optionalColumn = (readings, name) =>
  readings.some(reading => reading[name]) ? readings.map(reading => reading[name]) : [];

const keyColumns = readings => sql`
  ${column(readings, ({ kind }) => kind)}::vital[],
  ${floats(readings.map(({ at }) => at))},
  ${floats(readings.map(({ value }) => value))},
  ${floats(readings.map(({ value2 }) => value2 ?? 0))},
  ${column(readings, ({ resting }) => (resting ? 't' : 'f'))}::boolean[]
`;

/** Stores readings, and gives those that were new. */
export async function insertReadings(db, memberId, readings) {
  if (!readings.length) return [];
  // Nearly every batch is all new, and then nothing needs to come back.
  const { rows } = await sql`
    with added as (
      insert into readings
        (member_id, kind, taken_at, value, value2, resting, manual, entered_unit, id, external_id)
      select ${memberId}, kind, to_timestamp(at / 1000), value, value2, resting, manual,
        unit, id, external_id
      from unnest(
        ${keyColumns(readings)},
        ${column(readings, ({ source }) => (source === 'manual' ? 't' : 'f'))}::boolean[],
        ${column(readings, ({ enteredUnit }) => enteredUnit)}::text[],
        ${optionalColumn(readings, 'id')}::uuid[],
        ${optionalColumn(readings, 'externalId')}::text[]
      ) as r (kind, at, value, value2, resting, manual, unit, id, external_id)
      on conflict do nothing
      returning kind, taken_at, value, value2, resting
    )
    select case when count(*) < ${readings.length} then array_to_json(array(
      select json_build_object('kind', kind, 'at', extract(epoch from taken_at) * 1000,
        'value', value, 'value2', nullif(value2, 0), 'resting', resting) from added
    )) end as only_these from added
  `.execute(db);
  const [{ onlyThese }] = rows;
  if (!onlyThese) return readings;
  const added = new Set(onlyThese.map(keyOf));
  return readings.filter(reading => added.delete(keyOf(reading)));
}

const isAmong = readings => sql`
  (kind, taken_at, value, value2, resting) in (
    select kind, to_timestamp(at / 1000), value, value2, resting
    from unnest(${keyColumns(readings)}) as r (kind, at, value, value2, resting)
  )
`;

export const eraseReadings = (db, memberId, readings) =>
  db.deleteFrom('readings').where('memberId', '=', memberId).where(isAmong(readings)).execute();

/** Takes a reading out of use but keeps its key, so that the next sync does not bring it back. */
export const hideReading = (db, reading) =>
  db
    .updateTable('readings')
    .set({ deleted: true })
    .where('memberId', '=', reading.memberId)
    .where(isAmong([reading]))
    .execute();
