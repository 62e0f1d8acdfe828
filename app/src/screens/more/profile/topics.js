/** How each notification topic is drawn. */
export const TOPIC_MARKS = {
  alerts: { icon: 'heart-pulse', tone: 'refused' },
  claims: { icon: 'receipt-text-outline' },
  approvals: { icon: 'clipboard-check-outline' },
  callbacks: { icon: 'phone-outline' },
  care: { icon: 'hand-heart-outline' },
  forms: { icon: 'clipboard-text-outline' },
  account: { icon: 'account-outline' },
};
