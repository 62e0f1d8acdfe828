import { knownReadings } from '@rafiq/rules/twin/state';
import { twinView } from '@rafiq/rules/twin/twin';
import {
  describeAlert,
  describeFactor,
  describeRange,
  describeValue,
} from '@rafiq/rules/vitals/describe';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { SENSOR_GAP } from '@rafiq/rules/vitals/thresholds';
import { NEWEST_FIRST, presentRow, selectAlerts } from '../alerts/queries.js';
import { page } from '../core/page.js';
import { devicesOf } from '../devices/queries.js';
import { presentGoals, selectGoals } from '../goals/service.js';
import { latestReadings } from '../vitals/readings.js';
import { lastDays, seriesOf } from '../vitals/series.js';
import { loadRecord, riskOf } from './record.js';

const RECENT = { limit: 20 };

export function presentRisk({ t, language, now }, record) {
  const { factors, compared = null, ...risk } = riskOf(record);
  return {
    ...risk,
    memberId: record.member.id,
    factors: factors.map(factor => describeFactor(factor, t, language)),
    breakdown: factors,
    compared,
    updatedAt: record.updatedAt ?? now,
  };
}

/** All that the health dashboard shows, and that the phone needs to raise alerts offline. */
export async function dashboardOf(ctx, member, days) {
  const { db } = ctx;
  const span = lastDays(ctx, days);
  const [record, latest, devices, alerts, goals, ...series] = await Promise.all([
    loadRecord(ctx, member),
    latestReadings(db, member.id),
    devicesOf(db, member.id),
    page(selectAlerts(db, [member.id]), RECENT, {
      by: NEWEST_FIRST,
      present: row => presentRow(ctx, row),
    }),
    page(selectGoals(db, [member.id]), RECENT).then(({ items }) => presentGoals(ctx, items)),
    ...VITAL_KINDS.map(kind => seriesOf(ctx, member.id, { kind }, span)),
  ]);
  const { usual, daysToLearn, forecast, ...view } = twinView(record.twin, record.context);
  return {
    memberId: member.id,
    days,
    vitals: VITAL_KINDS.map((kind, index) => ({
      kind,
      latest: latest[kind] ?? null,
      usual: usual[kind],
      daysToLearn: daysToLearn[kind],
      series: series[index],
    })),
    ...view,
    forecast: forecast && {
      ...forecast,
      at: new Date(forecast.at),
      freshUntil: new Date(forecast.at + SENSOR_GAP),
    },
    risk: presentRisk(ctx, record),
    alerts: alerts.items,
    goals,
    devices,
    lastDeviceAt: record.lastDeviceAt,
    known: knownReadings(record.twin),
  };
}

/** The dashboard in words, for someone on the care team who is about to call. */
export async function briefingOf(ctx) {
  const { t, member } = ctx;
  const { vitals, alerts, risk, lastDeviceAt } = await dashboardOf(ctx, member, 1);
  return {
    memberId: member.id,
    fullName: member.fullName,
    riskScore: risk.score,
    lastDeviceAt,
    vitals: vitals
      .filter(({ latest }) => latest)
      .map(({ kind, latest, usual }) => ({
        kind,
        latest: describeValue(latest, latest.enteredUnit, t),
        takenAt: latest.takenAt,
        usual: usual && describeRange(usual, latest.enteredUnit, t),
      })),
    alerts: alerts.map(alert => ({
      startedAt: alert.startedAt,
      severity: alert.severity,
      seen: describeAlert(alert, t).seen,
      acknowledged: alert.acknowledged,
      cause: alert.cause,
    })),
  };
}
