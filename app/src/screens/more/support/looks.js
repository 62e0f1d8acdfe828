export const TOPIC_ICONS = {
  claim: 'receipt-text-outline',
  pre_approval: 'clipboard-check-outline',
  cover: 'shield-check-outline',
  bank: 'bank-outline',
  appointment: 'calendar-clock-outline',
  other: 'help-circle-outline',
  alert: 'heart-pulse',
  urgent_call: 'doctor',
};

/** The look of each stage of a request, and of each step in its history. */
export const LOOKS = {
  booked: { tone: 'underway', icon: 'calendar-check-outline' },
  moved: { tone: 'underway', icon: 'calendar-arrow-right' },
  askedAgain: { tone: 'underway', icon: 'message-text-outline' },
  calling: { tone: 'underway', icon: 'phone-ring-outline' },
  taken: { tone: 'underway', icon: 'headset' },
  released: { tone: 'neutral', icon: 'tray-full' },
  retry: { tone: 'waiting', icon: 'phone-missed-outline' },
  noAnswer: { tone: 'waiting', icon: 'phone-missed-outline' },
  missed: { tone: 'refused', icon: 'clock-alert-outline' },
  called: { tone: 'done', icon: 'phone-check-outline' },
  resolved: { tone: 'done', icon: 'check' },
  unreachable: { tone: 'refused', icon: 'phone-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

/** Where the record that a call is about lives, in the API and in the app. */
export const RECORD_PATHS = { claim: 'claims', pre_approval: 'pre-approvals' };

export const LANGUAGE_NAMES = { en: 'callbacks.inEnglish', ar: 'callbacks.inArabic' };
