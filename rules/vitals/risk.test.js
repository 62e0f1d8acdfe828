import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../common/calendar.js';
import { ALERT_KINDS, SEVERITIES } from './alerts.js';
import { conditionGroup } from './conditions.js';
import { riskScore } from './risk.js';
import { NOW } from './testing/readings.js';

const scoreOf = input =>
  riskScore({ age: 30, conditions: [], alerts: [], now: NOW, ...input }).score;
const alert = (daysAgo, rest) => ({
  kind: 'bp_high',
  severity: 'urgent',
  lastAt: NOW - daysAgo * DAY,
  facts: {},
  ...rest,
});

test('a condition is grouped by its code, or by its name in either language', () => {
  const cases = [
    [{ name: 'Anything', code: 'I50.9' }, 'heart_failure'],
    [{ name: 'قصور عضلة القلب' }, 'heart_failure'],
    [{ name: 'Pre-diabetes' }, 'prediabetes'],
    [{ name: 'السكر' }, 'diabetes'],
    [{ name: 'Diabetes insipidus' }, 'other'],
    [{ name: 'ارتفاع ضغط الدم' }, 'hypertension'],
    [{ name: 'انخفاض ضغط الدم' }, 'other'],
    [{ name: 'Heat stroke' }, 'other'],
  ];
  for (const [condition, group] of cases)
    assert.equal(conditionGroup(condition).name, group, condition.name);
});

test('a diagnosis counts once, and only while it is active', () => {
  const conditions = [
    { name: 'Diabetes' },
    { name: 'T2DM', code: 'E11' },
    { name: 'Asthma', status: 'resolved' },
  ];
  assert.equal(scoreOf({ conditions }), 15);
});

test('an alert halves after a week and is gone after a month', () => {
  assert.deepEqual(
    [7, 8, 30, 31].map(days => scoreOf({ alerts: [alert(days)] })),
    [20, 10, 10, 0],
  );
});

test('a wrong reading, or a pulse that is usual for a child, adds nothing', () => {
  const alerts = [alert(0, { cause: 'wrong_reading' }), alert(0, { facts: { usualForAge: true } })];
  assert.equal(scoreOf({ alerts }), 0);
});

test('the factors add up to a score from 0 to 100, which one more alert never lowers', () => {
  const anyAlert = fc
    .tuple(fc.nat(40), fc.constantFrom(...Object.keys(ALERT_KINDS)), fc.constantFrom(...SEVERITIES))
    .map(([days, kind, severity]) => alert(days, { kind, severity }));
  const names = ['Heart failure', 'Angina', 'CKD', 'Diabetes', 'COPD', 'Migraine'];
  const member = fc.record({
    age: fc.nat(110),
    conditions: fc.subarray(names.map(name => ({ name }))),
    alerts: fc.array(anyAlert),
  });
  fc.assert(
    fc.property(member, anyAlert, (input, another) => {
      const { score, factors } = riskScore({ ...input, now: NOW });
      assert.equal(
        factors.reduce((sum, { points }) => sum + points, 0),
        score,
      );
      assert.ok(score >= 0 && score <= 100);
      assert.ok(scoreOf({ ...input, alerts: [...input.alerts, another] }) >= score);
    }),
    { seed: 1 },
  );
});
