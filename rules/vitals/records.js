import { ALERT_KINDS, escalatesAt, keyTimeOf } from './alerts.js';
import { alertId } from './ids.js';

// The rules count time in milliseconds; the API and the database write it out.

const TIMES = ['startedAt', 'lastAt', 'endedAt', 'acknowledgedAt'];
const written = ms => (ms == null ? null : new Date(ms).toISOString());
const counted = time => (time == null ? null : new Date(time).getTime());
const timesOf = (alert, convert) => Object.fromEntries(TIMES.map(at => [at, convert(alert[at])]));

/** An alert of the rules as the API gives it, but for its words. */
export function alertRecord(memberId, { raisedAt, ...alert }) {
  return {
    cause: null,
    escalatedAt: null,
    handledAt: null,
    ...alert,
    ...timesOf(alert, written),
    id: alertId(memberId, alert, keyTimeOf(alert)),
    memberId,
    vital: ALERT_KINDS[alert.kind].vital,
    createdAt: written(raisedAt),
    acknowledged: alert.acknowledgedAt != null,
    escalatesAt: alert.escalatedAt ? null : written(escalatesAt({ ...alert, raisedAt })),
  };
}

/** @returns {import('./alerts.js').Alert} */
export const alertFromRecord = record => ({
  ...record,
  ...timesOf(record, counted),
  raisedAt: counted(record.createdAt),
});
