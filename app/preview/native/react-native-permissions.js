import { phone } from '../phone';

export const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

// Each permission stands for its name in `phone.settings.denied`.
export const PERMISSIONS = {
  IOS: { CAMERA: 'camera', MICROPHONE: 'microphone', LOCATION_WHEN_IN_USE: 'location' },
  ANDROID: {
    CAMERA: 'camera',
    RECORD_AUDIO: 'microphone',
    ACCESS_COARSE_LOCATION: 'location',
    ACCESS_FINE_LOCATION: 'location',
  },
};

const statusOf = name => (phone.settings.denied.includes(name) ? RESULTS.BLOCKED : RESULTS.GRANTED);

export const request = async name => statusOf(name);
export const requestMultiple = async names =>
  Object.fromEntries(names.map(name => [name, statusOf(name)]));
export const requestNotifications = async () => ({
  status: statusOf('notifications'),
  settings: {},
});
export const openSettings = async page => void phone.record('settings', { page });
export const checkNotifications = requestNotifications;
