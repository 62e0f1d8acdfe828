import { formatDate } from '@rafiq/rules/common/dates';
import { leftToRight } from '@rafiq/rules/common/input';
import { formatMoney } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';
import { conflict } from '../core/errors.js';
import { renderPdf } from '../core/pdf/index.js';
import { memberNamed } from '../members/queries.js';
import { presentOne } from './present.js';

/** The letter of `ctx.record`, which exists only while the approval stands. */
export async function letterOf(ctx) {
  const { language } = ctx;
  const approval = await presentOne(ctx, ctx.record);
  const { reference, status, stage, lines, expected } = approval;
  if (status !== 'approved') throw conflict('noLetter');
  const member = await memberNamed(ctx.db, approval.memberId);
  const t = (key, params) => ctx.t(`preApprovalLetter.${key}`, params);
  const own = (record, name) => localized(record, name, language);
  const date = value => formatDate(value, language);
  const count = label => ({ label: t(label), width: 2, align: 'end' });
  const cut = lines.filter(line => line.explanation);

  return renderPdf(ctx, {
    name: `${reference}.pdf`,
    title: t('title'),
    subtitle: leftToRight(reference),
    blocks: [
      {
        type: 'callout',
        tone: stage === 'used' ? 'muted' : 'success',
        value: t(`stage.${stage}`),
        text: t('validity', { from: date(approval.validFrom), to: date(approval.validTo) }),
      },
      {
        type: 'pairs',
        pairs: [
          [t('patient'), own(member, 'fullName')],
          [t('memberNo'), leftToRight(member.memberNo)],
          [t('policyNo'), leftToRight(approval.policyNo)],
          [t('provider'), own(approval, 'providerName')],
          [t('issued'), date(ctx.today)],
          [t('share'), expected && formatMoney(expected.share, expected.currency, language)],
        ],
      },
      {
        type: 'table',
        columns: [
          { label: t('service'), width: 6 },
          ...['requested', 'approved', 'used', 'copay'].map(count),
        ],
        rows: lines.map(line => [
          own(line, 'service'),
          ...[line.requestedQty, line.approvedQty, line.usedQty].map(String),
          line.benefit && line.approvedQty ? leftToRight(`${line.benefit.copayPct}%`) : '–',
        ]),
      },
      cut.length > 0 && { type: 'heading', text: t('notApproved') },
      cut.map(({ explanation, ...line }) => ({
        type: 'paragraph',
        text: `${own(line, 'service')}: ${own(explanation, 'text')} ${own(explanation, 'action')}`,
      })),
      { type: 'qr', value: reference, caption: leftToRight(reference) },
      { type: 'paragraph', muted: true, text: t('terms') },
    ],
  });
}
