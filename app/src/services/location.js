import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';

const OPTIONS = { enableHighAccuracy: false, timeout: 10_000, maximumAge: 5 * 60_000 };

/** About 100 metres, which is all that a search needs to know. */
const rough = degrees => Number(degrees.toFixed(3));

/** Gives `{ position: { lat, lng } }`, or a `problem`: `denied` or `unavailable`. It never prompts. */
export function locate() {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ position: { lat: rough(coords.latitude), lng: rough(coords.longitude) } }),
      ({ code, PERMISSION_DENIED }) =>
        resolve({ problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      OPTIONS,
    ),
  );
}

/** Hands a place to the phone's own maps app. */
export const openDirections = ({ lat, lng }) =>
  Linking.openURL(
    Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`,
  );
