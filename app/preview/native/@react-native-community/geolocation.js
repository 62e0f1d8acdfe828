import { phone } from '../../phone';

const RIYADH = { latitude: 24.7211, longitude: 46.6702 };
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

/** The phone is at `phone.settings.position`. Null means that it cannot find itself. */
export default {
  setRNConfiguration() {},
  getCurrentPosition(success, failure) {
    const { denied, position = RIYADH } = phone.settings;
    if (denied.includes('location')) failure({ ...CODES, code: CODES.PERMISSION_DENIED });
    else if (position) success({ coords: position, timestamp: Date.now() });
    else failure({ ...CODES, code: CODES.POSITION_UNAVAILABLE });
  },
};
