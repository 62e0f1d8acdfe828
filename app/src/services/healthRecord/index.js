import { ageOn, DAY } from '@rafiq/rules/common/calendar';
import { now } from '../../api/clock';
import { load, queryClient } from '../../api/queries';
import { discardWrite, submit, useWrites } from '../../api/writes';
import { laneOf, withUnsent } from './unsent';

/** The dashboard's longest range. Its answer also holds all that raising an alert needs. */
export const KEPT_DAYS = 90;

/** What a change to a member's record makes stale. `kinds` spares the readings of other vitals. */
export const healthPaths = (memberId, kinds) => [
  '/home',
  ...['/twin', '/alerts', '/goals'].map(path => `${path}?memberId=${memberId}`),
  ...(kinds?.map(kind => `&kind=${kind}`) ?? ['']).map(
    filter => `/vitals?memberId=${memberId}${filter}`,
  ),
];

export const twinParams = (memberId, days = KEPT_DAYS) => ({ memberId, days });

export const subjectOf = (member, today, twin) => ({
  memberId: member.id,
  age: ageOn(member.dateOfBirth, today),
  twin,
});

/** The last answer that the phone has, without waiting for the network if it has one. */
export async function keptTwin(memberId) {
  const params = twinParams(memberId);
  const cached = queryClient.getQueryData(['/twin', params]);
  return cached ?? load('/twin', params).catch(() => undefined);
}

const queued = () => useWrites.getState().writes;

/** Whether an alert must interrupt the member. */
export const isPressing = ({ severity, acknowledged, facts, lastAt }) =>
  severity === 'urgent' && !acknowledged && !facts.late && now() - new Date(lastAt) < DAY;

const healthWrite = (memberId, write) => ({
  lane: laneOf(memberId),
  refresh: healthPaths(memberId),
  ...write,
});

const readingsWrite = (memberId, readings) =>
  healthWrite(memberId, {
    kind: 'readings',
    path: '/vitals',
    body: { memberId, readings },
    refresh: healthPaths(memberId, [...new Set(readings.map(({ kind }) => kind))]),
  });

/** A member's alerts `before` and `after` these readings, by the phone's own rules. */
export function foresee(subject, readings) {
  const write = { ...readingsWrite(subject.memberId, readings), createdAt: now() };
  return {
    before: withUnsent(subject, queued()).alerts,
    after: withUnsent(subject, [...queued(), write]).alerts,
  };
}

export const submitReadings = (memberId, readings, options) =>
  submit({ ...readingsWrite(memberId, readings), ...options });

export const acknowledgeAlert = ({ id, key, memberId }, cause) =>
  submit(
    healthWrite(memberId, {
      kind: 'acknowledge',
      path: `/alerts/${id}/acknowledge`,
      body: { cause, at: now().toISOString() },
      alertKey: key,
      wait: false,
    }),
  );

/** A typed reading that never left the phone is taken back, with what was said about its alert. */
async function takeBack(subject, { writeId, source }) {
  const write = source === 'manual' && queued().find(({ id }) => id === writeId);
  if (!write) return false;
  const keysNow = () => withUnsent(subject, queued()).alerts.map(alert => alert.key);
  const before = keysNow();
  if (!(await discardWrite(write))) return false;
  const withdrawn = before.filter(key => !keysNow().includes(key));
  const orphans = queued().filter(
    ({ lane, alertKey }) => lane === write.lane && withdrawn.includes(alertKey),
  );
  await Promise.all(orphans.map(discardWrite));
  return true;
}

export async function deleteReading(subject, reading) {
  if (await takeBack(subject, reading)) return { sent: true };
  const path = `/vitals/${reading.id}`;
  return submit(
    healthWrite(subject.memberId, { kind: 'readingDeleted', method: 'DELETE', path, reading }),
  );
}

/** Keeps the alerts in a write's answer in view, even if the next fetch fails. */
export function rememberAlerts(alerts) {
  for (const alert of alerts) {
    const key = ['/twin', twinParams(alert.memberId)];
    const state = queryClient.getQueryState(key);
    if (!state?.data) continue;
    const others = state.data.alerts.filter(({ id }) => id !== alert.id);
    const data = { ...state.data, alerts: [alert, ...others] };
    queryClient.getQueryCache().find({ queryKey: key }).setState({ data });
  }
}
