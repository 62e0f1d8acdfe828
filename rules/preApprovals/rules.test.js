import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decideLines, drawnBy, withUse } from './lines.js';
import { expectedShares } from './share.js';
import { coversDate, daysLeft } from './state.js';

const line = (service, approvedQty, more) => ({
  service,
  requestedQty: 10,
  approvedQty,
  usedQty: 0,
  ...more,
});

test('a decision finds its services however they are spelt, and keeps a reason only for a cut', () => {
  const { lines } = decideLines(
    [line('أشعة مقطعية', null), line('Physio', null)],
    [
      { service: 'physio', approvedQty: 6 },
      { service: 'اشعه مقطعيه', approvedQty: 10, reason: 'cosmetic' },
    ],
  );
  assert.deepEqual(
    lines.map(({ approvedQty, reason }) => [approvedQty, reason]),
    [
      [10, null],
      [6, 'quantity_reduced'],
    ],
  );
});

test('a claim that names no service uses one of the only service that it can mean', () => {
  const lines = [line('MRI', 1, { benefitId: 'scan' }), line('Physio', 6, { benefitId: 'physio' })];
  assert.deepEqual(drawnBy(lines, { benefitId: 'physio' }), [{ service: 'Physio', qty: 1 }]);
  assert.throws(() => drawnBy(lines, {}), { code: 'servicesUnclear' });
  assert.throws(() => drawnBy(lines, { benefitId: 'dental' }), { code: 'servicesUnclear' });
  const spent = withUse(lines, [{ service: 'MRI', qty: 1 }], 1);
  assert.throws(() => drawnBy(spent, { benefitId: 'scan' }), { code: 'notEnoughLeft' });
});

test('the last valid day counts, and a cancellation ends cover from its own day', () => {
  const validity = { validFrom: '2026-03-02', validTo: '2026-03-04' };
  const days = ['2026-03-01', '2026-03-02', '2026-03-04', '2026-03-05'];
  assert.deepEqual(
    days.map(day => daysLeft(validity, day)),
    [3, 3, 1, 0],
  );
  assert.deepEqual(
    days.map(day => coversDate(validity, day)),
    [false, true, true, false],
  );
  const cancelled = { ...validity, cancelledOn: '2026-03-04' };
  assert.deepEqual(
    days.map(day => coversDate(cancelled, day)),
    [false, true, false, false],
  );
});

test('the insurer’s part of any lines never exceeds what remains of their benefit', () => {
  const priced = fc.record({ qty: fc.integer({ min: 1, max: 10 }), unitPrice: fc.nat(500_000) });
  fc.assert(
    fc.property(fc.array(priced), fc.nat(2_000_000), fc.nat(100), (items, remaining, copayPct) => {
      const lines = items.map(({ qty, unitPrice }) =>
        line('x', qty, { unitPrice, benefitId: 'b' }),
      );
      const shares = expectedShares(lines, [{ id: 'b', currency: 'SAR', remaining, copayPct }]);
      const paid = shares.reduce((sum, { cost, share }) => sum + cost - share, 0);
      assert.ok(paid <= remaining);
      assert.ok(shares.every(({ cost, share }) => share >= 0 && share <= cost));
      assert.ok(paid === remaining || shares.every(({ overLimit }) => overLimit === 0));
    }),
    { seed: 4 },
  );
});
