import { randomUUID } from 'node:crypto';
import { canBePaidTo, coverOfService, hasActiveCover } from '@rafiq/rules/claims/filing';
import { addWorkingDays } from '@rafiq/rules/common/calendar';
import { foldSearch } from '@rafiq/rules/common/input';
import { bankAccountOf } from '../bank/service.js';
import { badField, badFields, conflict } from '../core/errors.js';
import { runHooks } from '../core/hooks.js';
import { nextReference } from '../core/reference.js';
import { coversOf } from '../members/queries.js';
import { attachReceipts } from '../receipts/service.js';
import { announce, OWNER, toColumns } from './change.js';
import { findLookAlikes } from './look-alikes.js';
import { benefitNamed } from './terms.js';

export const dueDateIn = ({ today, config }, days) => addWorkingDays(today, days, config.calendar);

/** Applies the filing rules, and gives the claim with its cover and its benefit's id. */
async function checkFiling(ctx, claim) {
  const { db, today } = ctx;
  const covers = await coversOf(db, [claim.memberId]);
  if (claim.type === 'cash' && !hasActiveCover(covers, today)) throw conflict('noActivePolicy');
  let cover;
  try {
    cover = coverOfService(claim, covers, today);
  } catch (problem) {
    throw badFields({ serviceDate: problem });
  }
  const benefit = claim.benefitId && (await benefitNamed(db, cover, claim.benefitId));
  const checked = { ...claim, coverId: cover.id, benefitId: benefit?.id };
  await runHooks(ctx, 'checkClaim', checked);
  return checked;
}

export async function checkCashClaim(ctx) {
  const claim = await checkFiling(ctx, { ...ctx.body, type: 'cash' });
  if (!canBePaidTo(await bankAccountOf(ctx.db, ctx.actor.id)))
    throw conflict('bankAccountRequired');
  return claim;
}

/** Stores a checked claim. A look-alike is flagged to staff and never refused. */
export async function storeClaim(ctx, fields, receipts = []) {
  const { db, now, config } = ctx;
  const hashes = receipts.map(({ fileHash }) => fileHash);
  const lookAlikes = await findLookAlikes(db, fields, hashes);
  const claim = await db
    .insertInto('claims')
    .values({
      ...toColumns(fields),
      id: fields.id ?? randomUUID(),
      reference: nextReference('C'),
      status: 'submitted',
      providerKey: foldSearch(fields.providerName),
      lookAlikes: lookAlikes.map(({ reference }) => reference),
      dueDate: dueDateIn(ctx, config.claimDecisionDays),
      createdAt: now,
      updatedAt: now,
    })
    .onConflict(found => found.column('externalId').where('externalId', 'is not', null).doNothing())
    .returningAll()
    .returning(OWNER)
    .executeTakeFirst();
  if (!claim) throw badField('externalId', 'externalIdTaken', {}, 409);
  if (receipts.length) await attachReceipts(db, claim.id, receipts);
  await announce(ctx, claim);
  return claim;
}

/**
 * Files a provider's bill: `{ memberId, providerName, serviceDate, amount, currency }`, with the
 * amount in minor units, and optionally `id`, `externalId`, `benefitId` (an id or a name),
 * `preApprovalId` and `preApprovalLines`.
 */
export const createProviderClaim = async (ctx, fields) =>
  storeClaim(ctx, await checkFiling(ctx, { ...fields, type: 'provider' }));
