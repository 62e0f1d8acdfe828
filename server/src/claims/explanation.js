import { describeRate, explainPayout } from '@rafiq/rules/claims/explanation';
import { dateIn } from '@rafiq/rules/common/calendar';
import { formatDate } from '@rafiq/rules/common/dates';
import { leftToRight } from '@rafiq/rules/common/input';
import { formatMoney } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';
import { conflict } from '../core/errors.js';
import { renderPdf } from '../core/pdf/index.js';

const TONES = { payable: 'success', copay: 'primary', ineligible: 'danger', overLimit: 'muted' };

/** The explanation of benefits of a claim, as `detailOf` gives it, in the request's language. */
export function explanationPdf(ctx, claim) {
  if (!claim.breakdown) throw conflict('claimUndecided');
  const { t, language, config } = ctx;
  const { breakdown, payoutCurrency, regulator } = claim;
  const money = (amount, currency = payoutCurrency) => formatMoney(amount, currency, language);
  const date = value => formatDate(value, language);
  const pairs = fields => ({
    type: 'pairs',
    pairs: Object.entries(fields).map(([name, value]) => [t(`claimField.${name}`), value]),
  });
  const rows = explainPayout(claim, t, language);

  return renderPdf(ctx, {
    name: `${claim.reference}.pdf`,
    title: t('payout.title'),
    subtitle: `${leftToRight(claim.reference)} · ${t(`claimStatus.${claim.status}`)}`,
    blocks: [
      {
        type: 'callout',
        label: rows.at(-1).label,
        value: money(breakdown.payable),
        text: `${t('payout.memberShare')}: ${money(claim.memberShare)}`,
        tone: breakdown.payable ? 'success' : 'danger',
      },
      pairs({
        patient: localized(claim.patient, 'fullName', language),
        provider: claim.providerName,
        serviceDate: date(claim.serviceDate),
        benefit: claim.benefit && localized(claim.benefit, 'name', language),
        billed: money(claim.amount, claim.currency),
        rate: describeRate(claim),
        decided: date(claim.decidedOn),
      }),
      { type: 'heading', text: `${t('payout.claimed')}: ${money(breakdown.claimed)}` },
      {
        type: 'bar',
        parts: rows.map(({ part, label, amount }) => ({
          label,
          value: amount,
          text: money(amount),
          tone: TONES[part],
        })),
      },
      rows
        .filter(({ why }) => why)
        .map(({ label, why, action }) => [
          { type: 'heading', text: label },
          { type: 'paragraph', text: `${why}\n${action}` },
        ]),
      claim.payments
        .filter(({ status }) => status === 'paid')
        .map(payment => [
          { type: 'heading', text: `${t('claimStatus.paid')}: ${money(payment.amount)}` },
          pairs({
            paidOn: date(dateIn(payment.paidAt, config.timeZone)),
            paymentRef: leftToRight(payment.paymentRef ?? payment.reference),
            account: payment.maskedIban && leftToRight(payment.maskedIban),
          }),
        ]),
      claim.appealBy && {
        type: 'callout',
        text: t('payout.appealBy', { date: date(claim.appealBy) }),
      },
      regulator && {
        type: 'callout',
        label: t('payout.regulator', { name: localized(regulator, 'name', language) }),
        text: leftToRight(`${regulator.phone} · ${regulator.url}`),
      },
    ],
  });
}
