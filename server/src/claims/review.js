import { checklistFor } from '@rafiq/rules/claims/filing';
import { dateIn, DAY } from '@rafiq/rules/common/calendar';
import { REASONS } from '@rafiq/rules/reasons/catalogue';
import { resumedDueDate } from '@rafiq/rules/reasons/deadline';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { sql } from 'kysely';
import { conflict } from '../core/errors.js';
import { attachReceipts } from '../receipts/service.js';
import { changeClaim } from './change.js';
import { findLookAlikes } from './look-alikes.js';

const MAX_FILES_PER_CLAIM = 50;

export const NOT_WAITING = { request: null, askedAt: null, reminders: 0 };

export const replyDeadline = ({ config }, { askedAt }) =>
  new Date(+askedAt + config.claimReplyDays * DAY);

/** Takes a claim into review. The working days spent waiting for the member are added to its due date. */
export function startReview(ctx, claim, changes, step) {
  const { calendar } = ctx.config;
  const resumed = claim.askedAt && {
    ...NOT_WAITING,
    dueDate: resumedDueDate(
      claim.dueDate,
      dateIn(claim.askedAt, calendar.timeZone),
      ctx.today,
      calendar,
    ),
  };
  return changeClaim(ctx, claim, { ...changes, ...resumed, status: 'in_review' }, step);
}

/** Unless staff name the documents, they are those of the reason, or else the basic checklist. */
export function askForDocuments(ctx, claim, { documents, reason }) {
  const implied = reason ? (REASONS[explainReason(reason).code]?.documents ?? []) : checklistFor();
  const request = { documents: documents ?? implied, reason };
  return changeClaim(ctx, claim, { status: 'info_needed', request, askedAt: ctx.now }, request);
}

export async function checkCanReply({ db, record, uploads }) {
  if (record.status !== 'info_needed') throw conflict('attachmentsClosed');
  const { files } = await db
    .selectFrom('receipts')
    .select(sql`count(*)`.as('files'))
    .where('claimId', '=', record.id)
    .executeTakeFirst();
  if (files + uploads.length > MAX_FILES_PER_CLAIM) {
    throw conflict('tooManyFiles', { limit: MAX_FILES_PER_CLAIM });
  }
}

export async function reply(ctx, receipts) {
  const { db, record: claim, body } = ctx;
  await checkCanReply(ctx);
  const hashes = receipts.map(({ fileHash }) => fileHash);
  const others = (await findLookAlikes(db, claim, hashes))
    .filter(({ id }) => id !== claim.id)
    .map(({ reference }) => reference);
  await attachReceipts(db, claim.id, receipts);
  return startReview(
    ctx,
    claim,
    { lookAlikes: [...new Set([...claim.lookAlikes, ...others])] },
    { event: 'replied', files: receipts.length, note: body.note },
  );
}
