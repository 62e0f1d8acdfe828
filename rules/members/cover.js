import { ageOn } from '../common/calendar.js';

export const RELATIONS = ['self', 'spouse', 'child', 'parent'];
export const ADULT_AGE = 18;

/** An adult dependent's records can be seen but not changed, until they consent. */
export const isReadOnly = (member, today) =>
  member.relation !== 'self' && !member.consentAt && ageOn(member.dateOfBirth, today) >= ADULT_AGE;

// A cover is one member's time on one policy period: `{ startDate, endDate, suspended }`.

export function coverStatus(cover, today) {
  if (cover.endDate < today) return 'expired';
  if (cover.suspended) return 'suspended';
  return cover.startDate > today ? 'upcoming' : 'active';
}

/** The cover in force on a date. Where several are, one that is not suspended, then the newest. */
export const coverOn = (covers, date) =>
  covers
    .filter(cover => cover.startDate <= date && date <= cover.endDate)
    .sort((a, b) => a.suspended - b.suspended || b.startDate.localeCompare(a.startDate))[0];

/** The cover that a member's card and benefits show: today's, else the one that ends last. */
export const currentCover = (covers, today) =>
  coverOn(covers, today) ?? [...covers].sort((a, b) => b.endDate.localeCompare(a.endDate))[0];
