import { phone } from '../phone';

export default function ReactNativeBiometrics() {
  this.isSensorAvailable = async () => ({ available: true, biometryType: 'Biometrics' });
  this.simplePrompt = async () =>
    phone.settings.ownerRecognised
      ? { success: true }
      : { success: false, error: 'User cancellation' };
}
