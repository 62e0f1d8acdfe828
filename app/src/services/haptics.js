import { Vibration } from 'react-native';

const PATTERNS = { success: 30, error: [0, 40, 60, 40], urgent: [0, 400, 200, 400, 200, 400] };

/** A vibration for an outcome: `success`, `error` or `urgent`. */
export const vibrate = outcome => Vibration.vibrate(PATTERNS[outcome]);
