import { applied, rank } from '@rafiq/rules/vitals/alerts';
import { reviewReadings } from '@rafiq/rules/vitals/episodes';
import { baseUnit } from '@rafiq/rules/vitals/kinds';
import { checkReading } from '@rafiq/rules/vitals/reading';
import { alertFromRecord, alertRecord } from '@rafiq/rules/vitals/records';
import { withdrawReadings } from '@rafiq/rules/vitals/withdraw';

// Nothing about an alert is stored on the phone. It is worked out from the server's last answer and
// the queued writes, so it survives a restart, and gives way to the server's once they are sent.

const identityOf = ({ kind, at, value, value2 }) => `${kind} ${at} ${value} ${value2}`;

/** A reading of the API, as the rules take it. */
export const asRulesReading = reading => ({ ...reading, at: Date.parse(reading.takenAt) });

function addReadings(state, { id: writeId, body }, context) {
  const seen = new Set(state.known.map(identityOf));
  const readings = body.readings.flatMap(input => {
    const { reading } = checkReading(input, context.now);
    if (!reading || seen.has(identityOf(reading))) return [];
    seen.add(identityOf(reading));
    const { id = `${writeId} ${seen.size}`, takenAt } = input;
    return { ...reading, id, takenAt, unit: baseUnit(reading.kind), writeId };
  });
  const { known, alerts } = state;
  const { raised, updated } = reviewReadings({ ...context, readings, known, alerts });
  return {
    ...state,
    known: [...known, ...readings],
    readings: [...state.readings, ...readings],
    alerts: applied(alerts, { raised: raised.map(alert => ({ ...alert, unsent: true })), updated }),
  };
}

function deleteReading(state, { reading }, context) {
  const gone = asRulesReading(reading);
  const isKept = other => identityOf(other) !== identityOf(gone);
  const known = state.known.filter(isKept);
  // The phone has only the latest readings, so it can tell only of an alert that had no other.
  const alerts = state.alerts.filter(alert => alert.unsent || alert.facts.count === 1);
  const changes = withdrawReadings({ ...context, readings: [gone], remaining: known, alerts });
  return {
    known,
    readings: state.readings.filter(isKept),
    deleted: [...state.deleted, reading.id],
    alerts: applied(state.alerts, changes),
  };
}

function acknowledge(state, { alertKey, body }) {
  const marked = alert => ({
    ...alert,
    acknowledgedAt: alert.acknowledgedAt ?? Date.parse(body.at),
    cause: body.cause ?? alert.cause ?? null,
  });
  const alerts = state.alerts.map(alert => (alert.key === alertKey ? marked(alert) : alert));
  return { ...state, alerts };
}

const STEPS = { readings: addReadings, readingDeleted: deleteReading, acknowledge };

export const laneOf = memberId => `health ${memberId}`;

/**
 * A member's alerts as they will be once the queue is sent, newest first, with the `readings` that
 * wait and the ids of those `deleted`. `twin` is the last answer of `GET /twin`, if there is one.
 */
export function withUnsent({ memberId, age, twin }, writes) {
  const usual = Object.fromEntries(twin?.vitals.map(vital => [vital.kind, vital.usual]) ?? []);
  let state = {
    known: twin?.known ?? [],
    alerts: twin?.alerts.map(alertFromRecord) ?? [],
    readings: [],
    deleted: [],
  };
  for (const write of writes) {
    if (write.lane !== laneOf(memberId) || !STEPS[write.kind]) continue;
    // A dangerous reading is dangerous even if the server refuses it.
    if (write.refusal && write.kind !== 'readings') continue;
    const now = new Date(write.createdAt).getTime();
    state = STEPS[write.kind](state, write, { now, age, usual });
  }
  const alerts = state.alerts.sort((a, b) => b.raisedAt - a.raisedAt || b.lastAt - a.lastAt);
  return { ...state, alerts: alerts.map(alert => alertRecord(memberId, alert)) };
}

export const worstFirst = (a, b) => rank(b.severity) - rank(a.severity);
