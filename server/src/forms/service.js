import { check } from '@rafiq/rules/common/schema';
import { draftSchema, submissionSchema } from '@rafiq/rules/forms/schemas';
import { sql } from 'kysely';
import { checkRole, staff } from '../core/access.js';
import { json } from '../core/db/sql.js';
import { badField, badFields, conflict } from '../core/errors.js';
import { memberNamed } from '../members/queries.js';

/** Forms with their template's wording and questions. */
export const selectForms = db =>
  db
    .selectFrom('forms')
    .innerJoin('formTemplates', 'formTemplates.id', 'forms.templateId')
    .selectAll('forms')
    .select(['team', 'title', 'titleAr', 'description', 'descriptionAr', 'fields']);

export const formById = (db, id) => selectForms(db).where('forms.id', '=', id).executeTakeFirst();

/** Answers can be medical, so only the team that asked the questions handles a form. */
export const checkTeam = ({ actor }, { team }) => checkRole(staff([team]), actor);

/** A member who already has this form open keeps that one, with its draft. */
export async function assignForm(ctx) {
  const { db, id, now, body } = ctx;
  const { templateId, dueDate } = body;
  const template = await db
    .selectFrom('formTemplates')
    .select('team')
    .where('id', '=', templateId)
    .executeTakeFirst();
  if (!template) throw badField('templateId', 'notFound', {}, 404);
  checkTeam(ctx, template);
  if (dueDate < ctx.today) throw badField('dueDate', 'formDuePast');
  const { id: memberId, userId } = await memberNamed(db, body.memberId);
  const form = await db
    .insertInto('forms')
    .values({ id, memberId, templateId, dueDate, status: 'draft', createdAt: now, updatedAt: now })
    .onConflict(open =>
      open
        .columns(['memberId', 'templateId'])
        .where('status', '=', sql.lit('draft'))
        .doUpdateSet({ dueDate: dueDate ?? sql.ref('forms.dueDate') }),
    )
    .returning(['id', 'status'])
    .executeTakeFirst();
  ctx.emit(userId, 'form.updated', form);
  const link = `rafiq://forms/${form.id}?memberId=${memberId}`;
  ctx.notify({ userId, memberId, topic: 'forms', kind: 'form.assigned', link });
  return formById(db, form.id);
}

export async function saveAnswers(ctx, status) {
  const { db, record, now } = ctx;
  if (record.status === 'submitted') throw conflict('formSubmitted');
  const form = await formById(db, record.id);
  const submitting = status === 'submitted';
  const { value, problems } = check(
    (submitting ? submissionSchema : draftSchema)(form.fields),
    ctx.body,
  );
  if (problems) throw badFields(problems);
  const change = { status, updatedAt: now, submittedAt: submitting ? now : null };
  await db
    .updateTable('forms')
    .set({ ...change, answers: json(value.answers) })
    .where('id', '=', form.id)
    .execute();
  if (submitting) ctx.emit(ctx.actor.id, 'form.updated', { id: form.id, status });
  return { ...form, ...change, answers: value.answers };
}
