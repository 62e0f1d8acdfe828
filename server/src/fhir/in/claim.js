import { findBenefits } from '@rafiq/rules/benefits/lookup';
import { foldSearch } from '@rafiq/rules/common/input';
import { exponentOf, toMajor } from '@rafiq/rules/common/money';
import { coverOn } from '@rafiq/rules/members/cover';
import { lineNamed } from '@rafiq/rules/preApprovals/lines';
import { preApprovalSchema } from '@rafiq/rules/preApprovals/schemas';
import { benefitsOf } from '../../benefits/queries.js';
import { createProviderClaim } from '../../claims/filing.js';
import { anyOf, json } from '../../core/db/sql.js';
import { badField } from '../../core/errors.js';
import { coversOf } from '../../members/queries.js';
import { createPreApproval } from '../../preApprovals/service.js';
import { checked, cut, hasCode, keyOf, minorOf, wordsOf } from './elements.js';
import { providerOf } from './references.js';

/** The claim types that stand for one kind of benefit. */
const TYPE_WORDS = { oral: 'dental', pharmacy: 'pharmacy', vision: 'glasses' };

const serviceOf = item => cut(wordsOf(item.productOrService) ?? '', 200);

async function benefitsOn({ db }, member, date) {
  const cover = coverOn(await coversOf(db, [member.id]), date);
  return cover ? benefitsOf(db, cover) : [];
}

/** The one benefit that an item's category or the claim's type can mean. */
function benefitOf(benefits, { type }, { category } = {}) {
  const words =
    wordsOf(category) ?? Object.entries(TYPE_WORDS).find(([code]) => hasCode(type, code))?.[1];
  const named = benefits.filter(({ name }) => foldSearch(name) === foldSearch(words));
  const found = named.length || !words ? named : findBenefits(benefits, words);
  return found.length === 1 ? found[0] : undefined;
}

/** Each service once, with its items' quantities added up. */
function servicesOf({ item }) {
  const lines = [];
  for (const each of item) {
    const qty = each.quantity?.value ?? 1;
    const earlier = lineNamed(lines, serviceOf(each));
    if (earlier) earlier.qty += qty;
    else lines.push({ service: serviceOf(each), qty, item: each });
  }
  return lines;
}

function netOf({ net, unitPrice, quantity, factor = 1 }, currency, path) {
  if (net) return minorOf(net, currency, `${path}.net`);
  if (!unitPrice) throw badField(`${path}.net`, 'required');
  const value = (unitPrice.value * (quantity?.value ?? 1) * factor).toFixed(exponentOf(currency));
  return minorOf({ ...unitPrice, value: Number(value) }, currency, `${path}.unitPrice`);
}

function billOf({ total, item, billablePeriod }) {
  const currency = [total, ...item.flatMap(({ net, unitPrice }) => [net, unitPrice])].find(
    money => money?.currency,
  )?.currency;
  if (!currency) throw badField('total.currency', 'required');
  const sumOfItems = () =>
    item.reduce((sum, each, index) => sum + netOf(each, currency, `item.${index}`), 0);
  const amount = minorOf(total ?? { value: toMajor(sumOfItems(), currency) }, currency, 'total');
  if (!amount) throw badField('total', 'amountZero');
  const [serviceDate = billablePeriod?.start] = item
    .map(({ servicedDate, servicedPeriod }) => servicedDate ?? servicedPeriod?.start)
    .filter(Boolean)
    .sort();
  if (!serviceDate) throw badField('item.0.servicedDate', 'required');
  return { amount, currency, serviceDate };
}

