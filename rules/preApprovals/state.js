import { daysBetween } from '../common/calendar.js';
import { isCut, isUsedUp } from './lines.js';

/** An approval ends with its last valid day, whether or not a job has noticed. */
export const statusOn = ({ status, validTo }, today) =>
  status === 'approved' && validTo < today ? 'expired' : status;

/** Whether the answer is late. The clock stands still while information is awaited. */
export const isOverdue = ({ status, dueAt, waitingSince }, now) =>
  status === 'pending' && new Date(waitingSince ?? now) > new Date(dueAt);

/**
 * The status in the detail that a member needs: `pending`, `waiting` or `overdue`; `approved`,
 * `partly` or `used`; `rejected`; `expired` or `cancelled`.
 */
export function stageOf(preApproval, now, today) {
  const status = statusOn(preApproval, today);
  const { lines, waitingSince, cancelledOn } = preApproval;
  if (status === 'pending') {
    if (waitingSince) return 'waiting';
    return isOverdue(preApproval, now) ? 'overdue' : 'pending';
  }
  if (cancelledOn) return 'cancelled';
  if (status !== 'approved') return status;
  if (isUsedUp(lines)) return 'used';
  return lines.some(isCut) ? 'partly' : 'approved';
}

/** The stages in which the clinic may still give a service. */
export const isUsable = stage => stage === 'approved' || stage === 'partly';
export const isActive = stage =>
  isUsable(stage) || ['pending', 'waiting', 'overdue'].includes(stage);

/** The valid days that remain, today among them. */
export const daysLeft = ({ validFrom, validTo }, today) =>
  Math.max(0, daysBetween(validFrom > today ? validFrom : today, validTo) + 1);

/** Whether care on a date fell under an approval, even one that has ended since. */
export const coversDate = ({ validFrom, validTo, cancelledOn }, date) =>
  Boolean(validFrom) &&
  validFrom <= date &&
  date <= validTo &&
  !(cancelledOn && cancelledOn <= date);
