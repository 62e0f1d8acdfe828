import { field, joi } from '@rafiq/rules/common/schema';
import { VITAL_KINDS } from '@rafiq/rules/vitals/kinds';
import { daysField } from '@rafiq/rules/vitals/schemas';
import ruleTexts from '@rafiq/rules/vitals/texts';
import { ofMember } from '../core/access.js';
import { listQuery } from '../core/page.js';
import { listReadings } from './list.js';
import { lastDays, seriesOf } from './series.js';

const routes = [
  {
    method: 'GET',
    url: '/vitals',
    summary: 'A member’s readings in their base units, newest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id(), kind: field.oneOf(VITAL_KINDS) }),
    handler: listReadings,
  },
  {
    method: 'GET',
    url: '/vitals/series',
    summary: 'A vital’s chart: the lowest, highest and mean of each bucket that has readings',
    access: ofMember(),
    query: joi.object({
      memberId: field.id(),
      kind: field.oneOf(VITAL_KINDS).required(),
      days: daysField(),
      resting: joi.boolean().description('Heart rate at rest only'),
    }),
    handler: ctx => seriesOf(ctx, ctx.member.id, ctx.query, lastDays(ctx, ctx.query.days)),
  },
];

export default { routes, texts: [ruleTexts] };
