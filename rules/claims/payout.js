import { exponentOf } from '../common/money.js';
import { Problem } from '../common/problem.js';

// Amounts here are integer minor units. A rate is a plain decimal as text, such as `3.75`.

export const PARTS = ['ineligible', 'copay', 'overLimit', 'payable'];

const halfUp = (numerator, denominator) => (2n * numerator + denominator) / (2n * denominator);
const tenTo = exponent => BigInt(`1${'0'.repeat(exponent)}`);

/** An amount of `from` in `to`, where `rate` is `to` per unit of `from`. Rounds half up. */
export function convert(amount, from, to, rate) {
  const [whole, fraction = ''] = rate.split('.');
  const converted = Number(
    halfUp(
      BigInt(amount) * BigInt(whole + fraction) * tenTo(exponentOf(to)),
      tenTo(fraction.length + exponentOf(from)),
    ),
  );
  if (!Number.isSafeInteger(converted)) throw new Problem('amountTooLarge');
  return converted;
}

/**
 * The payout rule, for estimates and decisions alike. `amount` and `eligible` are in the claim's
 * `currency`; the parts are in the benefit's, and always sum to `claimed`.
 */
export function payout({ amount, currency, eligible = amount, rate = '1' }, benefit) {
  const claimed = convert(amount, currency, benefit.currency, rate);
  const covered = convert(eligible, currency, benefit.currency, rate);
  const copay = Number(
    halfUp(BigInt(covered) * BigInt(Math.round(benefit.copayPct * 100)), 10000n),
  );
  const payable = Math.min(covered - copay, benefit.remaining);
  return {
    claimed,
    ineligible: claimed - covered,
    copay,
    overLimit: covered - copay - payable,
    payable,
  };
}

export const refusedInFull = amount => ({
  claimed: amount,
  ineligible: amount,
  copay: 0,
  overLimit: 0,
  payable: 0,
});

/** Whether anything beyond the copay was taken off. */
export const isShort = ({ ineligible, overLimit }) => ineligible + overLimit > 0;

/** The status that these figures make. */
export function decisionFor(breakdown) {
  if (!isShort(breakdown)) return 'approved';
  return breakdown.payable ? 'partially_approved' : 'rejected';
}

/** Whether a fifth of a benefit's limit or less is left once pending claims are counted. */
export const isNearlyUsedUp = ({ limitAmount, remaining, pending = 0 }) =>
  (remaining - pending) * 5 <= limitAmount;
