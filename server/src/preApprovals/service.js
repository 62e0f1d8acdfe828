import { randomUUID } from 'node:crypto';
import { findBenefits } from '@rafiq/rules/benefits/lookup';
import { addDays, MINUTE } from '@rafiq/rules/common/calendar';
import { toMinor } from '@rafiq/rules/common/money';
import { Problem } from '@rafiq/rules/common/problem';
import { coverOn } from '@rafiq/rules/members/cover';
import { decideLines, isCut, lineNamed } from '@rafiq/rules/preApprovals/lines';
import { isOverdue, statusOn } from '@rafiq/rules/preApprovals/state';
import { benefitsOf } from '../benefits/queries.js';
import { json } from '../core/db/sql.js';
import { badField, badFields, conflict } from '../core/errors.js';
import { nextReference } from '../core/reference.js';
import { coversOf } from '../members/queries.js';
import { announce, change, NOT_WAITING, notifyAbout, OWNER } from './records.js';

const answerDue = ({ now, config }) => new Date(+now + config.preApprovalAnswerMinutes * MINUTE);

function requireStatus(ctx, preApproval, ...allowed) {
  const status = statusOn(preApproval, ctx.today);
  if (!allowed.includes(status)) throw conflict(`preApprovalIs.${status}`);
}

async function coverInForce({ db }, memberId, date, field) {
  const cover = coverOn(await coversOf(db, [memberId]), date);
  if (!cover || cover.suspended) throw badField(field, 'preApprovalNoCover', { date }, 409);
  return cover;
}

/** A line's benefit and price. Unnamed, its benefit is the only one that its words can mean. */
function pricingOf(benefits, { service, benefitId, unitPrice }, index) {
  const matches = benefitId
    ? benefits.filter(({ id }) => id === benefitId)
    : findBenefits(benefits, service);
  const benefit = matches.length === 1 ? matches[0] : undefined;
  if (!benefit && (benefitId || unitPrice !== undefined)) {
    throw badField(`lines.${index}.benefitId`, 'preApprovalBenefit');
  }
  try {
    const price = unitPrice === undefined ? null : toMinor(unitPrice, benefit.currency);
    if (price > Number.MAX_SAFE_INTEGER / 10_000) throw new Problem('amountTooLarge');
    return { benefitId: benefit?.id ?? null, unitPrice: price };
  } catch (problem) {
    throw badFields({ [`lines.${index}.unitPrice`]: problem });
  }
}

/** Records a provider's request and starts its answer deadline. */
export async function createPreApproval(ctx, request) {
  const { id = randomUUID(), member, providerName, providerNameAr } = request;
  const cover = await coverInForce(ctx, member.id, ctx.today, 'memberId');
  const benefits = await benefitsOf(ctx.db, cover);
  const lines = request.lines.map((line, index) => ({
    service: line.service,
    serviceAr: line.serviceAr ?? null,
    requestedQty: line.requestedQty,
    approvedQty: null,
    usedQty: 0,
    reason: null,
    ...pricingOf(benefits, line, index),
  }));
  const preApproval = await ctx.db
    .insertInto('preApprovals')
    .values({
      id,
      reference: nextReference('PA'),
      memberId: member.id,
      coverId: cover.id,
      providerName,
      providerNameAr,
      status: 'pending',
      lines: json(lines),
      dueAt: answerDue(ctx),
      createdAt: ctx.now,
      updatedAt: ctx.now,
    })
    .returningAll()
    .returning(OWNER)
    .executeTakeFirstOrThrow();
  announce(ctx, preApproval, 'received');
  notifyAbout(ctx, preApproval, 'received');
  return preApproval;
}

/** The last valid day, which never passes the policy's end. */
function lastDayOf({ today, config }, cover, wanted) {
  const validTo = wanted < cover.endDate ? wanted : cover.endDate;
  // One that is about to end when it is granted needs no second message to say so.
  return { validTo, reminded: validTo <= addDays(today, config.preApprovalReminderDays) };
}

async function grant(ctx, preApproval, lines, decision) {
  const { validFrom = ctx.today } = decision;
  const { validTo = addDays(validFrom, ctx.config.preApprovalValidDays - 1) } = decision;
  const cover = await coverInForce(ctx, preApproval.memberId, validFrom, 'validFrom');
  const benefits = await benefitsOf(ctx.db, cover);
  const repriced = line => {
    const given = lineNamed(decision.lines, line.service);
    if (!given.benefitId && given.unitPrice === undefined) return line;
    const asked = { ...given, benefitId: given.benefitId ?? line.benefitId };
    const { benefitId, unitPrice } = pricingOf(benefits, asked, decision.lines.indexOf(given));
    return { ...line, benefitId, unitPrice: unitPrice ?? line.unitPrice };
  };
  return {
    status: 'approved',
    coverId: cover.id,
    lines: lines.map(repriced),
    validFrom,
    ...lastDayOf(ctx, cover, validTo),
  };
}

