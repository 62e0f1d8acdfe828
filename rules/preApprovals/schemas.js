import { foldSearch } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

const MAX_LINES = 50;

const quantity = least => joi.number().integer().min(least).max(9999).required();

function namedOnce(lines) {
  const names = lines.map(line => foldSearch(line?.service));
  if (new Set(names).size < names.length) throw new Problem('serviceRepeated');
  return lines;
}

const linesOf = keys =>
  joi
    .array()
    .items(joi.object({ service: field.text().required(), ...keys }))
    .max(MAX_LINES)
    .custom(namedOnce);

/** What the member's expected share is worked out from. `unitPrice` is in the benefit's currency. */
const pricing = { benefitId: field.id(), unitPrice: field.amount() };

export const preApprovalSchema = joi.object({
  id: field.id(),
  memberId: field.text(64).required().description('An id or a membership number'),
  providerName: field.text().required(),
  providerNameAr: field.text(),
  lines: linesOf({ serviceAr: field.text(), requestedQty: quantity(1), ...pricing })
    .min(1)
    .required(),
});

export const decisionSchema = joi.object({
  lines: linesOf({ approvedQty: quantity(0), reason: field.optionalText(500), ...pricing })
    .min(1)
    .required(),
  validFrom: field.date().description('Today, if left out'),
  validTo: field.date().description('Never later than the end of the policy'),
});

export const replySchema = joi.object({ text: field.text(1000).required() });

/** The services of a pre-approval that a claim uses. */
export const usedLinesField = () =>
  linesOf({ qty: quantity(1) }).description('The pre-approved services that the claim uses');
