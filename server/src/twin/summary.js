import { TZDate } from '@date-fns/tz';
import { ageOn } from '@rafiq/rules/common/calendar';
import { formatDate } from '@rafiq/rules/common/dates';
import { localized } from '@rafiq/rules/common/translations';
import { mean } from '@rafiq/rules/twin/statistics';
import { describeAlert, describeRange, describeValue } from '@rafiq/rules/vitals/describe';
import { baseUnit, shownIn } from '@rafiq/rules/vitals/kinds';
import { selectAlertsSince } from '../alerts/queries.js';
import { selectConditions } from '../conditions/service.js';
import { renderPdf } from '../core/pdf/index.js';
import { memberNamed, userById } from '../members/queries.js';
import { dashboardOf } from './views.js';

const MOST_ALERTS = 40;

const percent = value => `${value.toFixed(1)}%`;
const heading = text => ({ type: 'heading', text });
const table = (labels, widths, rows) => ({
  type: 'table',
  columns: labels.map((label, index) => ({ label, width: widths[index] })),
  rows,
});

function vitalBlocks({ t, say, date, units }, { kind, latest, usual, series: { items } }) {
  const title = t(`twin.vitals.${kind}`);
  if (!items.length)
    return [heading(title), { type: 'paragraph', text: say('noReadings'), muted: true }];
  const unit = units[kind];
  const over = (combine, name) => (name in items[0] ? combine(items.map(at => at[name])) : null);
  const [lowest, highest] = [Math.min, Math.max].map(pick => values => pick(...values));
  const range = {
    low: over(lowest, 'min'),
    high: over(highest, 'max'),
    low2: over(lowest, 'min2'),
    high2: over(highest, 'max2'),
  };
  const line = (label, name, tone) => ({
    label: say(label),
    tone,
    points: items.map(point => ({ x: Date.parse(point.at), y: shownIn(point[name], unit) })),
  });
  const spread = items.some(({ min, max }) => min < max);
  const lines =
    kind === 'bp'
      ? [
          line('highestSystolic', 'max', 'warning'),
          line('systolic', 'mean', 'primary'),
          line('diastolic', 'mean2', 'muted'),
        ]
      : [
          spread && line('highest', 'max', 'warning'),
          line('mean', 'mean', 'primary'),
          spread && line('lowest', 'min', 'muted'),
        ];
  const average = { value: over(mean, 'mean'), value2: over(mean, 'mean2') };
  return [
    {
      type: 'chart',
      title,
      series: lines.filter(Boolean),
      band: usual && [shownIn(usual.low, unit), shownIn(usual.high, unit)],
      ends: [items[0], items.at(-1)].map(({ at }) => date(Date.parse(at))),
    },
    {
      type: 'pairs',
      across: 4,
      pairs: [
        [`${say('latest')} · ${date(latest.takenAt)}`, describeValue(latest, unit, t)],
        [say('mean'), describeValue(average, unit, t)],
        [say('range'), describeRange(range, unit, t)],
        [
          say(kind === 'hr' ? 'usualAtRest' : 'usual'),
          usual ? describeRange(usual, unit, t) : say('learning'),
        ],
      ],
    },
  ];
}

function sensorBlocks({ t, say, units }, metrics) {
  const part = (name, value, tone) => ({ label: say(name), value, text: percent(value), tone });
  return [
    heading(say('sensor')),
    {
      type: 'pairs',
      across: 4,
      pairs: [
        [say('sensorDays'), String(metrics.days)],
        [say('mean'), describeValue({ value: metrics.mean }, units.glucose, t)],
        [say('gmi'), percent(metrics.gmi)],
        [say('cv'), percent(metrics.cv)],
      ],
    },
    {
      type: 'bar',
      parts: [
        part('veryLow', metrics.veryLow, 'danger'),
        part('low', metrics.below - metrics.veryLow, 'warning'),
        part('inRange', metrics.inRange, 'success'),
        part('high', metrics.above - metrics.veryHigh, 'muted'),
        part('veryHigh', metrics.veryHigh, 'primary'),
      ],
    },
  ];
}

