import { GRANTED } from '@rafiq/rules/claims/moves';
import { convert } from '@rafiq/rules/claims/payout';
import { formatMoney, toMajor } from '@rafiq/rules/common/money';
import { paymentsOf } from '../claims/ledger.js';
import { setClaimStatus } from '../claims/status.js';
import { badField } from '../core/errors.js';

const inPayoutCurrency = (claim, minor) =>
  convert(minor, claim.currency, claim.payoutCurrency, claim.rate ?? '1');

function sameDecision(claim, { status, eligible = claim.amount }) {
  if (status === 'rejected') return claim.decision === 'rejected';
  const { claimed, ineligible } = claim.breakdown;
  return claimed - ineligible === inPayoutCurrency(claim, eligible);
}

/** A member is never shown one figure while the other system pays another. */
function checkPayout({ language }, claim, payable) {
  const given = inPayoutCurrency(claim, payable);
  const rounding = claim.rate ? inPayoutCurrency(claim, 1) + 1 : 0;
  if (Math.abs(given - claim.approvedAmount) <= rounding) return;
  const { payoutCurrency: currency } = claim;
  const written = minor => formatMoney(toMajor(minor, currency), currency, language);
  throw badField('approvedAmount', 'importOtherPayout', {
    given: written(given),
    ours: written(claim.approvedAmount),
  });
}

/**
 * Brings a locked claim as far as another system says it has come, and never back. `eligible` and
 * `payable` are in minor units of the claim's currency. Gives the claim as it now is.
 */
export async function settleClaim(ctx, stored, wanted) {
  const { status = 'submitted', eligible, payable, benefitId, rate, reason, paymentRef } = wanted;
  if (status === 'in_review' && stored.status === 'submitted') {
    return setClaimStatus(ctx, stored, { status });
  }
  if (status === 'submitted' || status === 'in_review') return stored;

  let claim = stored;
  if (!claim.decision) {
    claim = await setClaimStatus(ctx, claim, {
      status: status === 'paid' ? 'approved' : status,
      eligibleAmount: toMajor(eligible, claim.currency) ?? undefined,
      benefitId,
      rate,
      reason,
    });
  } else if (!sameDecision(claim, wanted)) {
    throw badField('status', 'importDecided', { reference: claim.reference });
  }
  if (payable !== undefined) checkPayout(ctx, claim, payable);
  if (status !== 'paid' || !GRANTED.includes(claim.status)) return claim;
  const payments = await paymentsOf(ctx.db, [claim.id]);
  const cameBack = payments.some(
    sent => sent.status === 'returned' && sent.paymentRef === (paymentRef ?? null),
  );
  return cameBack ? claim : setClaimStatus(ctx, claim, { status, paymentRef });
}
