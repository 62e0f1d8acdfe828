import { GRANTED } from '@rafiq/rules/claims/moves';
import { Problem } from '@rafiq/rules/common/problem';
import { drawnBy, lineNamed, withUse } from '@rafiq/rules/preApprovals/lines';
import { coversDate, statusOn } from '@rafiq/rules/preApprovals/state';
import { sql } from 'kysely';
import { json } from '../core/db/sql.js';
import { badField } from '../core/errors.js';
import { change, selectPreApprovals } from './records.js';

const DRAWING = [...GRANTED, 'paid'];

const byId = ({ db }, id) => selectPreApprovals(db).where('id', '=', id);
const lockById = (ctx, id) => byId(ctx, id).forNoKeyUpdate().executeTakeFirstOrThrow();

const linkOf = ({ db }, claim) =>
  db.selectFrom('preApprovalClaims').selectAll().where('claimId', '=', claim.id).executeTakeFirst();

function drawnFrom({ lines }, claim) {
  try {
    return drawnBy(lines, claim);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    throw badField('preApprovalLines', error.code, error.params, 409);
  }
}

/** A claim may name only an approval of its own patient that was valid on the day of care. */
async function checkClaim(ctx, claim) {
  if (!claim.preApprovalId) return;
  if ((await linkOf(ctx, claim))?.preApprovalId === claim.preApprovalId) return;
  const preApproval = await byId(ctx, claim.preApprovalId).executeTakeFirst();
  if (preApproval?.memberId !== claim.memberId)
    throw badField('preApprovalId', 'notFound', {}, 404);
  if (!coversDate(preApproval, claim.serviceDate)) {
    throw badField(
      'preApprovalId',
      'preApprovalNotValidThen',
      { reference: preApproval.reference },
      409,
    );
  }
}

async function moveUse(ctx, preApproval, claim, drawn, sign) {
  const step = { event: sign > 0 ? 'used' : 'released', claim: claim.reference, quiet: true };
  await change(ctx, preApproval, { lines: withUse(preApproval.lines, drawn, sign) }, step);
}

/** A pre-approval's screen lists its claims, so it hears of their changes. */
function announceClaim(ctx, preApproval, { userId }) {
  const { id, memberId } = preApproval;
  ctx.emit(userId, 'preApproval.updated', {
    id,
    memberId,
    status: statusOn(preApproval, ctx.today),
  });
}

/** Keeps the link, and draws quantities down for as long as the claim stands granted. */
async function claimChanged(ctx, claim, before) {
  if (!claim.preApprovalId && !before?.preApprovalId) return;
  const link = await linkOf(ctx, claim);
  const draws = Boolean(claim.preApprovalId) && DRAWING.includes(claim.status);
  const isSame =
    link?.preApprovalId === claim.preApprovalId &&
    json(before?.preApprovalLines) === json(claim.preApprovalLines);
  let drawn = link?.drawn;
  // Payments come this way, and batches would deadlock if each locked its claims' pre-approvals.
  if (isSame && Boolean(drawn) === draws) {
    return announceClaim(ctx, await byId(ctx, claim.preApprovalId).executeTakeFirst(), claim);
  }
  if (drawn && !(draws && isSame)) {
    await moveUse(ctx, await lockById(ctx, link.preApprovalId), claim, drawn, -1);
    drawn = null;
  }
  await ctx.db.deleteFrom('preApprovalClaims').where('claimId', '=', claim.id).execute();
  if (!claim.preApprovalId) return;

  const preApproval = await lockById(ctx, claim.preApprovalId);
  if (draws && !drawn) {
    drawn = drawnFrom(preApproval, claim);
    await moveUse(ctx, preApproval, claim, drawn, 1);
  } else announceClaim(ctx, preApproval, claim);
  await ctx.db
    .insertInto('preApprovalClaims')
    .values({ claimId: claim.id, preApprovalId: preApproval.id, drawn: drawn && json(drawn) })
    .execute();
}

async function claimDetail(ctx, claim) {
  if (!claim.preApprovalId) return {};
  const [{ id, reference, providerName, lines }, link] = await Promise.all([
    byId(ctx, claim.preApprovalId).executeTakeFirstOrThrow(),
    linkOf(ctx, claim),
  ]);
  const named = use => ({ ...use, serviceAr: lineNamed(lines, use.service).serviceAr });
  return { preApproval: { id, reference, providerName, lines: link?.drawn?.map(named) ?? [] } };
}

/** Validity never passes the end of cover, also when an import brings that end forward. */
const membersImported = (ctx, changes) =>
  sql`
    update pre_approvals p set valid_to = c.end_date, updated_at = ${ctx.now}
    from ${changes} c
    where c.end_date < c.old_end_date
      and p.cover_id = c.cover_id and p.status = 'approved' and p.valid_to > c.end_date
  `.execute(ctx.db);

export default { checkClaim, claimChanged, claimDetail, membersImported };
