const waiting = { tone: 'waiting', icon: 'message-question-outline' };

/** The look of each stage of a pre-approval, and of each step in its history. */
export const LOOKS = {
  pending: { tone: 'underway', icon: 'timer-sand' },
  received: { tone: 'info', icon: 'tray-arrow-down' },
  reopened: { tone: 'underway', icon: 'restore' },
  waiting,
  askedProvider: waiting,
  askedMember: waiting,
  answered: { tone: 'underway', icon: 'message-check-outline' },
  overdue: { tone: 'refused', icon: 'clock-alert-outline' },
  approved: { tone: 'done', icon: 'check-decagram-outline' },
  partly: { tone: 'warning', icon: 'circle-half-full' },
  extended: { tone: 'done', icon: 'calendar-plus' },
  used: { tone: 'neutral', icon: 'check-all' },
  released: { tone: 'neutral', icon: 'undo' },
  rejected: { tone: 'refused', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'calendar-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

/** The stages whose next step is to talk to us. */
export const NEEDS_A_CALL = ['overdue', 'rejected', 'expired', 'cancelled'];
