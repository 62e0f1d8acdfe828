import { lineNamed } from '@rafiq/rules/preApprovals/lines';
import { decisionSchema } from '@rafiq/rules/preApprovals/schemas';
import { json } from '../../core/db/sql.js';
import { badField } from '../../core/errors.js';
import { settleClaim } from '../../imports/settle.js';
import { decidePreApproval } from '../../preApprovals/service.js';
import { checked, cut, hasCode, minorOf, wordsOf } from './elements.js';
import { requestOf } from './references.js';

const MAX_REASON = 500;

const ofCategory = (adjudication, ...codes) =>
  adjudication.filter(({ category }) => hasCode(category, ...codes));
const reasonIn = adjudication =>
  cut(wordsOf(adjudication.find(({ reason }) => reason)?.reason), MAX_REASON);

/** A category's amount: the total's, else the whole claim's, else the sum of its lines'. */
function amountOf({ total, adjudication, item, addItem }, code, currency) {
  const lines = [...item, ...addItem].flatMap(line => line.adjudication);
  const found = [total, adjudication, lines]
    .map(list => ofCategory(list, code).filter(({ amount }) => amount))
    .find(list => list.length);
  return found?.reduce((sum, { amount }) => sum + minorOf(amount, currency, `total.${code}`), 0);
}

function decideClaim(ctx, resource, { record: claim }, notes) {
  if (resource.outcome !== 'complete') return settleClaim(ctx, claim, { status: 'in_review' });
  const { currency } = claim;
  const payable = amountOf(resource, 'benefit', currency);
  if (payable === undefined) throw badField('total', 'fhirNoBenefit');
  const eligible = amountOf(resource, 'eligible', currency);
  const lines = [resource, ...resource.item, ...resource.addItem];
  const reason = reasonIn(lines.flatMap(({ adjudication }) => adjudication));
  if (!payable && !eligible) {
    const why = reason ?? cut(resource.disposition, MAX_REASON);
    return settleClaim(ctx, claim, { status: 'rejected', reason: why });
  }
  const { payment } = resource;
  const paid = payment && minorOf(payment.amount, currency, 'payment.amount') === payable;
  if (payment && !paid) notes.push('paymentDiffers');
  return settleClaim(ctx, claim, {
    status: paid ? 'paid' : 'approved',
    benefitId: claim.benefitId ?? ctx.query.benefit,
    paymentRef: cut(payment?.identifier?.value, 80),
    eligible,
    payable,
    reason,
  });
}

/** How much of an item is granted: its approved quantity, or all or none by whether it is paid for. */
function grantedOf({ adjudication }, requested, path) {
  const [quantity] = ofCategory(adjudication, 'approved-quantity');
  if (quantity?.value !== undefined) return quantity.value;
  const amounts = ofCategory(adjudication, 'benefit', 'eligible').filter(({ amount }) => amount);
  if (!amounts.length) throw badField(path, 'fhirNoBenefit');
  return amounts.some(({ amount }) => amount.value > 0) ? requested : 0;
}

function decideAuthorisation(ctx, resource, { record, services }) {
  if (resource.outcome !== 'complete') return record;
  if (resource.addItem.length) throw badField('addItem', 'fhirAddedItems');
  if (!resource.item.length) throw badField('item', 'required');
  const lines = [];
  resource.item.forEach((item, index) => {
    const { itemSequence, adjudication } = item;
    const inOrder = record.lines[itemSequence - 1];
    const { service, qty = inOrder?.requestedQty } =
      (services ? services[itemSequence] : inOrder) ?? {};
    if (!service) throw badField(`item.${index}.itemSequence`, 'fhirItemUnknown');
    const line = lineNamed(lines, service) ?? lines[lines.push({ service, approvedQty: 0 }) - 1];
    line.approvedQty += grantedOf(item, qty, `item.${index}.adjudication`);
    line.reason ??= reasonIn(adjudication);
  });
  for (const line of lines) {
    if (!line.approvedQty) line.reason ??= cut(resource.disposition, MAX_REASON);
  }
  const { start: validFrom, end: validTo } = resource.preAuthPeriod ?? {};
  return decidePreApproval(ctx, record, checked(decisionSchema, { lines, validFrom, validTo }));
}

/** Applies a ClaimResponse to the record that it answers. The same answer is applied only once. */
export async function importResponse(ctx, source, member) {
  const { resource } = source;
  const { use, outcome, item, addItem, adjudication, total, payment, preAuthPeriod } = resource;
  if (outcome === 'error') throw badField('outcome', 'fhirProcessingError');
  const request = await requestOf(ctx, source, member);
  const { record: before } = request;
  const content = [before.id, outcome, item, addItem, adjudication, total, payment, preAuthPeriod];
  const digest = ctx.crypto.hash('fhir', json(content));
  const isNew = await ctx.db
    .insertInto('fhirResources')
    .values({
      key: `response ${digest}`,
      digest,
      use,
      memberId: member.id,
      recordId: before.id,
      preAuthRef: use === 'claim' ? null : resource.preAuthRef,
    })
    .onConflict(existing => existing.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!isNew) return { action: 'none', record: before };
  const notes = [];
  const decide = use === 'claim' ? decideClaim : decideAuthorisation;
  const record = await decide(ctx, resource, request, notes);
  return { action: record === before ? 'none' : 'update', record, notes };
}
