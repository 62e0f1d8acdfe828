import { leftToRight } from '../common/input.js';
import { localized } from '../common/translations.js';
import { ALERT_KINDS } from './alerts.js';
import { baseUnit, formatValue, shownIn } from './kinds.js';

// `t` is i18next's, fixed to a language, with the tree of `./texts.js` loaded.

const isolated = (text, t) => (t('twin.direction') === 'rtl' ? leftToRight(text) : text);
const withUnit = (text, unit, t) =>
  unit === '%'
    ? isolated(`${text}%`, t)
    : t('twin.quantity', { number: isolated(text, t), unit: t(`twin.units.${unit}`) });

/** `185/95 mmHg`, from base-unit values. */
export const describeValue = (values, unit, t) => withUnit(formatValue(values, unit), unit, t);

/** `58 to 66 bpm` or `112/70 to 128/82 mmHg`, from a range in base units. */
export const describeRange = ({ low, high, low2, high2 }, unit, t) =>
  t('twin.range', {
    low: isolated(formatValue({ value: low, value2: low2 }, unit), t),
    high: describeValue({ value: high, value2: high2 }, unit, t),
  });

/** A reading's value, with a decimal more where rounding would put it on a threshold. */
function describeSeen(facts, unit, t) {
  const finer = shownIn(facts.value, unit, 2);
  const exact = facts.count && unit === 'mmol/L' && [3, 3.9, 16.7].includes(shownIn(finer, unit));
  return exact ? withUnit(String(finer), unit, t) : describeValue(facts, unit, t);
}

function seenKey(kind, facts) {
  if (facts.late) return 'twin.alert.lateSeen';
  if (facts.sustained) return `twin.alerts.${kind}.seenSustained`;
  return `twin.alerts.${kind}.${facts.fewerSteps ? 'seenWithSteps' : 'seen'}`;
}

function actionKey(kind, severity, facts) {
  if (facts.late) return 'twin.alert.lateAction';
  if (facts.usualForAge) return 'twin.alert.childAction';
  if (severity === 'urgent') return `twin.alerts.${kind}.urgentAction`;
  return `twin.alerts.${kind}.${facts.sustained ? 'sustainedAction' : 'action'}`;
}

function describeUsual({ ageRange, usual }, unit, t) {
  if (ageRange) return t('twin.alert.usualForAge', { range: describeRange(ageRange, unit, t) });
  if (!usual) return t('twin.alert.stillLearning');
  return t('twin.alert.usual', { range: describeRange(usual, unit, t) });
}

/**
 * An alert in words. `message` joins the parts, with the action first when it is urgent.
 *
 * @param {{ kind, severity, facts }} alert
 * @param {Function} t
 * @param {{ glucose?: string, weight?: string }} [units] The member's own, where known.
 * @returns {{ title, seen, usual, action, disclaimer, message }}
 */
export function describeAlert({ kind, severity, facts }, t, units = {}) {
  const { vital } = ALERT_KINDS[kind];
  const unit = units[vital] ?? facts.unit ?? baseUnit(vital);
  const urgent = severity === 'urgent';
  const name = t(`twin.alerts.${kind}.${urgent ? 'urgentTitle' : 'title'}`);
  const other = facts.other && describeValue(facts.other, unit, t);
  const parts = {
    title: facts.late ? t('twin.alert.lateTitle', { title: name }) : name,
    seen: t(seenKey(kind, facts), { value: describeSeen(facts, unit, t), other }),
    usual: describeUsual(facts, unit, t),
    action: t(actionKey(kind, severity, facts)),
    disclaimer: t('twin.alert.disclaimer'),
  };
  const { seen, usual, action, disclaimer } = parts;
  const order = urgent && !facts.late ? [action, seen, usual] : [seen, usual, action];
  return { ...parts, message: [...order, disclaimer].join(' ') };
}

/** The name of one of `riskScore`'s factors. */
export function describeFactor(factor, t, language) {
  if (factor.type === 'condition') return localized(factor, 'name', language);
  if (factor.type === 'age') return t('twin.risk.age', { age: factor.age });
  const title = t(`twin.alerts.${factor.kind}.title`);
  return t(factor.count > 1 ? 'twin.risk.alerts' : 'twin.risk.alert', {
    title,
    times: factor.count,
  });
}