/** The member's pre-approval that the claim cites, by our reference or a response's preAuthRef. */
async function linkOf({ db }, resource, member, notes) {
  const cited = resource.insurance?.flatMap(({ preAuthRef = [] }) => preAuthRef) ?? [];
  if (!cited.length) return {};
  const answered = db
    .selectFrom('fhirResources')
    .select('recordId')
    .where('memberId', '=', member.id)
    .where(anyOf('preAuthRef', cited));
  const preApproval = await db
    .selectFrom('preApprovals')
    .select(['id', 'lines'])
    .where('memberId', '=', member.id)
    .where(eb => eb.or([anyOf('reference', cited), eb('id', 'in', answered)]))
    .executeTakeFirst();
  if (!preApproval) {
    notes.push('preAuthUnknown');
    return {};
  }
  const used = servicesOf(resource)
    .filter(({ service }) => lineNamed(preApproval.lines, service))
    .map(({ service, qty }) => ({ service, qty: Math.max(1, Math.ceil(qty)) }));
  return { preApprovalId: preApproval.id, preApprovalLines: used.length ? used : undefined };
}

async function fileClaim(ctx, { resource }, member, { providerName }, notes) {
  const bill = billOf(resource);
  const benefits = await benefitsOn(ctx, member, bill.serviceDate);
  const items = resource.item.length ? resource.item : [undefined];
  const [benefit, other] = new Set(items.map(item => benefitOf(benefits, resource, item) ?? null));
  return createProviderClaim(ctx, {
    ...bill,
    ...(await linkOf(ctx, resource, member, notes)),
    memberId: member.id,
    providerName,
    benefitId: other === undefined ? benefit?.id : undefined,
  });
}

async function filePreApproval(ctx, { resource }, member, provider) {
  if (!resource.item.length) throw badField('item', 'required');
  const benefits = await benefitsOn(ctx, member, ctx.today);
  const lines = servicesOf(resource).map(({ service, qty, item }) => {
    const benefit = benefitOf(benefits, resource, item);
    // One price can stand for a line only when it has one item, at the full price.
    const plain = qty === (item.quantity?.value ?? 1) && (item.factor ?? 1) === 1;
    const priced = plain && benefit && benefit.currency === item.unitPrice?.currency;
    return {
      service,
      requestedQty: qty,
      benefitId: benefit?.id,
      unitPrice: priced ? item.unitPrice.value : undefined,
    };
  });
  const request = checked(preApprovalSchema, { memberId: member.id, ...provider, lines });
  return createPreApproval(ctx, { ...request, member });
}

/** Files a Claim as a provider claim or a pre-approval, once for its identifier. */
export async function importClaim(ctx, source, member) {
  const { db, crypto } = ctx;
  const { resource } = source;
  const { use, id, identifier = [] } = resource;
  if (hasCode(resource.payee?.type, 'subscriber')) throw badField('payee', 'fhirPayee');
  const keys = identifier.filter(({ value }) => value).map(keyOf);
  if (!keys.length && !id) throw badField('identifier', 'fhirNoIdentifier');
  // Some systems bill under the number of the authorisation.
  const key = `${use} ${keys[0] ?? `Claim/${id}`}`;
  const lines = servicesOf(resource).map(({ service, qty }) => [service, qty]);
  const digest = crypto.hash('fhir', json([member.id, lines, use === 'claim' && billOf(resource)]));

  const earlier = await db
    .selectFrom('fhirResources')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier) {
    const record = await db
      .selectFrom(use === 'claim' ? 'claims' : 'preApprovals')
      .selectAll()
      .where('id', '=', earlier.recordId)
      .executeTakeFirstOrThrow();
    if (earlier.digest === digest) return { action: 'none', record };
    throw badField('identifier', 'importOtherBill', { reference: record.reference });
  }

  const notes = [];
  const file = use === 'claim' ? fileClaim : filePreApproval;
  const record = await file(ctx, source, member, await providerOf(ctx, source), notes);
  const services = json(
    Object.fromEntries(
      resource.item.map(item => [
        item.sequence,
        { service: serviceOf(item), qty: item.quantity?.value ?? 1 },
      ]),
    ),
  );
  await db
    .insertInto('fhirResources')
    .values({
      key,
      digest,
      use,
      services,
      memberId: member.id,
      resourceId: id,
      recordId: record.id,
    })
    .execute();
  return { action: 'create', record, notes };
}
