import { DAY } from '@rafiq/rules/common/calendar';
import { ALERT_KINDS, matchingAlert, rank, SEVERITIES } from '@rafiq/rules/vitals/alerts';
import { describeAlert } from '@rafiq/rules/vitals/describe';
import { alertId, timeOfId } from '@rafiq/rules/vitals/ids';
import { alertFromRecord, alertRecord } from '@rafiq/rules/vitals/records';
import { sql } from 'kysely';
import { anyOf } from '../core/db/sql.js';
import { seriesOf } from '../vitals/series.js';

export const NEWEST_FIRST = ['createdAt', 'lastAt', 'id'];

export const selectAlerts = (db, memberIds) =>
  db.selectFrom('alerts').selectAll().where(anyOf('memberId', memberIds));

/** The alerts that were raised or had a reading since a time in milliseconds. */
export const selectAlertsSince = (db, memberId, since) =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('memberId', '=', memberId)
    .where(sql`greatest(created_at, last_at)`, '>=', new Date(since));

/** The same, as the rules take them. */
export const alertsSince = async (db, memberId, since) =>
  (await selectAlertsSince(db, memberId, since).execute()).map(alertFromRecord);

/** An alert of the rules as members get it, with its words in the language that they asked for. */
export function presentAlert({ t }, memberId, { handledNote, ...alert }) {
  const { title, message } = describeAlert(alert, t);
  return { ...alertRecord(memberId, alert), title, message };
}

export const presentRow = (ctx, row) => presentAlert(ctx, row.memberId, alertFromRecord(row));

/** Adds the small chart around an alert. Those about the pulse show it at rest. */
export async function withChart(ctx, row) {
  const { vital, chartSpan } = ALERT_KINDS[row.kind];
  const to = Math.min(row.endedAt ?? row.lastAt, row.lastAt.getTime() + chartSpan / 4);
  const worstAt = row.facts.at ?? to;
  const span = { from: Math.min(to - chartSpan, worstAt), to };
  const chart = await seriesOf(ctx, row.memberId, { kind: vital, resting: true }, span);
  return { ...presentRow(ctx, row), chart };
}

/**
 * The alert of any of these members that has this id, or that took in the reading for which a phone
 * raised an alert with this id while it was offline.
 */
export async function findAlert(db, memberIds, id) {
  const row = await selectAlerts(db, memberIds).where('id', '=', id).executeTakeFirst();
  if (row) return row;
  const startedAt = timeOfId(id);
  const local = memberIds
    .flatMap(memberId => Object.keys(ALERT_KINDS).map(kind => ({ memberId, kind, startedAt })))
    .flatMap(each => SEVERITIES.map(severity => ({ ...each, severity })))
    .find(each => alertId(each.memberId, each, startedAt) === id);
  if (!local) return undefined;
  const rows = await selectAlertsSince(db, local.memberId, startedAt)
    .where('kind', '=', local.kind)
    .execute();
  const match = matchingAlert(local, rows.map(alertFromRecord));
  return rows.find(each => each.id === match?.id);
}

const HOME_MEMORY = 7 * DAY;

/** Of the last week's alerts, the most severe that is not acknowledged, else the newest. */
export async function latestAlert(ctx, memberId) {
  const alerts = await alertsSince(ctx.db, memberId, ctx.now - HOME_MEMORY);
  const weight = ({ severity, acknowledgedAt }) => (acknowledgedAt ? -1 : rank(severity));
  const [alert] = alerts.sort(
    (a, b) => weight(b) - weight(a) || b.raisedAt - a.raisedAt || b.lastAt - a.lastAt,
  );
  return alert ? presentAlert(ctx, memberId, alert) : null;
}
