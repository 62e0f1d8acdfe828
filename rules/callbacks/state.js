/** The first call and two retries. */
export const MAX_ATTEMPTS = 3;

/**
 * Where a request stands at `now`, whether or not a job has noticed: `booked`, `retry`, `calling`
 * or `missed` while it is open, then `called`, then its outcome.
 */
export function callbackStage({ status, outcome, heldUntil, windowEnd, attempts }, now) {
  if (status !== 'open') return outcome ?? status;
  if (heldUntil && new Date(heldUntil) > now) return 'calling';
  if (new Date(windowEnd) <= now) return 'missed';
  return attempts ? 'retry' : 'booked';
}
