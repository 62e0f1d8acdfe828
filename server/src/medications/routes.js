import { toMinor } from '@rafiq/rules/common/money';
import { field, joi } from '@rafiq/rules/common/schema';
import {
  doseSchema,
  medicationChangeSchema,
  medicationSchema,
  timesField,
} from '@rafiq/rules/medications/schemas';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { listQuery, wholeList } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import {
  addMedication,
  changeByMember,
  changeMedication,
  markDose,
  medicationById,
  medicationsOf,
} from './service.js';

const own = ofRecord('medications');
const creates = { table: 'medications', answer: medicationById };
const namedMember = field.text(64).required().description('An id or a membership number');
const prescription = joi.object({
  name: field.text(120),
  nameAr: field.optionalText(120),
  dose: field.text(120),
  doseAr: field.optionalText(120),
  times: timesField(),
  refillsLeft: joi.number().integer().min(0).max(999),
  maxQty: joi
    .number()
    .integer()
    .min(1)
    .max(1000)
    .description('The largest quantity in one refill; at first 100'),
  unitCopay: field
    .amount()
    .custom((amount, { prefs }) => toMinor(amount, prefs.context.currency))
    .description('What the member pays for each unit, in the insurer’s currency'),
});

/** An Arabic text that was not changed along with its English one would now say something else. */
const withoutStaleArabic = (medication, change) => ({
  ...Object.fromEntries(
    ['name', 'dose']
      .filter(name => name in change && change[name] !== medication[name])
      .map(name => [`${name}Ar`, null]),
  ),
  ...change,
});

export default [
  {
    method: 'GET',
    url: '/medications',
    summary: 'What a member takes now, or the whole family',
    access: ofMember(),
    query: listQuery({ memberId: field.id() }),
    handler: async ctx => wholeList(await medicationsOf(ctx, ctx.memberIds), ctx.query),
  },
  {
    method: 'POST',
    url: '/medications',
    summary: 'Add a medicine of one’s own, for its reminders. It has no refills.',
    access: ofMember(),
    body: medicationSchema,
    creates,
    handler: ctx => addMedication(ctx, { ...ctx.body, origin: 'self' }),
  },
  {
    method: 'PATCH',
    url: '/medications/:id',
    summary: 'Change the times or reminders; also the name and dose of a medicine of one’s own',
    access: own,
    body: medicationChangeSchema,
    handler: ctx => changeByMember(ctx, ctx.record, ctx.body),
  },
  {
    method: 'DELETE',
    url: '/medications/:id',
    summary: 'Stop a medicine of one’s own',
    access: own,
    handler: ctx => changeByMember(ctx, ctx.record, { active: false }),
  },
  {
    method: 'POST',
    url: '/medications/:id/doses',
    summary: 'Mark a dose as taken, or undo that',
    access: own,
    body: doseSchema,
    handler: ctx => markDose(ctx, ctx.record, ctx.body),
  },
  {
    method: 'GET',
    url: '/staff/medications',
    summary: 'What a member takes now',
    office: {
      command: 'medications list',
      columns: ['id', 'name', 'dose', 'times', 'refillsLeft', 'origin'],
    },
    access: staff(['care']),
    query: listQuery({ memberId: namedMember }),
    async handler(ctx) {
      const { id } = await memberNamed(ctx.db, ctx.query.memberId);
      ctx.member = { id };
      return wholeList(await medicationsOf(ctx, [id]), ctx.query);
    },
  },
  {
    method: 'POST',
    url: '/staff/medications',
    summary: 'Record a prescription',
    office: 'medications add',
    access: staff(['care']),
    body: prescription
      .fork(['name', 'dose', 'times', 'refillsLeft'], key => key.required())
      .keys({ id: field.id(), memberId: namedMember }),
    creates,
    async handler(ctx) {
      const { id: memberId } = await memberNamed(ctx.db, ctx.body.memberId);
      return addMedication(ctx, { ...ctx.body, memberId, origin: 'prescribed' });
    },
  },
  {
    method: 'PATCH',
    url: '/staff/medications/:id',
    summary: 'Change, renew or stop a prescription',
    office: ['medications change', { command: 'medications stop', preset: { active: false } }],
    access: staff(['care'], { table: 'medications' }),
    body: prescription.keys({ active: joi.boolean() }).min(1),
    handler: ctx =>
      changeMedication(ctx, ctx.record, {
        origin: 'prescribed',
        ...withoutStaleArabic(ctx.record, ctx.body),
      }),
  },
];
