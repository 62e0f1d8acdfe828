import { decisionFor, payout, refusedInFull } from '@rafiq/rules/claims/payout';
import { toMajor, toMinor } from '@rafiq/rules/common/money';
import { addUsage, lockUsage } from '../benefits/queries.js';
import { badField, badFields, conflict } from '../core/errors.js';
import { runHooks } from '../core/hooks.js';
import { checkSecondReviewer, closeAppeal } from './appeals.js';
import { changeClaim } from './change.js';
import { dueDateIn } from './filing.js';
import { NOT_WAITING } from './review.js';
import { benefitNamed, rateFor } from './terms.js';

const UNDECIDED = {
  decision: null,
  breakdown: null,
  approvedAmount: null,
  payoutCurrency: null,
  copayPct: null,
  rate: null,
  reason: null,
  ineligibleReason: null,
  decidedBy: null,
  decidedOn: null,
};

function eligibleOf({ amount, currency }, eligibleAmount) {
  if (eligibleAmount === undefined) return amount;
  let eligible;
  try {
    eligible = toMinor(eligibleAmount, currency);
  } catch (problem) {
    throw badFields({ eligibleAmount: problem });
  }
  if (eligible > amount) {
    throw badField('eligibleAmount', 'tooLarge', { limit: toMajor(amount, currency) });
  }
  return eligible;
}

async function release(db, { coverId, benefitId, approvedAmount }) {
  if (approvedAmount) await addUsage(db, coverId, benefitId, -approvedAmount);
}

/** Stores a decision, which also settles an open appeal. */
async function decide(ctx, claim, figures) {
  const { breakdown, payoutCurrency, reason } = figures;
  const decision = decisionFor(breakdown);
  const changes = {
    ...NOT_WAITING,
    ...figures,
    decision,
    status: decision,
    approvedAmount: breakdown.payable,
    decidedBy: ctx.actor.id,
    decidedOn: ctx.today,
  };
  if (claim.appealStatus === 'open') {
    changes.appealStatus = breakdown.payable ? 'upheld' : 'declined';
    await closeAppeal(ctx, claim, breakdown.payable ? null : reason);
  }
  return changeClaim(ctx, claim, changes, {
    event: changes.appealStatus ? `appeal_${changes.appealStatus}` : decision,
    amount: toMajor(breakdown.payable, payoutCurrency),
    currency: payoutCurrency,
    reason,
  });
}

/** The pre-approval that a decision links the claim to, if it names one. */
async function linkOf(ctx, claim, { preApprovalId = claim.preApprovalId, preApprovalLines }) {
  if (preApprovalId === claim.preApprovalId && !preApprovalLines) return {};
  const link = { preApprovalId, preApprovalLines: preApprovalLines ?? null };
  await runHooks(ctx, 'checkClaim', { ...claim, ...link });
  return link;
}

/** Why part of the bill is not eligible, and the main `reason` for paying less. */
function reasonsFor({ claimed, ineligible, overLimit, payable }, given) {
  const unnamed = ineligible === claimed ? 'not_covered' : 'items_not_covered';
  const ineligibleReason = ineligible ? (given ?? unnamed) : null;
  const limitDecides = overLimit && !(ineligible && payable);
  return { ineligibleReason, reason: limitDecides ? 'limit_used_up' : ineligibleReason };
}

/**
 * Approves a claim, or upholds its appeal. The status follows from the figures. The benefit's use
 * is locked first, so that approvals made together never pass its limit.
 */
export async function grant(ctx, claim, request) {
  const { db } = ctx;
  await checkSecondReviewer(ctx, claim);
  const eligible = eligibleOf(claim, request.eligibleAmount);
  const cover = await db
    .selectFrom('covers')
    .selectAll()
    .where('id', '=', claim.coverId)
    .executeTakeFirstOrThrow();
  const benefit = await benefitNamed(db, cover, request.benefitId ?? claim.benefitId);
  const rate = await rateFor(db, claim, benefit, request.rate);
  const link = await linkOf(ctx, claim, request);

  const used = await lockUsage(db, cover.id, [benefit.id, claim.approvedAmount && claim.benefitId]);
  const ownShare = (benefit.id === claim.benefitId && claim.approvedAmount) || 0;
  const remaining = Math.max(0, benefit.limitAmount - used[benefit.id] + ownShare);
  const breakdown = payout({ ...claim, eligible, rate: rate ?? '1' }, { ...benefit, remaining });

  const otherCurrency = claim.approvedAmount && claim.payoutCurrency !== benefit.currency;
  if (claim.decision && (otherCurrency || breakdown.payable <= claim.approvedAmount)) {
    throw conflict('appealNotBetter');
  }
  const saysWhatIsCut = request.eligibleAmount !== undefined || breakdown.overLimit;
  if (request.status === 'partially_approved' && !saysWhatIsCut) {
    throw badField('eligibleAmount', 'required');
  }
  await release(db, claim);
  await addUsage(db, cover.id, benefit.id, breakdown.payable);
  return decide(ctx, claim, {
    ...link,
    breakdown,
    rate,
    benefitId: benefit.id,
    payoutCurrency: benefit.currency,
    copayPct: benefit.copayPct,
    ...reasonsFor(breakdown, request.reason ?? claim.ineligibleReason),
  });
}

export async function reject(ctx, claim, { reason = 'not_accepted' }) {
  await checkSecondReviewer(ctx, claim);
  return decide(ctx, claim, {
    reason,
    ineligibleReason: reason,
    breakdown: refusedInFull(claim.amount),
    payoutCurrency: claim.currency,
  });
}

/** Takes an unpaid decision back into review, and gives its amount back to the limit. */
export async function correct(ctx, claim) {
  await release(ctx.db, claim);
  const dueDate =
    claim.appealStatus === 'open' ? claim.dueDate : dueDateIn(ctx, ctx.config.claimDecisionDays);
  return changeClaim(
    ctx,
    claim,
    { ...UNDECIDED, status: 'in_review', dueDate },
    { event: 'reopened' },
  );
}
