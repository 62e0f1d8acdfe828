import { dateIn } from '@rafiq/rules/common/calendar';
import { formatDate } from '@rafiq/rules/common/dates';
import { formatMoney, toMajor } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';
import { linesOf, totalsOf } from './queries.js';

const covered = ({ approvedAmount, payoutCurrency }) => ({
  amount: approvedAmount,
  currency: payoutCurrency,
});

/** What `renderPdf` needs for a family's month, or undefined if nothing happened in it. */
export async function statementOf(ctx, family, month) {
  const { t, language, config } = ctx;
  const ids = family.map(({ id }) => id);
  const { claims, transfers } = await linesOf(ctx, ids, month);
  if (!claims.length && !transfers.length) return undefined;

  const nameOf = member => localized(member, 'fullName', language);
  const day = date => formatDate(date, language, 'shortDate');
  // Accountants' brackets for money that came back: a minus sign changes sides in Arabic.
  const money = ({ amount, currency }) => {
    if (amount == null) return '–';
    const text = formatMoney(toMajor(Math.abs(amount), currency), currency, language);
    return amount < 0 ? `(${text})` : text;
  };
  const sum = amounts =>
    totalsOf(amounts).map(money).join('\n') || money({ amount: 0, currency: config.currency });
  const columns = (...labels) =>
    labels.map(([name, width, align]) => ({ label: t(`statement.${name}`), width, align }));
  const principal = family.find(({ relation }) => relation === 'self');

  const claimBlocks = [
    { type: 'heading', text: t('statement.claims') },
    {
      type: 'table',
      columns: columns(
        ['claim', 5],
        ['care', 7],
        ['status', 5],
        ['claimed', 5.5, 'end'],
        ['covered', 5.5, 'end'],
      ),
      rows: claims.map(claim => [
        `${claim.reference}\n${day(claim.serviceDate)}`,
        `${nameOf(family.find(({ id }) => id === claim.memberId))}\n${claim.providerName}`,
        `${t(`claimStatus.${claim.status}`)}\n${t(`statement.type.${claim.type}`)}`,
        money(claim),
        money(covered(claim)),
      ]),
      total: [t('statement.total'), '', '', sum(claims), sum(claims.map(covered))],
    },
    { type: 'paragraph', muted: true, text: t('statement.asOf', { date: day(ctx.today) }) },
  ];
  const transferBlocks = [
    { type: 'heading', text: t('statement.transfers') },
    {
      type: 'table',
      columns: columns(['date', 5], ['claim', 5], ['transfer', 12], ['amount', 6, 'end']),
      rows: transfers.map(transfer => [
        day(dateIn(transfer.at, config.timeZone)),
        transfer.reference,
        transfer.amount < 0 ? t('statement.returned') : transfer.paymentRef,
        money(transfer),
      ]),
      total: [t('statement.total'), '', '', sum(transfers)],
    },
  ];

  return {
    name: `statement-${month}.pdf`,
    title: t('statement.title'),
    subtitle: formatDate(month, language, 'month'),
    blocks: [
      {
        type: 'pairs',
        pairs: [
          [t('statement.holder'), nameOf(principal)],
          [t('statement.memberNo'), principal.memberNo],
        ],
      },
      { type: 'callout', label: t('statement.paidToYou'), value: sum(transfers) },
      claims.length > 0 && claimBlocks,
      transfers.length > 0 && transferBlocks,
    ],
  };
}
