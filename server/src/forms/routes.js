import { field, joi } from '@rafiq/rules/common/schema';
import { localized } from '@rafiq/rules/common/translations';
import { templateSchema } from '@rafiq/rules/forms/schemas';
import { ofMember, ofRecord, staff } from '../core/access.js';
import { anyOf, json } from '../core/db/sql.js';
import { conflict } from '../core/errors.js';
import { listQuery, page } from '../core/page.js';
import { memberNamed } from '../members/queries.js';
import { assignForm, checkTeam, formById, saveAnswers, selectForms } from './service.js';

const TEAMS = ['care', 'claims', 'support'];
const status = field.oneOf(['draft', 'submitted']);
const answers = joi.object({
  answers: joi.object().required().description('By the key of each question'),
});

function answerInWords({ t, language }, { type, options }, answer) {
  if (answer === undefined) return null;
  if (type === 'yesNo') return t(`forms.${answer ? 'yes' : 'no'}`);
  const chosen = options?.find(({ value }) => value === answer);
  return chosen ? localized(chosen, 'label', language) : answer;
}

/** A draft is the member's own: staff see answers once they are submitted. */
function presentToStaff(ctx, { fields, answers: given, ...form }) {
  checkTeam(ctx, form);
  if (form.status === 'draft') return form;
  const responses = fields.map(item => ({
    question: localized(item, 'label', ctx.language),
    answer: answerInWords(ctx, item, given[item.key]),
  }));
  return { ...form, answers: given, responses };
}

const staffAnswer = async (ctx, { id }) => presentToStaff(ctx, await formById(ctx.db, id));

export default [
  {
    method: 'GET',
    url: '/forms',
    summary: 'Assigned forms with their questions and answers, newest first',
    access: ofMember(),
    query: listQuery({ memberId: field.id(), status }),
    handler: ({ db, memberIds, query }) =>
      page(
        selectForms(db)
          .where(anyOf('memberId', memberIds))
          .$if(Boolean(query.status), select => select.where('status', '=', query.status)),
        query,
        { by: ['forms.createdAt', 'forms.id'] },
      ),
  },
  {
    method: 'GET',
    url: '/forms/:id',
    summary: 'One form',
    access: ofRecord('forms'),
    handler: ({ db, record }) => formById(db, record.id),
  },
  {
    method: 'PUT',
    url: '/forms/:id/draft',
    summary: 'Save a form’s answers so far',
    access: ofRecord('forms'),
    body: answers,
    bodyLimit: 512 * 1024,
    handler: ctx => saveAnswers(ctx, 'draft'),
  },
  {
    method: 'POST',
    url: '/forms/:id/submit',
    summary: 'Submit a form. It cannot be changed afterwards.',
    access: ofRecord('forms'),
    body: answers,
    bodyLimit: 512 * 1024,
    handler: ctx => saveAnswers(ctx, 'submitted'),
  },
  {
    method: 'POST',
    url: '/staff/form-templates',
    summary: 'Add a form template. Templates never change, so answers keep their questions.',
    office: 'forms add-template',
    access: staff(TEAMS),
    body: templateSchema.keys({
      id: field.id(),
      team: field.oneOf(TEAMS).default('care').description('The only role that reads its answers'),
    }),
    creates: { table: 'formTemplates', answer: (ctx, template) => template },
    handler(ctx) {
      checkTeam(ctx, ctx.body);
      return ctx.db
        .insertInto('formTemplates')
        .values({ ...ctx.body, id: ctx.id, fields: json(ctx.body.fields), createdAt: ctx.now })
        .returningAll()
        .executeTakeFirst();
    },
  },
  {
    method: 'GET',
    url: '/staff/form-templates',
    summary: 'Form templates, newest first',
    office: { command: 'forms templates', columns: ['id', 'team', 'title'] },
    access: staff(TEAMS),
    audited: false,
    query: listQuery(),
    handler: ({ db, query }) => page(db.selectFrom('formTemplates').selectAll(), query),
  },
  {
    method: 'POST',
    url: '/staff/forms',
    summary: 'Ask a member to fill in a form',
    office: 'forms assign',
    access: staff(TEAMS),
    body: joi.object({
      id: field.id(),
      memberId: field.text(64).required().description('An id or a membership number'),
      templateId: field.id().required(),
      dueDate: field.date(),
    }),
    creates: { table: 'forms', answer: staffAnswer },
    handler: async ctx => presentToStaff(ctx, await assignForm(ctx)),
  },
  {
    method: 'GET',
    url: '/staff/forms',
    summary: 'Your team’s forms by status, latest first',
    office: { command: 'forms list', columns: ['id', 'memberNo', 'title', 'status', 'updatedAt'] },
    access: staff(TEAMS),
    query: listQuery({ status: status.default('submitted'), memberId: field.text(64) }),
    async handler({ db, actor, query }) {
      const member = query.memberId && (await memberNamed(db, query.memberId));
      const forms = selectForms(db)
        .innerJoin('members', 'members.id', 'forms.memberId')
        .select('memberNo')
        .where(anyOf('team', actor.roles))
        .where('status', '=', query.status)
        .$if(Boolean(member), select => select.where('memberId', '=', member.id));
      const found = await page(forms, query, {
        by: ['forms.updatedAt', 'forms.id'],
        present: ({ fields, answers: given, ...form }) => form,
      });
      return { ...found, memberId: member?.id };
    },
  },
  {
    method: 'GET',
    url: '/staff/forms/:id',
    summary: 'A form, with its answers once it is submitted',
    office: 'forms show',
    access: staff(TEAMS, { table: 'forms' }),
    handler: ctx => staffAnswer(ctx, ctx.record),
  },
  {
    method: 'DELETE',
    url: '/staff/forms/:id',
    summary: 'Take back a form that has not been submitted',
    office: 'forms withdraw',
    access: staff(TEAMS, { table: 'forms' }),
    async handler(ctx) {
      const { id, memberId, status: current } = await staffAnswer(ctx, ctx.record);
      if (current === 'submitted') throw conflict('formSubmitted');
      await ctx.db.deleteFrom('forms').where('id', '=', id).execute();
      const { userId } = await memberNamed(ctx.db, memberId);
      ctx.emit(userId, 'form.updated', { id, status: 'withdrawn' });
      return { id };
    },
  },
];
