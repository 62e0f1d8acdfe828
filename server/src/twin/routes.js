import { field, joi } from '@rafiq/rules/common/schema';
import { VITALS } from '@rafiq/rules/vitals/kinds';
import { EXTERNAL_ID, MAX_BATCH } from '@rafiq/rules/vitals/reading';
import { daysField } from '@rafiq/rules/vitals/schemas';
import { ofMember, staff } from '../core/access.js';
import { memberNamed } from '../members/queries.js';
import { ownRecord } from '../vitals/access.js';
import { findReading } from '../vitals/readings.js';
import { loadRecord } from './record.js';
import { deleteReading, takeReadings } from './service.js';
import { summaryPdf } from './summary.js';
import { briefingOf, dashboardOf, presentRisk } from './views.js';

const READING =
  'Each is { kind, value, value2?, unit, takenAt, source, resting?, id?, externalId? }. ' +
  'A step count is its day’s total. A known id or externalId with new values is a correction.';

const ofDays = joi.object({ memberId: field.id(), days: daysField() });
const inUnits = ofDays.keys({
  glucoseUnit: field.oneOf(VITALS.glucose.units),
  weightUnit: field.oneOf(VITALS.weight.units),
});

const forCareTeam = (url, office, summary, query, answer) => ({
  method: 'GET',
  url,
  summary,
  office,
  access: staff(['care']),
  query: query.keys({
    memberId: field.text(64).required().description('An id or a membership number'),
  }),
  async handler(ctx) {
    ctx.member = await memberNamed(ctx.db, ctx.query.memberId);
    return answer(ctx);
  },
});

const riskProfile = async ctx => presentRisk(ctx, await loadRecord(ctx, ctx.member));
const ofOneMember = joi.object({ memberId: field.id() });

export default [
  {
    method: 'POST',
    url: '/vitals',
    summary: 'Add readings. Answers with the alerts that they raised or continued.',
    access: ofMember(),
    bodyLimit: 3 * 1024 * 1024,
    body: joi.object({
      memberId: field.id(),
      readings: joi.array().max(MAX_BATCH).required().description(READING),
      deleted: joi
        .array()
        .items(joi.string().pattern(EXTERNAL_ID))
        .max(MAX_BATCH)
        .default([])
        .description('The externalId of each record that the health store no longer has'),
    }),
    handler: takeReadings,
  },
  {
    method: 'DELETE',
    url: '/vitals/:id',
    summary: 'Delete a mistaken reading, and withdraw any alert that rested on it',
    access: ofMember(),
    async handler(ctx) {
      const { record, member } = await ownRecord(ctx, findReading, { writing: true });
      await deleteReading(ctx, member, record);
    },
  },
  {
    method: 'GET',
    url: '/twin',
    summary: 'The health dashboard: charts, usual ranges, signals, risk, alerts, goals and devices',
    access: ofMember(),
    query: ofDays,
    handler: ctx => dashboardOf(ctx, ctx.member, ctx.query.days),
  },
  {
    method: 'GET',
    url: '/twin/summary',
    summary: 'A PDF summary for the member’s doctor',
    access: ofMember(),
    query: inUnits,
    handler: summaryPdf,
  },
  {
    method: 'GET',
    url: '/risk-profile',
    summary: 'The risk score, with each factor’s points and its trend',
    access: ofMember(),
    query: ofOneMember,
    handler: riskProfile,
  },
  forCareTeam(
    '/staff/twin',
    'health show',
    'A member’s latest readings and alerts',
    ofOneMember,
    briefingOf,
  ),
  forCareTeam(
    '/staff/twin/summary',
    'health summary',
    'A member’s PDF summary',
    inUnits,
    summaryPdf,
  ),
  forCareTeam(
    '/staff/risk-profile',
    'health risk',
    'A member’s risk score',
    ofOneMember,
    riskProfile,
  ),
];
