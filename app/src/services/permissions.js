import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const { IOS, ANDROID } = PERMISSIONS;
const allows = status => status === RESULTS.GRANTED || status === RESULTS.LIMITED;
const onEach = (ios, android) => async () =>
  allows(await request(Platform.OS === 'ios' ? ios : android));

const ASKERS = {
  camera: onEach(IOS.CAMERA, ANDROID.CAMERA),
  microphone: onEach(IOS.MICROPHONE, ANDROID.RECORD_AUDIO),
  // Android lets the member grant a rough position only, which is enough.
  async location() {
    const names =
      Platform.OS === 'ios'
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
    return Object.values(await requestMultiple(names)).some(allows);
  },
  notifications: async () => allows((await requestNotifications(['alert', 'sound'])).status),
};

/** Asks for `camera`, `microphone`, `location` or `notifications`. Gives whether it is allowed. */
export const askPermission = name => ASKERS[name]();

/** Never asks. */
export const notificationsAllowed = async () => allows((await checkNotifications()).status);

export const openPhoneSettings = () => openSettings('application');
