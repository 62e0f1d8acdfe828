import { dateIn } from '@rafiq/rules/common/calendar';
import { dayNumber } from '@rafiq/rules/twin/days';
import { replaceDays } from '@rafiq/rules/twin/state';
import { backfilledSpans, dropReadings, takeBatch } from '@rafiq/rules/twin/twin';
import { applied } from '@rafiq/rules/vitals/alerts';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { spanToRecheck } from '@rafiq/rules/vitals/withdraw';
import { alertsSince, presentAlert } from '../alerts/queries.js';
import { storeAlerts } from '../alerts/service.js';
import { settleGoals } from '../goals/service.js';
import {
  eraseReadings,
  hideReading,
  insertReadings,
  keyOf,
  lockHealth,
  readingsAround,
  readingsBeside,
  readingsBetween,
} from '../vitals/readings.js';
import { addingToRollups, clearingRollups } from '../vitals/rollups.js';
import { spanOfDays } from '../vitals/series.js';
import { checkBatch, planBatch } from './batch.js';
import { loadRecord, saveRecord } from './record.js';

const earliest = (readings, start) => readings.reduce((min, { at }) => Math.min(min, at), start);

/** The record once readings of one vital, already gone from their table, are out of all else. */
async function without(ctx, record, readings) {
  const { member, context, twin, alerts } = record;
  const { timeZone } = context;
  const [{ kind }] = readings;
  const days = new Set(readings.map(({ at }) => dayNumber(at, timeZone)));
  const { from, to } = spanToRecheck(readings, alerts);
  const span = spanOfDays(dayNumber(from, timeZone), dayNumber(to, timeZone), timeZone);
  const [within, beside] = await Promise.all([
    readingsBetween(ctx.db, member.id, kind, span),
    kind === 'steps' ? [] : readingsBeside(ctx.db, member.id, kind, span),
  ]);
  const remaining = [...within, ...beside];
  ctx.send(clearingRollups(ctx.db, member.id, kind, [...days]));
  const onThoseDays = remaining.filter(({ at }) => days.has(dayNumber(at, timeZone)));
  ctx.send(addingToRollups(ctx, member.id, onThoseDays));
  // A step total is replaced all day long, and no alert rests on one alone.
  if (kind === 'steps') return { ...record, twin: replaceDays(twin, readings, remaining, context) };
  const result = dropReadings({ twin, readings, remaining, alerts }, context);
  return { ...record, twin: result.twin, alerts: applied(alerts, result) };
}

/** The readings already stored around new ones that came out of order and may form a run with them. */
async function neighboursOf(db, memberId, twin, added) {
  const neighbours = [];
  for (const { kind, ...span } of backfilledSpans(twin, added)) {
    const own = new Set(added.map(keyOf));
    const around = await readingsAround(db, memberId, kind, span);
    neighbours.push(around.filter(reading => !own.has(keyOf(reading))));
  }
  return neighbours.flat();
}

// A corrected reading withdraws its alert and may raise another under the same key.
const identity = ({ key, raisedAt }) => `${key} ${raisedAt}`;

/** What became of a member's alerts. The rules give a new object for each that they change. */
function changesBetween(before, after) {
  const old = new Map(before.map(alert => [identity(alert), alert]));
  const was = alert => old.get(identity(alert));
  const standing = new Set(after.map(identity));
  return {
    raised: after.filter(alert => !was(alert)),
    updated: after.filter(alert => was(alert) && was(alert) !== alert),
    continued: after.filter(alert => alert.facts.count > was(alert)?.facts.count),
    withdrawn: before.filter(alert => !standing.has(identity(alert))),
  };
}

/**
 * The one way in which a health record changes: `removed` readings, already gone from their table,
 * leave it and `fresh` ones enter, with the rollups, twin, alerts, goals and risk. The caller holds
 * the member's lock.
 */
async function revise(ctx, member, { fresh = [], removed = [] }) {
  const now = ctx.now.getTime();
  const oldest = earliest(fresh, earliest(removed, now));
  let record = await loadRecord(ctx, member, dateIn(oldest, ctx.config.timeZone));
  if (removed.some(({ kind }) => kind !== 'steps')) {
    const reaching = await alertsSince(ctx.db, member.id, earliest(removed, now));
    record.alerts = [...new Map([...record.alerts, ...reaching].map(a => [a.key, a])).values()];
  }
  const before = record.alerts;
  for (const kind of VITAL_KINDS) {
    const ofKind = removed.filter(reading => reading.kind === kind);
    if (ofKind.length) record = await without(ctx, record, ofKind);
  }

  const added = await insertReadings(ctx.db, member.id, fresh);
  const neighbours = await neighboursOf(ctx.db, member.id, record.twin, added);
  const result = takeBatch({ ...record, readings: added, neighbours }, record.context);
  const alerts = applied(record.alerts, result);
  const heard = added.reduce(
    (last, { source, at }) => (source === 'device' ? Math.max(last, Math.min(at, now)) : last),
    Number(record.lastDeviceAt),
  );
  const lastDeviceAt = heard ? new Date(heard) : null;
  saveRecord(ctx, { ...record, twin: result.twin, alerts, lastDeviceAt }, added);
  const changes = changesBetween(before, alerts);
  await storeAlerts(ctx, member, changes);
  await settleGoals(ctx, member, record.goals, { added, removed });
  return { added, changes };
}

export async function takeReadings(ctx) {
  const { db, member, body } = ctx;
  const { readings, rejected } = checkBatch(ctx, body.readings);
  lockHealth(ctx, member.id);
  const { fresh, stale } = await planBatch(ctx, member.id, readings, body.deleted);
  if (stale.length) await eraseReadings(db, member.id, stale);
  const removed = stale.filter(reading => !reading.deleted);
  const { added, changes } = await revise(ctx, member, { fresh, removed });
  ctx.audit('vitals.synced', { memberId: member.id, data: { stored: added.length } });
  return {
    stored: added.length,
    duplicates: readings.length - added.length,
    rejected,
    alerts: [...changes.raised, ...changes.continued].map(alert =>
      presentAlert(ctx, member.id, alert),
    ),
  };
}

export async function deleteReading(ctx, member, reading) {
  if (reading.source === 'device') await hideReading(ctx.db, reading);
  else await eraseReadings(ctx.db, member.id, [reading]);
  await revise(ctx, member, { removed: [reading] });
  ctx.audit('vitals.deleted', { subjectId: reading.id, memberId: member.id });
}

/** Looks at the signals and the risk again, after something other than a reading has changed. */
export async function reconsider(ctx, _changed, member) {
  lockHealth(ctx, member.id);
  await revise(ctx, member, {});
}
