import DeviceBrightness from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';
import { reportCrash } from './crashReports';

/** Android hands its window back to the system's brightness when given this level. */
const SYSTEM_LEVEL = -1;

/** Turns the screen up fully. Gives the function that turns it back. */
export function brighten() {
  const before = Promise.resolve(
    Platform.OS === 'android' ? SYSTEM_LEVEL : DeviceBrightness.getBrightnessLevel(),
  );
  before.then(() => DeviceBrightness.setBrightnessLevel(1)).catch(reportCrash);
  return () => before.then(level => DeviceBrightness.setBrightnessLevel(level)).catch(reportCrash);
}
