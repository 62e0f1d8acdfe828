import { phone } from '../../phone';

export default {
  setString(text) {
    phone.record('clipboard', { text });
    // A browser may withhold its clipboard, which a phone never does.
    globalThis.navigator?.clipboard?.writeText(text).catch(() => {});
  },
};
