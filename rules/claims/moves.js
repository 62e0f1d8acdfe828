export const STATUSES = [
  'draft',
  'submitted',
  'in_review',
  'info_needed',
  'approved',
  'partially_approved',
  'rejected',
  'paid',
];

export const UNDER_REVIEW = ['submitted', 'in_review'];
export const UNDECIDED = [...UNDER_REVIEW, 'info_needed'];
export const GRANTED = ['approved', 'partially_approved'];
const DECISIONS = [...GRANTED, 'rejected'];

const MOVES = [
  { kind: 'file', from: ['draft'], to: ['submitted'] },
  { kind: 'return', from: ['paid'], to: GRANTED, when: (claim, to) => to === claim.decision },
  {
    kind: 'uphold',
    from: ['rejected', 'partially_approved', 'paid'],
    to: GRANTED,
    when: claim => claim.appealStatus === 'open',
  },
  { kind: 'review', from: UNDECIDED, to: ['in_review'] },
  { kind: 'ask', from: UNDER_REVIEW, to: ['info_needed'] },
  { kind: 'grant', from: UNDER_REVIEW, to: GRANTED },
  { kind: 'reject', from: UNDECIDED, to: ['rejected'] },
  { kind: 'pay', from: GRANTED, to: ['paid'] },
  {
    kind: 'correct',
    from: DECISIONS,
    to: ['in_review'],
    // An open appeal never takes back what was granted.
    when: claim =>
      !claim.paidAmount &&
      !claim.batchedAmount &&
      !(claim.appealStatus === 'open' && claim.approvedAmount),
  },
];

/** The kind of move that takes a claim to a status, or undefined if there is none. */
export const moveOf = (claim, to) =>
  MOVES.find(
    move =>
      move.from.includes(claim.status) && move.to.includes(to) && (move.when?.(claim, to) ?? true),
  )?.kind;

export const nextStatuses = claim => STATUSES.filter(status => moveOf(claim, status));
