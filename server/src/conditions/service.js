import { diagnosisDateProblem } from '@rafiq/rules/vitals/schemas';
import { anyOf } from '../core/db/sql.js';
import { badFields } from '../core/errors.js';
import { runHooks } from '../core/hooks.js';

export const selectConditions = (db, memberIds) =>
  db.selectFrom('conditions').selectAll().where(anyOf('memberId', memberIds));

async function announced(ctx, member, condition) {
  await runHooks(ctx, 'conditionChanged', condition, member);
  ctx.emit(member.userId, 'condition.updated', {
    id: condition.id,
    memberId: member.id,
    status: condition.status,
  });
  return condition;
}

export async function addCondition(ctx, member, origin) {
  const { name, nameAr, code, diagnosedAt = ctx.today } = ctx.body;
  const problem = diagnosisDateProblem(diagnosedAt, ctx.today);
  if (problem) throw badFields({ diagnosedAt: problem });
  const condition = await ctx.db
    .insertInto('conditions')
    .values({
      id: ctx.id,
      memberId: member.id,
      name,
      nameAr,
      code,
      origin,
      status: 'active',
      diagnosedAt,
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirst();
  return announced(ctx, member, condition);
}

export async function setConditionStatus(ctx, member, status) {
  if (ctx.record.status === status) return ctx.record;
  const condition = await ctx.db
    .updateTable('conditions')
    .set({ status, resolvedAt: status === 'resolved' ? ctx.today : null })
    .where('id', '=', ctx.record.id)
    .returningAll()
    .executeTakeFirst();
  return announced(ctx, member, condition);
}
