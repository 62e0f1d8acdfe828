import { payout } from '../claims/payout.js';
import { leftOf } from './lines.js';

/**
 * What the member can expect to pay for each line's unused quantity, in minor units, by the rule
 * that pays claims. Lines under one benefit share what remains of it. Gives per line
 * `{ benefit, cost, share, overLimit }`, with amounts only where the price is known.
 */
export function expectedShares(lines, benefits) {
  const remaining = new Map(benefits.map(benefit => [benefit.id, benefit.remaining]));
  return lines.map(line => {
    const benefit = benefits.find(({ id }) => id === line.benefitId);
    const qty = line.approvedQty === null ? line.requestedQty : leftOf(line);
    if (!benefit || line.unitPrice == null || !qty) return { benefit };
    const { claimed, payable, overLimit } = payout(
      { amount: line.unitPrice * qty, currency: benefit.currency },
      { ...benefit, remaining: remaining.get(benefit.id) },
    );
    remaining.set(benefit.id, remaining.get(benefit.id) - payable);
    return { benefit, cost: claimed, share: claimed - payable, overLimit };
  });
}
