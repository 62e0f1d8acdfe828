import { toMajor } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';
import { coverStatus } from '@rafiq/rules/members/cover';
import { explainReason } from '@rafiq/rules/reasons/explain';
import { coded, HL7, referenceTo } from './elements.js';

const numbered = (type, value) => ({ type: coded(`${HL7}/v2-0203`, type), value });
const insurerOf = ({ config }) => ({ display: config.insurerName });

export const patientOf = member => ({
  resourceType: 'Patient',
  id: member.id,
  identifier: [numbered('MB', member.memberNo)],
  name: [member.fullName, member.fullNameAr].filter(Boolean).map(text => ({ text })),
  gender: member.gender,
  birthDate: member.dateOfBirth,
});

export function coverageOf(ctx, member, cover) {
  const status = coverStatus(cover, ctx.today);
  const classOf = (type, value) => ({ type: coded(`${HL7}/coverage-class`, type), value });
  return {
    resourceType: 'Coverage',
    id: cover.id,
    identifier: [numbered('MB', member.memberNo)],
    // R4 has no suspended status, and a period that is over is told by its dates.
    status: status === 'suspended' ? 'cancelled' : 'active',
    beneficiary: referenceTo(member.id),
    relationship: coded(`${HL7}/subscriber-relationship`, member.relation),
    period: { start: cover.startDate, end: cover.endDate },
    payor: [insurerOf(ctx)],
    class: [classOf('group', cover.policyNo), classOf('class', cover.class)],
    network: cover.networkTier,
  };
}

function adjudicationOf({ amount, currency, breakdown, payoutCurrency }) {
  const line = (code, minor, unit = payoutCurrency) => ({
    category: coded(`${HL7}/adjudication`, code),
    amount: { value: toMajor(minor, unit), currency: unit },
  });
  if (!breakdown) return [line('submitted', amount, currency)];
  const { claimed, ineligible, copay, payable } = breakdown;
  return [
    line('submitted', claimed),
    line('eligible', claimed - ineligible),
    line('copay', copay),
    line('benefit', payable),
  ];
}

/** `claim` has `benefitName` and `paidOn` beside its own columns. */
export function explanationOf(ctx, claim) {
  const { payoutCurrency, paidAmount, currency } = claim;
  const adjudication = adjudicationOf(claim);
  const why = claim.reason && localized(explainReason(claim.reason), 'text', ctx.language);
  return {
    resourceType: 'ExplanationOfBenefit',
    id: claim.id,
    identifier: [{ value: claim.reference }],
    status: 'active',
    type: { text: claim.benefitName ?? ctx.t('fhir.medicalBill') },
    use: 'claim',
    patient: referenceTo(claim.memberId),
    billablePeriod: { start: claim.serviceDate, end: claim.serviceDate },
    created: claim.updatedAt,
    insurer: insurerOf(ctx),
    provider: { display: claim.providerName },
    payee: { type: coded(`${HL7}/payeetype`, claim.type === 'cash' ? 'subscriber' : 'provider') },
    outcome: claim.decision ? 'complete' : 'queued',
    disposition: [ctx.t(`claimStatus.${claim.status}`), why].filter(Boolean).join(': '),
    insurance: [{ focal: true, coverage: referenceTo(claim.coverId) }],
    item: [
      {
        sequence: 1,
        productOrService: { text: claim.benefitName ?? ctx.t('fhir.medicalBill') },
        servicedDate: claim.serviceDate,
        net: { value: toMajor(claim.amount, currency), currency },
        adjudication,
      },
    ],
    total: adjudication,
    payment: paidAmount
      ? {
          date: claim.paidOn,
          amount: { value: toMajor(paidAmount, payoutCurrency), currency: payoutCurrency },
        }
      : null,
  };
}
