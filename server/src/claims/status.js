import { moveOf, nextStatuses } from '@rafiq/rules/claims/moves';
import { conflict } from '../core/errors.js';
import { correct, grant, reject } from './decision.js';
import { pay, returnLatestPayment } from './ledger.js';
import { askForDocuments, startReview } from './review.js';

const MOVES = {
  review: (ctx, claim) => startReview(ctx, claim),
  ask: askForDocuments,
  grant,
  uphold: grant,
  reject,
  correct,
  pay,
  return: returnLatestPayment,
};

/** Refuses a change that was made on a stale reading of the claim. */
export function checkVersion(claim, version) {
  if (version !== undefined && version !== claim.version) {
    throw conflict('claimChanged', { version: claim.version, status: claim.status });
  }
}

/** Whether a request for a paid claim's own decision is an approval, and not a returned transfer. */
const isApproval = ({ returned, eligibleAmount, benefitId, rate }) =>
  returned === false || (eligibleAmount ?? benefitId ?? rate) !== undefined;

/**
 * Moves a claim that this write has locked, as `POST /staff/claims/:id/status` does, and gives its
 * row. `request.eligibleAmount` is in major units, and `request.rate` is decimal text.
 */
export async function setClaimStatus(ctx, claim, request) {
  checkVersion(claim, request.version);
  let move = moveOf(claim, request.status);
  if (move === 'return' && isApproval(request)) {
    if (claim.appealStatus !== 'open') throw conflict('alreadyPaid');
    move = 'uphold';
  }
  if (!move) {
    throw conflict('moveNotAllowed', {
      from: claim.status,
      to: request.status,
      choices: nextStatuses(claim).join(', ') || '—',
    });
  }
  return MOVES[move](ctx, claim, request);
}
