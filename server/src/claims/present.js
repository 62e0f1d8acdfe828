import { isClockRunning } from '@rafiq/rules/claims/progress';
import { toMajor } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';
import { explainReason } from '@rafiq/rules/reasons/explain';

/** The columns that `claimPresenter` reads. */
export const SUMMARY_COLUMNS = [
  'id',
  'reference',
  'memberId',
  'type',
  'status',
  'serviceDate',
  'providerName',
  'amount',
  'currency',
  'approvedAmount',
  'payoutCurrency',
  'reason',
  'appealStatus',
  'dueDate',
  'version',
  'createdAt',
  'updatedAt',
];

/** Gives the function that turns a row into a claim as lists show it. */
export const claimPresenter =
  ({ today, language }) =>
  claim => {
    const dueDate = isClockRunning(claim) ? claim.dueDate : null;
    return {
      id: claim.id,
      reference: claim.reference,
      memberId: claim.memberId,
      type: claim.type,
      status: claim.status,
      serviceDate: claim.serviceDate,
      providerName: claim.providerName,
      amount: toMajor(claim.amount, claim.currency),
      currency: claim.currency,
      approvedAmount: toMajor(claim.approvedAmount, claim.payoutCurrency),
      payoutCurrency: claim.payoutCurrency,
      rejectionReason: claim.reason && localized(explainReason(claim.reason), 'text', language),
      appealStatus: claim.appealStatus,
      dueDate,
      overdue: dueDate !== null && today > dueDate,
      version: claim.version,
      createdAt: claim.createdAt,
      updatedAt: claim.updatedAt,
    };
  };

/** A claim with the figures of its decision. */
export function presentClaim(ctx, claim) {
  const { breakdown, payoutCurrency } = claim;
  const major = minor => toMajor(minor, payoutCurrency);
  return Object.assign(claimPresenter(ctx)(claim), {
    benefitId: claim.benefitId,
    preApprovalId: claim.preApprovalId,
    ...(breakdown && {
      breakdown: {
        claimed: major(breakdown.claimed),
        ineligible: major(breakdown.ineligible),
        copay: major(breakdown.copay),
        overLimit: major(breakdown.overLimit),
        payable: major(breakdown.payable),
      },
      copayPct: claim.copayPct,
      rate: claim.rate && Number(claim.rate),
      memberShare: major(breakdown.claimed - breakdown.payable),
      paidAmount: major(claim.paidAmount),
      decidedOn: claim.decidedOn,
    }),
  });
}
