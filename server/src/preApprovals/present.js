import { toMajor } from '@rafiq/rules/common/money';
import { coverStatus } from '@rafiq/rules/members/cover';
import { leftOf } from '@rafiq/rules/preApprovals/lines';
import { expectedShares } from '@rafiq/rules/preApprovals/share';
import { daysLeft, isActive, isOverdue, stageOf, statusOn } from '@rafiq/rules/preApprovals/state';
import { describeDocument } from '@rafiq/rules/reasons/documents';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { benefitsOf } from '../benefits/queries.js';
import { anyOf } from '../core/db/sql.js';
import { timelinesOf } from '../core/timeline.js';

/** What a list for staff shows, and what every fuller answer starts from. */
export function summaryOf({ now, today }, row) {
  const { id, reference, memberId, providerName, providerNameAr, dueAt, waitingSince } = row;
  const { validFrom, validTo, cancelledOn, decidedAt, createdAt, updatedAt } = row;
  return {
    id,
    reference,
    memberId,
    providerName,
    providerNameAr,
    status: statusOn(row, today),
    stage: stageOf(row, now, today),
    services: row.lines.map(({ service }) => service),
    dueAt,
    overdue: isOverdue(row, now),
    waitingSince,
    validFrom,
    validTo,
    daysLeft: validTo && !cancelledOn ? daysLeft(row, today) : null,
    cancelledOn,
    decidedAt,
    createdAt,
    updatedAt,
  };
}

const termsOf = ({ id, name, nameAr, copayPct, remaining, currency }) => ({
  id,
  name,
  nameAr,
  copayPct,
  remaining: toMajor(remaining, currency),
  currency,
});

function presentLine(line, { benefit, share, overLimit }) {
  const amount = minor => (benefit && minor != null ? toMajor(minor, benefit.currency) : null);
  return {
    ...line,
    leftQty: leftOf(line),
    explanation: explainReason(line.reason),
    benefit: benefit ? termsOf(benefit) : null,
    unitPrice: amount(line.unitPrice),
    expectedShare: amount(share),
    overLimit: amount(overLimit),
  };
}

/** The member's part of all that is still to come, if every such service has a price. */
function totalOf(lines, shares) {
  const coming = shares.filter((_, at) => lines[at].approvedQty === null || leftOf(lines[at]));
  const currency = coming[0]?.benefit?.currency;
  const isPriced = ({ cost, benefit }) => cost !== undefined && benefit.currency === currency;
  if (!coming.length || !coming.every(isPriced)) return null;
  const sum = part =>
    toMajor(
      coming.reduce((total, line) => total + line[part], 0),
      currency,
    );
  return { currency, cost: sum('cost'), share: sum('share'), overLimit: sum('overLimit') };
}

async function coversWithBenefits({ db }, rows) {
  const ids = rows.map(({ coverId }) => coverId);
  const covers = await db.selectFrom('covers').selectAll().where(anyOf('id', ids)).execute();
  const withBenefits = async cover => [
    cover.id,
    { ...cover, benefits: await benefitsOf(db, cover) },
  ];
  return new Map(await Promise.all(covers.map(withBenefits)));
}

const linkedClaims = ({ db }, ids) =>
  db
    .selectFrom('preApprovalClaims as link')
    .innerJoin('claims', 'claims.id', 'link.claimId')
    .select(['link.preApprovalId', 'link.drawn', 'id', 'reference', 'status', 'serviceDate'])
    .where(anyOf('link.preApprovalId', ids))
    .orderBy('serviceDate')
    .execute();

/** Whole pre-approvals, so that a list which the phone has kept opens each of them offline. */
export async function presentAll(ctx, rows) {
  if (!rows.length) return [];
  const ids = rows.map(({ id }) => id);
  const [covers, timelines, claims] = await Promise.all([
    coversWithBenefits(ctx, rows),
    timelinesOf(ctx.db, ids),
    linkedClaims(ctx, ids),
  ]);
  return rows.map(row => {
    const summary = summaryOf(ctx, row);
    const cover = covers.get(row.coverId);
    const shares = expectedShares(row.lines, cover.benefits);
    const active = isActive(summary.stage);
    return {
      ...summary,
      policyNo: cover.policyNo,
      coverStatus: coverStatus(cover, ctx.today),
      lines: row.lines.map((line, at) =>
        presentLine(line, active ? shares[at] : { benefit: shares[at].benefit }),
      ),
      expected: active ? totalOf(row.lines, shares) : null,
      infoRequest: row.infoRequest && {
        ...row.infoRequest,
        documents: row.infoRequest.documents.map(describeDocument),
      },
      cancellation: explainReason(row.cancelReason),
      claims: claims.filter(({ preApprovalId }) => preApprovalId === row.id),
      timeline: timelines.get(row.id),
    };
  });
}

/** One pre-approval. A write's own step is stored last, so its answer leaves the timeline out. */
export async function presentOne(ctx, row) {
  const [{ timeline, ...shown }] = await presentAll(ctx, [row]);
  return ctx.timeline ? shown : { ...shown, timeline };
}
