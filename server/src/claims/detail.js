import { nextStatuses } from '@rafiq/rules/claims/moves';
import { isShort } from '@rafiq/rules/claims/payout';
import { appealDeadline, nextSteps } from '@rafiq/rules/claims/progress';
import { dateIn } from '@rafiq/rules/common/calendar';
import { describeDocument } from '@rafiq/rules/reasons/documents';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { benefitsOf, presentBenefit } from '../benefits/queries.js';
import { anyOf } from '../core/db/sql.js';
import { runHooks } from '../core/hooks.js';
import { timelinesOf } from '../core/timeline.js';
import { PDF } from '../receipts/inspect.js';
import { receiptsOf } from '../receipts/service.js';
import { paymentsOf, presentPayment } from './ledger.js';
import { presentClaim } from './present.js';
import { replyDeadline } from './review.js';

const relatedOf = (db, ids) =>
  db
    .selectFrom('claims as c')
    .innerJoin('members as m', 'm.id', 'c.memberId')
    .leftJoin('bankAccounts as k', 'k.userId', 'm.userId')
    .leftJoin('benefits as b', 'b.id', 'c.benefitId')
    .leftJoin('appeals as a', 'a.claimId', 'c.id')
    .select([
      'c.id as claimId',
      'm.fullName',
      'm.fullNameAr',
      'm.memberNo',
      'k.status as bankStatus',
    ])
    .select(['b.name', 'b.nameAr', 'a.text', 'a.reason', 'a.createdAt', 'a.decidedAt'])
    .where(anyOf('c.id', ids))
    .execute();

function presentReceipt({ id, claimId, type, createdAt }, root) {
  const url = `${root}/${claimId}/attachments/${id}`;
  return { id, type, url, thumbnailUrl: type === PDF ? null : `${url}?thumbnail=true`, createdAt };
}

/** What a member who disagrees can still do: appeal, and after that go to the regulator. */
function recourseOf({ config, today }, claim) {
  const lastDay = appealDeadline(claim, config.claimAppealDays);
  if (lastDay && today <= lastDay) return { appealBy: lastDay };
  if (!claim.breakdown || !isShort(claim.breakdown) || claim.appealStatus === 'open') return {};
  const { regulatorName, regulatorNameAr, regulatorPhone, regulatorUrl } = config;
  return {
    regulator: {
      name: regulatorName,
      nameAr: regulatorNameAr,
      phone: regulatorPhone,
      url: regulatorUrl,
    },
  };
}

function presentDetail(ctx, claim, { related, timeline, receipts, payments }) {
  const { fullName, fullNameAr, memberNo, name, nameAr, text, createdAt, decidedAt } = related;
  return {
    ...presentClaim(ctx, claim),
    ...recourseOf(ctx, claim),
    patient: { fullName, fullNameAr, memberNo },
    benefit: name && { name, nameAr },
    reason: explainReason(claim.reason),
    ineligibleReason: explainReason(claim.ineligibleReason),
    next: nextSteps(claim, related.bankStatus),
    request: claim.request && {
      documents: claim.request.documents.map(describeDocument),
      reason: explainReason(claim.request.reason),
      closesOn: dateIn(replyDeadline(ctx, claim), ctx.config.timeZone),
    },
    appeal: text && {
      status: claim.appealStatus,
      text,
      reason: explainReason(related.reason),
      createdAt,
      decidedAt,
    },
    timeline,
    attachments: receipts.map(({ url }) => url),
    receipts,
    payments: payments.map(payment => presentPayment(ctx, payment)),
  };
}

/** Claims with all that their member may see, in four queries however many they are. */
export async function detailsOf(ctx, claims) {
  const { db, actor } = ctx;
  const ids = claims.map(({ id }) => id);
  const root = actor.kind === 'staff' ? '/staff/claims' : '/claims';
  const [related, timelines, receipts, payments] = await Promise.all(
    [relatedOf, timelinesOf, receiptsOf, paymentsOf].map(load => load(db, ids)),
  );
  return Promise.all(
    claims.map(async claim => {
      const own = rows => rows.filter(({ claimId }) => claimId === claim.id);
      const detail = presentDetail(ctx, claim, {
        related: own(related)[0],
        timeline: timelines.get(claim.id),
        receipts: own(receipts).map(receipt => presentReceipt(receipt, root)),
        payments: own(payments),
      });
      return Object.assign(detail, ...(await runHooks(ctx, 'claimDetail', claim)));
    }),
  );
}

export const detailOf = async (ctx, claim) => (await detailsOf(ctx, [claim]))[0];

/** The member's view, and what only staff see: flags, notes and the benefit as it stands. */
export async function staffDetailOf(ctx, claim) {
  const { db } = ctx;
  const [detail, notes, assignee, cover] = await Promise.all([
    detailOf(ctx, claim),
    db
      .selectFrom('claimNotes')
      .select(['createdAt', 'author', 'text'])
      .where('claimId', '=', claim.id)
      .orderBy('seq')
      .execute(),
    db
      .selectFrom('staffTokens')
      .select('name')
      .where('id', '=', claim.assigneeId)
      .executeTakeFirst(),
    db.selectFrom('covers').selectAll().where('id', '=', claim.coverId).executeTakeFirst(),
  ]);
  const benefit = (await benefitsOf(db, cover)).find(({ id }) => id === claim.benefitId);
  return {
    ...detail,
    reason: claim.reason,
    ineligibleReason: claim.ineligibleReason,
    receipts: detail.receipts.map(({ id, type, createdAt }) => ({ id, type, createdAt })),
    benefit: benefit ? presentBenefit(benefit) : null,
    externalId: claim.externalId,
    assignee: assignee?.name ?? null,
    lookAlikes: claim.lookAlikes,
    lacksPreApproval: Boolean(benefit?.needsPreApproval && !claim.preApprovalId),
    nextStatuses: nextStatuses(claim),
    notes,
  };
}
