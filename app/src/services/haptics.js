import { Platform, Vibration } from 'react-native';

// An iPhone has one long buzz, too strong for a save or a typo, and a pattern is the gaps between.
const PATTERNS = Platform.select({
  ios: { urgent: [0, 600, 600] },
  default: { success: 30, error: [0, 40, 60, 40], urgent: [0, 400, 200, 400, 200, 400] },
});

/** A vibration for an outcome: `success`, `error` or `urgent`. */
export function vibrate(outcome) {
  if (PATTERNS[outcome]) Vibration.vibrate(PATTERNS[outcome]);
}
