import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addWorkingDays, dateIn } from '../common/calendar.js';
import { check, joi } from '../common/schema.js';
import { faultsInTexts } from '../common/translations.js';
import { REASONS } from '../reasons/catalogue.js';
import { deadlineOf, resumedDueDate } from '../reasons/deadline.js';
import { DOCUMENTS } from '../reasons/documents.js';
import { explainReason } from '../reasons/explain.js';
import { checklistFor, coverOfService } from './filing.js';
import { moveOf, STATUSES } from './moves.js';
import { convert, decisionFor, PARTS, payout } from './payout.js';
import { nextSteps } from './progress.js';
import { rateField } from './schemas.js';

const SEEDED = { seed: 3, numRuns: 2000 };
const RIYADH = { timeZone: 'Asia/Riyadh', weekend: [5, 6], holidays: [] };
const currency = fc.constantFrom('JPY', 'SAR', 'KWD');
const minor = fc.integer({ min: 0, max: 2e9 });

test('the parts are whole, never negative, within the limit, and sum to what was claimed', () => {
  const rate = fc.integer({ min: 1, max: 4e8 }).map(millionths => (millionths / 1e6).toFixed(6));
  const benefit = fc.record({
    currency,
    remaining: minor,
    copayPct: fc.integer({ min: 0, max: 10_000 }).map(hundredths => hundredths / 100),
  });
  fc.assert(
    fc.property(minor, minor, currency, rate, benefit, (a, b, from, given, terms) => {
      const bill = {
        amount: Math.max(a, b),
        eligible: Math.min(a, b),
        currency: from,
        rate: from === terms.currency ? '1' : given,
      };
      const parts = payout(bill, terms);
      assert.ok(PARTS.every(part => Number.isSafeInteger(parts[part]) && parts[part] >= 0));
      assert.equal(
        PARTS.reduce((sum, part) => sum + parts[part], 0),
        parts.claimed,
      );
      assert.ok(parts.payable <= terms.remaining);
      if (parts.overLimit) assert.equal(parts.payable, terms.remaining);
      if (from === terms.currency) assert.equal(parts.claimed, bill.amount);
      const onlyCopay = parts.claimed === parts.copay + parts.payable;
      assert.equal(decisionFor(parts) === 'approved', onlyCopay);
    }),
    SEEDED,
  );
});

test('halves round up, where floating point would round them down', () => {
  const copayOn = (amount, copayPct) =>
    payout({ amount, currency: 'SAR' }, { currency: 'SAR', copayPct, remaining: 1e9 }).copay;
  assert.equal(copayOn(5, 10), 1);
  assert.equal(copayOn(1000, 1.15), 12);
  assert.equal(convert(100, 'USD', 'SAR', '1.005'), 101);
  assert.equal(convert(18600, 'KWD', 'SAR', '12.25'), 22785);
  assert.equal(convert(1500, 'JPY', 'KWD', '0.00205'), 3075);
});

test('a rate is kept as exact text, however it is given', () => {
  const read = rate => check(joi.object({ rate: rateField() }), { rate }).value?.rate;
  assert.deepEqual([3.75, '٣٫٧٥٠', 100, '100', 2.5e-7].map(read), [
    '3.75',
    '3.75',
    '100',
    '100',
    '0.00000025',
  ]);
  assert.deepEqual([0, -1, '1e3', 'x', 1e30].filter(read), []);
});

test('only the table’s moves are possible', () => {
  const review = ['in_review', 'info_needed', 'approved', 'partially_approved', 'rejected'];
  const better = claim => (claim.appealStatus === 'open' ? ['approved', 'partially_approved'] : []);
  const reopen = claim => (claim.paidAmount || claim.batchedAmount ? [] : ['in_review']);
  const table = {
    draft: () => ['submitted'],
    submitted: () => review,
    in_review: () => review,
    info_needed: () => ['in_review', 'rejected'],
    approved: claim => ['paid', ...reopen(claim)],
    partially_approved: claim =>
      claim.appealStatus === 'open' ? ['paid', ...better(claim)] : ['paid', ...reopen(claim)],
    rejected: claim => ['in_review', ...better(claim)],
    paid: claim => [claim.decision, ...better(claim)],
  };
  const state = fc
    .record({
      status: fc.constantFrom(...STATUSES),
      decision: fc.constantFrom('approved', 'partially_approved'),
      appealStatus: fc.constantFrom(null, 'open', 'upheld', 'declined'),
      paidAmount: fc.nat(1),
      batchedAmount: fc.nat(1),
      approvedAmount: fc.constant(2),
    })
    .map(claim => ({
      ...claim,
      ...(claim.status === 'rejected' && { approvedAmount: 0, paidAmount: 0, batchedAmount: 0 }),
      ...(claim.status === 'approved' && { appealStatus: null }),
    }));
  fc.assert(
    fc.property(state, fc.constantFrom(...STATUSES), (claim, to) => {
      assert.equal(Boolean(moveOf(claim, to)), table[claim.status](claim).includes(to));
    }),
    SEEDED,
  );
});

test('a service at 00:30 in Riyadh on a policy’s first day is covered, and not in the future', () => {
  const cover = { startDate: '2026-01-01', endDate: '2026-12-31', suspended: false };
  const today = dateIn('2025-12-31T21:30:00Z', RIYADH.timeZone);
  assert.equal(coverOfService({ type: 'cash', serviceDate: '2026-01-01' }, [cover], today), cover);
});

test('a stopped clock gives back exactly the working days that were left', () => {
  fc.assert(
    fc.property(fc.nat(10), fc.nat(30), (left, waited) => {
      const pausedOn = '2026-03-01';
      const today = addWorkingDays(pausedOn, waited, RIYADH);
      const due = resumedDueDate(addWorkingDays(pausedOn, left, RIYADH), pausedOn, today, RIYADH);
      assert.deepEqual(deadlineOf(due, today, RIYADH), {
        dueDate: due,
        overdue: false,
        workingDaysLeft: left,
      });
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

test('an appeal runs beside payment, which waits for whoever holds up the account', () => {
  const claim = {
    type: 'cash',
    status: 'partially_approved',
    decision: 'partially_approved',
    appealStatus: 'open',
    approvedAmount: 5,
    paidAmount: 0,
    batchedAmount: 0,
  };
  assert.deepEqual(nextSteps(claim, 'rejected'), [
    { step: 'appeal', actor: 'insurer' },
    { step: 'fixBank', actor: 'member' },
  ]);
});

test('a checklist follows the benefit’s name in either language', () => {
  const last = name => checklistFor({ name }).at(-1);
  assert.deepEqual(
    ['علاج الأسنان', 'MRI and CT scans', 'Doctor consultation', 'Accident and emergency'].map(last),
    ['dental_report', 'test_results', 'payment_proof', 'medical_report'],
  );
});

test('every reason and document is in both languages, and other words are staff’s own', () => {
  const worded = Object.entries(REASONS).map(([code, { text, action }]) => [
    code,
    { text, action },
  ]);
  assert.deepEqual(faultsInTexts([Object.fromEntries(worded), DOCUMENTS]), []);
  assert.equal(explainReason('constructor').text, 'constructor');
});
