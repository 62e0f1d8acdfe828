import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import { i18nOptions, LANGUAGES } from '../common/translations.js';
import { ALERT_KINDS } from './alerts.js';
import { describeAlert } from './describe.js';
import { reviewReadings } from './episodes.js';
import { NOW, taken } from './testing/readings.js';
import texts from './texts.js';

const i18n = i18next.createInstance();
i18n.init(i18nOptions([texts]));
const [en, ar] = LANGUAGES.map(language => i18n.getFixedT(language));
const alertOf = (reading, usual) =>
  reviewReadings({ readings: [reading], now: NOW, age: 40, usual }).raised[0];

test('every kind of alert has all its words in both languages', () => {
  const facts = { value: 5, other: { value: 4 }, usual: { low: 1, high: 2 } };
  const urgentKinds = ['bp_high', 'glucose_low', 'spo2_low'];
  const alerts = [
    ...Object.keys(ALERT_KINDS)
      .filter(kind => kind !== 'spo2_low')
      .map(kind => ({ kind, severity: 'warn', facts })),
    ...urgentKinds.map(kind => ({ kind, severity: 'urgent', facts })),
  ];
  for (const alert of alerts) {
    for (const t of [en, ar]) {
      assert.doesNotMatch(Object.values(describeAlert(alert, t)).join(), /twin\.|{{|undefined/);
    }
    assert.match(describeAlert(alert, ar).title, /^[^a-z]+$/);
  }
});

test('a very low glucose leads with sugar, in the member’s unit, against their usual range', () => {
  const alert = alertOf(taken('glucose', 50, 0, { unit: 'mg/dL' }), {
    glucose: { low: 5, high: 8 },
  });
  assert.match(
    describeAlert(alert, en).message,
    /^Take fast sugar now.* was 50 mg\/dL\. Your usual range is 90 to 144 mg\/dL\. This is not a diagnosis\.$/,
  );
  assert.match(describeAlert(alert, en, { glucose: 'mmol/L' }).seen, /2\.8 mmol\/L/);
});

test('rounding never puts the value that was seen on the safe side of its threshold', () => {
  assert.match(describeAlert(alertOf(taken('glucose', 2.96)), en).seen, /2\.96 mmol/);
  assert.match(describeAlert(alertOf(taken('spo2', 89.6)), en).seen, /89\.6%/);
});

test('a pressure keeps its order in Arabic, and no range is claimed before one is learned', () => {
  const alert = alertOf(taken('bp', [185, 95]));
  assert.match(describeAlert(alert, ar).seen, /\u2066185\/95\u2069/);
  assert.match(describeAlert(alert, en).usual, /still learning/);
});
