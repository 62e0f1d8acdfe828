import { toMajor } from '@rafiq/rules/common/money';
import { json, updating } from '../core/db/sql.js';
import { runHooks } from '../core/hooks.js';
import { ownerOf } from '../members/queries.js';

export const OWNER = ownerOf('claims');

/** Fields as their columns take them. */
export const toColumns = fields =>
  fields.preApprovalLines ? { ...fields, preApprovalLines: json(fields.preApprovalLines) } : fields;

export const notifyAbout = (ctx, { id, userId, memberId, reference }, kind) =>
  ctx.notify({
    userId,
    memberId,
    topic: 'claims',
    kind: `claim.${kind}`,
    params: { reference },
    link: `rafiq://claims/${id}?memberId=${memberId}`,
  });

/**
 * Tells the timeline, the audit trail, the member and other features of a stored change. `event`
 * defaults to the new status. A member is not notified of what they did themselves.
 */
export async function announce(ctx, claim, before, { event = claim.status, ...data } = {}) {
  const { id, memberId, reference, status, version, payoutCurrency } = claim;
  ctx.timeline(id, event, { status, ...data });
  ctx.audit(`claim.${event}`, {
    subjectId: id,
    memberId,
    data: {
      reference,
      status,
      from: before?.status,
      version,
      approvedAmount: toMajor(claim.approvedAmount, payoutCurrency),
      currency: payoutCurrency,
    },
  });
  ctx.emit(claim.userId, 'claim.updated', { id, memberId, status, version });
  if (ctx.actor.kind !== 'member') {
    const toProvider = claim.type === 'provider' && ['submitted', 'paid'].includes(event);
    notifyAbout(ctx, claim, toProvider ? `provider_${event}` : event);
  }
  await runHooks(ctx, 'claimChanged', claim, before);
}

/** Stores `changes` to a claim that this write has locked, and gives the claim as it now is. */
export async function changeClaim(ctx, before, changes, step) {
  const stored = { version: before.version + 1, updatedAt: ctx.now, ...changes };
  const { db, send } = ctx;
  send(updating('claims', before.id, toColumns(stored)));
  const { userId } = before.userId
    ? before
    : await db.selectFrom('claims').select(OWNER).where('id', '=', before.id).executeTakeFirst();
  const claim = Object.assign({ ...before }, stored, { userId });
  await announce(ctx, claim, before, step);
  return claim;
}

export const lockClaim = (db, id) =>
  db.selectFrom('claims').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
