import { addDays, ageOn } from '@rafiq/rules/common/calendar';
import { dayNumber } from '@rafiq/rules/twin/days';
import { addReadings, emptyTwin, HISTORY_DAYS, TWIN_VERSION } from '@rafiq/rules/twin/state';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { alertFromRecord } from '@rafiq/rules/vitals/records';
import { RISK_MEMORY, riskScore, riskTrend } from '@rafiq/rules/vitals/risk';
import { sql } from 'kysely';
import { json } from '../core/db/sql.js';
import { readingsBetween } from '../vitals/readings.js';
import { addingToRollups } from '../vitals/rollups.js';
import { spanOfDays } from '../vitals/series.js';

const RISK_HISTORY_DAYS = 90;
const TREND_DAYS = 7;

/** A twin of an older version is made again from the readings that it remembers. */
async function rebuiltTwin(db, memberId, clock) {
  const today = dayNumber(clock.now, clock.timeZone);
  const span = spanOfDays(today - HISTORY_DAYS, today + 1, clock.timeZone);
  const byKind = await Promise.all(
    VITAL_KINDS.map(kind => readingsBetween(db, memberId, kind, span)),
  );
  return addReadings(emptyTwin(), byKind.flat(), clock);
}

/**
 * All that the rules need of one member, in one round trip and of a size that history does not
 * change: the twin, a month's alerts, active conditions, and goals that end on `goalsFrom` or later.
 */
export async function loadRecord(ctx, member, goalsFrom = ctx.today) {
  const { db, now, today, config } = ctx;
  const { rows } = await sql`
    select t.state, t.risk_history, t.last_device_at, t.updated_at,
      array_to_json(array(
        select json_build_object('id', id, 'key', key, 'kind', kind, 'severity', severity,
          'facts', facts, 'createdAt', created_at, 'startedAt', started_at, 'lastAt', last_at,
          'endedAt', ended_at, 'acknowledgedAt', acknowledged_at, 'cause', cause,
          'escalatedAt', escalated_at, 'handledAt', handled_at)
        from alerts where member_id = m.id
          and greatest(created_at, last_at) >= ${new Date(now - RISK_MEMORY)}
      )) as alerts,
      array_to_json(array(
        select json_build_object('name', name, 'nameAr', name_ar, 'code', code, 'status', status)
        from conditions where member_id = m.id and status = 'active' order by created_at
      )) as conditions,
      array_to_json(array(
        select json_build_object('id', id, 'memberId', member_id, 'metric', metric, 'target', target,
          'direction', direction, 'startDate', start_date, 'endDate', end_date, 'metAt', met_at)
        from goals where member_id = m.id and end_date >= ${goalsFrom}
      )) as goals
    from (select ${member.id}::uuid as id) m left join twins t on t.member_id = m.id
  `.execute(db);
  const { state, riskHistory, alerts, conditions, ...rest } = rows[0];
  const age = ageOn(member.dateOfBirth, today);
  const context = { now: now.getTime(), timeZone: config.timeZone, age, conditions };
  const outdated = state && state.version !== TWIN_VERSION;
  return {
    ...rest,
    member,
    today,
    context,
    twin: outdated ? await rebuiltTwin(db, member.id, context) : (state ?? emptyTwin()),
    alerts: alerts.map(alertFromRecord),
    riskHistory: riskHistory ?? [],
  };
}

/** The score now, with each day's last score and the trend against a week ago, or since the first. */
export function riskOf({ context, alerts, riskHistory, today }) {
  const risk = riskScore({ ...context, alerts });
  const earlier = riskHistory.filter(({ date }) => date < today);
  const weekAgo = addDays(today, -TREND_DAYS);
  const compared = earlier.findLast(({ date }) => date <= weekAgo) ?? earlier[0];
  const history = [...earlier.slice(1 - RISK_HISTORY_DAYS), { date: today, score: risk.score }];
  return { ...risk, trend: riskTrend(risk.score, compared?.score), compared, history };
}

/** Stores the twin and the day's risk, and rolls up the `added` readings. */
export function saveRecord(ctx, record, added) {
  const { send, now } = ctx;
  const { member, twin, lastDeviceAt } = record;
  send(sql`
    with rolled_up as (${addingToRollups(ctx, member.id, added)})
    insert into twins (member_id, state, risk_history, last_device_at, updated_at)
    values (${member.id}, ${json(twin)}, ${json(riskOf(record).history)}, ${lastDeviceAt}, ${now})
    on conflict (member_id) do update set state = excluded.state, updated_at = excluded.updated_at,
      risk_history = excluded.risk_history, last_device_at = excluded.last_device_at
  `);
}