/** How long the first answer took, without the time spent waiting for others. */
function timingOf({ now }, preApproval) {
  const { decidedAt, waitingSince, createdAt, waitedSeconds } = preApproval;
  if (decidedAt) return {};
  return {
    decisionSeconds: Math.round(((waitingSince ?? now) - createdAt) / 1000) - waitedSeconds,
    decidedInTime: !isOverdue(preApproval, now),
  };
}

/** Decides every service. The request is approved if anything at all is granted. */
export async function decidePreApproval(ctx, preApproval, decision) {
  const { lines, problems } = decideLines(preApproval.lines, decision.lines);
  if (problems) throw badFields(problems);
  if (decision.validTo < (decision.validFrom ?? ctx.today))
    throw badField('validTo', 'validityOrder');
  requireStatus(ctx, preApproval, 'pending');
  const outcome = lines.some(line => line.approvedQty)
    ? await grant(ctx, preApproval, lines, decision)
    : { status: 'rejected', lines };
  const isPartial = outcome.status === 'approved' && lines.some(isCut);
  return change(
    ctx,
    preApproval,
    { ...outcome, ...timingOf(ctx, preApproval), ...NOT_WAITING, decidedAt: ctx.now },
    { event: isPartial ? 'partly' : outcome.status, validTo: outcome.validTo },
  );
}

/** Stops the clock until the provider or the member answers. */
export function askForInformation(ctx, preApproval, infoRequest) {
  requireStatus(ctx, preApproval, 'pending');
  return change(
    ctx,
    preApproval,
    { infoRequest: json(infoRequest), waitingSince: preApproval.waitingSince ?? ctx.now },
    {
      event: infoRequest.from === 'member' ? 'askedMember' : 'askedProvider',
      text: infoRequest.question,
      textAr: infoRequest.questionAr,
    },
  );
}

/** Starts the clock again with the time that it had left. */
export function receiveInformation(ctx, preApproval, { text }) {
  const { waitingSince, dueAt, waitedSeconds, infoRequest } = preApproval;
  const isAsked = ctx.actor.kind !== 'member' || infoRequest?.from === 'member';
  if (!waitingSince || !isAsked) throw conflict('nothingAsked');
  const waited = ctx.now - waitingSince;
  return change(
    ctx,
    preApproval,
    {
      ...NOT_WAITING,
      dueAt: new Date(+dueAt + waited),
      waitedSeconds: waitedSeconds + Math.floor(waited / 1000),
    },
    { event: 'answered', text, quiet: true },
  );
}

/** Gives an approval more time, even after it ran out. */
export async function extendPreApproval(ctx, preApproval, { validTo }) {
  if (preApproval.cancelledOn) throw conflict('preApprovalIs.cancelled');
  requireStatus(ctx, preApproval, 'approved', 'expired');
  if (validTo <= preApproval.validTo) {
    throw badField('validTo', 'validityNotLater', { date: preApproval.validTo });
  }
  const cover = await coverInForce(ctx, preApproval.memberId, preApproval.validFrom, 'validTo');
  if (cover.endDate <= preApproval.validTo)
    throw badField('validTo', 'validityAtPolicyEnd', {}, 409);
  const validity = lastDayOf(ctx, cover, validTo);
  if (validity.validTo < ctx.today) throw badField('validTo', 'validityPast');
  const step = { event: 'extended', validTo: validity.validTo };
  return change(ctx, preApproval, { status: 'approved', ...validity }, step);
}

export function cancelPreApproval(ctx, preApproval, { reason }) {
  requireStatus(ctx, preApproval, 'pending', 'approved');
  return change(
    ctx,
    preApproval,
    { status: 'expired', cancelledOn: ctx.today, cancelReason: reason, ...NOT_WAITING },
    { event: 'cancelled' },
  );
}

/** Sends a request of which nothing was ever granted back for a new decision. */
export function reopenPreApproval(ctx, preApproval) {
  if (preApproval.status === 'pending' || preApproval.validFrom) throw conflict('cannotReopen');
  return change(
    ctx,
    preApproval,
    {
      status: 'pending',
      lines: preApproval.lines.map(line => ({ ...line, approvedQty: null, reason: null })),
      dueAt: answerDue(ctx),
      escalated: false,
      cancelledOn: null,
      cancelReason: null,
    },
    { event: 'reopened' },
  );
}
