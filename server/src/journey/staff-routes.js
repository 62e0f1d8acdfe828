import { Problem } from '@rafiq/rules/common/problem';
import { field, joi } from '@rafiq/rules/common/schema';
import { describeTemplates, TEMPLATE_NAMES } from '@rafiq/rules/journey/templates';
import { isSafeLink } from '@rafiq/rules/knowledge/links';
import { staff } from '../core/access.js';
import { listQuery, page, wholeList } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import {
  addStep,
  assignProgram,
  endProgram,
  MAX_STEPS,
  openInterventions,
  presentProgram,
  presentStep,
  programsOf,
  sendIntervention,
} from './service.js';

const memberId = field.text(64).description('A member’s id or membership number');
const ofProgram = staff(['care'], { table: 'programs' });

const stepSchema = joi.object({
  title: field.text().required(),
  titleAr: field.optionalText(),
  dueDate: field.date(),
  link: field.text(500).custom(url => {
    if (!isSafeLink(url)) throw new Problem('linkUnsafe');
    return url;
  }),
});

export default [
  {
    method: 'GET',
    url: '/staff/program-templates',
    summary: 'The ready-made programs and the conditions that each fits',
    office: { command: 'programs templates', columns: ['template', 'name', 'fits'] },
    access: staff(['care']),
    audited: false,
    handler: () => wholeList(describeTemplates()),
  },
  {
    method: 'GET',
    url: '/staff/programs',
    summary: 'A member’s programs, with the steps that they have done',
    office: { command: 'programs list', columns: ['id', 'name', 'template', 'createdAt'] },
    access: staff(['care']),
    query: joi.object({ memberId: memberId.required() }),
    async handler(ctx) {
      ctx.member = await memberNamed(ctx.db, ctx.query.memberId);
      return wholeList(await programsOf(ctx.db, [ctx.member.id]));
    },
  },
  {
    method: 'POST',
    url: '/staff/programs',
    summary: 'Enrol a member: name a condition, a template, or a name and steps of your own',
    office: 'programs assign',
    access: staff(['care']),
    creates: { table: 'programs', answer: presentProgram },
    body: joi.object({
      id: field.id(),
      memberId: memberId.required(),
      conditionId: field.id(),
      template: field.oneOf(TEMPLATE_NAMES),
      startDate: field.date().description('A template’s steps count from it; today if left out'),
      name: field.text(),
      nameAr: field.optionalText(),
      steps: joi.array().items(stepSchema).min(1).max(MAX_STEPS),
    }),
    handler: ctx => assignProgram(ctx, ctx.body),
  },
  {
    method: 'POST',
    url: '/staff/programs/:id/steps',
    summary: 'Add a step to a program',
    office: 'programs add-step',
    access: ofProgram,
    creates: { table: 'steps', answer: (ctx, step) => presentStep(step) },
    body: stepSchema.keys({ id: field.id() }),
    handler: ctx => addStep(ctx, ctx.record, ctx.body),
  },
  {
    method: 'POST',
    url: '/staff/programs/:id/end',
    summary: 'End a program, which takes it off the member’s journey',
    office: 'programs end',
    access: ofProgram,
    handler: ctx => endProgram(ctx, ctx.record),
  },
  {
    method: 'GET',
    url: '/staff/interventions',
    summary: 'Guidance that members have not acknowledged, oldest first',
    office: { command: 'interventions list', columns: ['id', 'memberId', 'text', 'sentAt'] },
    access: staff(['care']),
    query: listQuery(),
    handler: ({ db, query }) =>
      page(openInterventions(db).selectAll(), query, { by: ['seq'], order: 'asc' }),
  },
  {
    method: 'POST',
    url: '/staff/interventions',
    summary: 'Send a member guidance to acknowledge',
    office: 'interventions send',
    access: staff(['care']),
    creates: { table: 'interventions', answer: (ctx, intervention) => intervention },
    body: joi.object({
      id: field.id(),
      memberId: memberId.required(),
      text: field.text(2000).required(),
      textAr: field.optionalText(2000),
      sentBy: field.text(100).description('The name that the member sees; the token’s if left out'),
    }),
    handler: ctx => sendIntervention(ctx, ctx.body),
  },
];
