import { phone } from '../../phone';

let brightness = 0.5;

export default {
  getBrightnessLevel: async () => brightness,
  async setBrightnessLevel(level) {
    brightness = level;
    phone.record('brightness', { level });
  },
};
