import { addDays } from '../common/calendar.js';
import { GRANTED, UNDER_REVIEW } from './moves.js';
import { isShort } from './payout.js';

const ACTORS = {
  review: 'insurer',
  documents: 'member',
  appeal: 'insurer',
  fixBank: 'member',
  verifyBank: 'insurer',
  pay: 'insurer',
  payProvider: 'insurer',
  transfer: 'bank',
};

/** What was granted and has been neither paid nor put in a payment batch. */
export const outstandingOf = ({ approvedAmount, paidAmount, batchedAmount }) =>
  (approvedAmount ?? 0) - paidAmount - batchedAmount;

/** Whether the insurer owes a decision, on the claim or on its appeal. */
export const isClockRunning = ({ status, appealStatus }) =>
  UNDER_REVIEW.includes(status) || (appealStatus === 'open' && status !== 'info_needed');

function paymentStep(claim, bankStatus) {
  if (!GRANTED.includes(claim.status)) return undefined;
  if (!outstandingOf(claim)) return claim.batchedAmount ? 'transfer' : undefined;
  if (claim.type === 'provider') return 'payProvider';
  return { verified: 'pay', pending: 'verifyBank' }[bankStatus] ?? 'fixBank';
}

/** What is still to happen and who does it. An appeal runs beside payment, so there can be two. */
export const nextSteps = (claim, bankStatus) =>
  [
    UNDER_REVIEW.includes(claim.status) && 'review',
    claim.status === 'info_needed' && 'documents',
    claim.appealStatus === 'open' && claim.decision && 'appeal',
    paymentStep(claim, bankStatus),
  ]
    .filter(Boolean)
    .map(step => ({ step, actor: ACTORS[step] }));

/** The last day to appeal a refused or short-paid claim, or null if it cannot be appealed at all. */
export const appealDeadline = ({ breakdown, decidedOn, appealStatus }, appealDays) =>
  breakdown && isShort(breakdown) && !appealStatus ? addDays(decidedOn, appealDays) : null;
