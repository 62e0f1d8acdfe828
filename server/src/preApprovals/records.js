import { isUsedUp } from '@rafiq/rules/preApprovals/lines';
import { statusOn } from '@rafiq/rules/preApprovals/state';
import { json } from '../core/db/sql.js';
import { ownerOf } from '../members/queries.js';

export const NOT_WAITING = { waitingSince: null, infoRequest: null };

export const OWNER = ownerOf('preApprovals');

export const selectPreApprovals = db => db.selectFrom('preApprovals').selectAll();

/** Matches those that are pending, or approved with time and something left. */
export const activeOn = today => eb =>
  eb.or([
    eb('status', '=', 'pending'),
    eb.and([eb('status', '=', 'approved'), eb('validTo', '>=', today), eb('usedUp', '=', false)]),
  ]);

/** Puts a step in the history and the audit trail, and on the member's phone. */
export function announce(ctx, preApproval, event, data) {
  const { id, userId, memberId, reference } = preApproval;
  const status = statusOn(preApproval, ctx.today);
  ctx.timeline(id, event, data);
  ctx.audit(`preApproval.${event}`, { subjectId: id, memberId, data: { reference, status } });
  ctx.emit(userId, 'preApproval.updated', { id, memberId, status });
}

export const notifyAbout = (ctx, { id, userId, memberId, reference }, kind) =>
  ctx.notify({
    userId,
    memberId,
    topic: 'approvals',
    kind: `preApproval.${kind}`,
    params: { reference },
    link: `rafiq://pre-approvals/${id}?memberId=${memberId}`,
  });

export const update = (ctx, { id }, { lines, ...changes }) =>
  ctx.db
    .updateTable('preApprovals')
    .set({
      ...changes,
      ...(lines && { lines: json(lines), usedUp: isUsedUp(lines) }),
      updatedAt: ctx.now,
    })
    .where('id', '=', id)
    .returningAll()
    .returning(OWNER)
    .executeTakeFirstOrThrow();

/** Stores a step and, unless it is `quiet`, notifies the member under the event's name. */
export async function change(ctx, preApproval, changes, { event, quiet, ...data }) {
  const changed = await update(ctx, preApproval, changes);
  announce(ctx, changed, event, data);
  if (!quiet) notifyAbout(ctx, changed, event);
  return changed;
}
