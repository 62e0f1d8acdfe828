import { daysBetween } from '../common/calendar.js';
import { foldSearch } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { coverOn, coverStatus } from '../members/cover.js';

export const FILING_DAYS = 365;
export const MAX_RECEIPTS = 10;
export const MAX_RECEIPT_MEGABYTES = 10;
export const MAX_RECEIPT_BYTES = MAX_RECEIPT_MEGABYTES * 1024 * 1024;

export const canBePaidTo = bankAccount => ['pending', 'verified'].includes(bankAccount?.status);

export const hasActiveCover = (covers, today) =>
  covers.some(cover => coverStatus(cover, today) === 'active');

/** The cover that a service counts against, or the `Problem` with its date thrown. */
export function coverOfService({ type, serviceDate }, covers, today) {
  if (serviceDate > today) throw new Problem('serviceInFuture');
  if (type === 'cash' && daysBetween(serviceDate, today) > FILING_DAYS) {
    throw new Problem('serviceTooOld', { days: FILING_DAYS });
  }
  const cover = coverOn(covers, serviceDate);
  if (!cover || cover.suspended) throw new Problem('serviceOutsideCover');
  return cover;
}

/** Words in a benefit's category or name, and what they add to its checklist. First match wins. */
const EXTRA_DOCUMENTS = [
  [/\bdent|orthodont|اسنان/, ['dental_report']],
  [/optic|glasses|lenses|نظار|عدسات|بصريات/, ['eye_test']],
  [/pharma|medicine|medication|drug|صيدل|ادويه/, ['prescription']],
  [/inpatient|in-patient|surgery|تنويم|عمليات/, ['discharge_summary', 'medical_report']],
  [
    /\b(lab|laboratory|mri|ct|scans?|x-rays?)\b|radiolog|تحاليل|مختبر|اشعه/,
    ['referral', 'test_results'],
  ],
  [/physio|rehab|علاج الطبيعي|علاج طبيعي/, ['referral', 'treatment_plan']],
  [/matern|pregnan|emergenc|ولاده|امومه|طواري/, ['medical_report']],
];

/** The documents that a claim on this benefit should come with. */
export function checklistFor({ category = '', name = '' } = {}) {
  const words = foldSearch(`${category} ${name}`);
  const extra = EXTRA_DOCUMENTS.find(([pattern]) => pattern.test(words))?.[1] ?? [];
  return ['invoice', 'payment_proof', ...extra];
}
