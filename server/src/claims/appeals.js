import { appealDeadline } from '@rafiq/rules/claims/progress';
import { conflict } from '../core/errors.js';
import { changeClaim } from './change.js';
import { dueDateIn } from './filing.js';

export async function fileAppeal(ctx, claim, { text }) {
  const { db, config, now, today } = ctx;
  if (claim.appealStatus) throw conflict('appealUsed');
  const lastDay = appealDeadline(claim, config.claimAppealDays);
  if (!lastDay) throw conflict('nothingToAppeal');
  if (today > lastDay) throw conflict('appealTooLate', { date: lastDay });
  await db
    .insertInto('appeals')
    .values({ claimId: claim.id, text, firstDecidedBy: claim.decidedBy, createdAt: now })
    .execute();
  return changeClaim(
    ctx,
    claim,
    { appealStatus: 'open', assigneeId: null, dueDate: dueDateIn(ctx, config.claimDecisionDays) },
    { event: 'appealed' },
  );
}

/** Nobody decides an appeal against their own decision. */
export async function checkSecondReviewer({ db, actor }, claim) {
  if (claim.appealStatus !== 'open' || !actor.id) return;
  const { firstDecidedBy } = await db
    .selectFrom('appeals')
    .select('firstDecidedBy')
    .where('claimId', '=', claim.id)
    .executeTakeFirstOrThrow();
  if (firstDecidedBy === actor.id) throw conflict('secondReviewer');
}

export const closeAppeal = ({ db, now }, claim, reason) =>
  db
    .updateTable('appeals')
    .set({ reason, decidedAt: now })
    .where('claimId', '=', claim.id)
    .execute();

export async function declineAppeal(ctx, claim, { reason = 'decision_stands' }) {
  await checkSecondReviewer(ctx, claim);
  await closeAppeal(ctx, claim, reason);
  return changeClaim(ctx, claim, { appealStatus: 'declined' }, { event: 'appeal_declined' });
}