function alertBlocks({ t, say, date, units }, alerts) {
  if (!alerts.length) return [heading(say('alerts')), { type: 'paragraph', text: say('noAlerts') }];
  const rows = alerts.slice(0, MOST_ALERTS).map(alert => {
    const { title, seen } = describeAlert(alert, t, units);
    const cause = alert.cause ? t(`twin.causes.${alert.cause}`) : '';
    const when = date(alert.startedAt, 'dateTime');
    return [when, t(`twin.severities.${alert.severity}`), `${title}. ${seen}`, cause];
  });
  return [
    heading(say('alerts')),
    table(
      ['when', 'severity', 'seen', 'cause'].map(name => say(name)),
      [4, 2, 7, 3],
      rows,
    ),
    alerts.length > MOST_ALERTS && {
      type: 'paragraph',
      text: say('moreAlerts', { limit: MOST_ALERTS }),
      muted: true,
    },
  ];
}

/** What a doctor wants to see first: conditions and alerts, then each vital over the period. */
export async function summaryPdf(ctx) {
  const { db, t, language, query, config } = ctx;
  const member = await memberNamed(db, ctx.member.id);
  const { vitals, glucose, homePressure, risk } = await dashboardOf(ctx, member, query.days);
  const { from, to } = vitals[0].series;
  const [{ preferences }, conditions, alerts] = await Promise.all([
    userById(db, member.userId),
    selectConditions(db, [member.id])
      .where('status', '=', 'active')
      .orderBy('diagnosedAt')
      .execute(),
    selectAlertsSince(db, member.id, from)
      .where('lastAt', '>=', from)
      .where('kind', '<>', 'glucose_low_soon')
      .orderBy(eb => eb('severity', '=', 'urgent'), 'desc')
      .orderBy('startedAt', 'desc')
      .limit(MOST_ALERTS + 1)
      .execute(),
  ]);
  const unitOf = ({ kind, latest }) =>
    query[`${kind}Unit`] ?? preferences.units?.[kind] ?? latest?.enteredUnit ?? baseUnit(kind);
  const writer = {
    t,
    say: (name, params) => t(`healthSummary.${name}`, params),
    date: (at, style = 'shortDate') =>
      formatDate(new TZDate(Number(new Date(at)), config.timeZone), language, style),
    units: Object.fromEntries(vitals.map(vital => [vital.kind, unitOf(vital)])),
  };
  const { say, date } = writer;
  const conditionRow = condition => [
    localized(condition, 'name', language),
    condition.code ?? '',
    say(condition.origin),
    formatDate(condition.diagnosedAt, language, 'shortDate'),
  ];

  return renderPdf(ctx, {
    name: 'health-summary.pdf',
    title: say('title'),
    subtitle: t('twin.range', { low: date(from), high: date(to) }),
    blocks: [
      {
        type: 'pairs',
        across: 3,
        pairs: [
          [say('name'), localized(member, 'fullName', language)],
          [say('memberNo'), member.memberNo],
          [say('age'), String(ageOn(member.dateOfBirth, ctx.today))],
          [say('risk'), `${risk.score} (${t(`twin.risk.bands.${risk.band}`)})`],
          [say('homePressure'), homePressure && describeValue(homePressure, 'mmHg', t)],
          [say('allergies'), member.allergies.join(' · ')],
        ],
      },
      { type: 'paragraph', text: say('about'), muted: true },
      conditions.length > 0 && [
        heading(say('conditions')),
        table(
          ['condition', 'code', 'recordedBy', 'since'].map(name => say(name)),
          [5, 2, 3, 3],
          conditions.map(conditionRow),
        ),
      ],
      alertBlocks(writer, alerts),
      vitals.map(vital => vitalBlocks(writer, vital)),
      glucose && sensorBlocks(writer, glucose),
    ],
  });
}
