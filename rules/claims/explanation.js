import { leftToRight } from '../common/input.js';
import { localized } from '../common/translations.js';
import { explainReason } from '../reasons/explain.js';
import { PARTS } from './payout.js';

export const describeRate = ({ rate, currency, payoutCurrency }) =>
  rate && leftToRight(`1 ${currency} = ${rate} ${payoutCurrency}`);

/**
 * The parts of a breakdown as rows, each with why it is there and what to do about it. The screen
 * and the PDF both show these. A part of nothing is left out, unless it is the payable one.
 */
export function explainPayout({ type, breakdown, ineligibleReason, copayPct }, t, language) {
  const inWords = cause =>
    cause && {
      why: localized(cause, 'text', language),
      action: localized(cause, 'action', language),
    };
  const causes = {
    ineligible: inWords(ineligibleReason),
    copay: { why: t('payout.copayWhy', { percent: copayPct }), action: t('payout.copayAction') },
    overLimit: inWords(explainReason('limit_used_up')),
  };
  return PARTS.filter(part => breakdown[part] || part === 'payable').map(part => ({
    part,
    label: t(part === 'payable' ? `payout.payable.${type}` : `payout.${part}`),
    amount: breakdown[part],
    ...causes[part],
  }));
}
