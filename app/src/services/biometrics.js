import Biometrics from 'react-native-biometrics';
import { i18n } from '../i18n';

const biometrics = new Biometrics();

export const hasBiometrics = async () => (await biometrics.isSensorAvailable()).available;

/** Gives whether the phone recognised its owner. A lock-out or a removed face counts as no. */
export const recogniseOwner = () =>
  biometrics
    .simplePrompt({
      promptMessage: i18n.t('security.prompt'),
      cancelButtonText: i18n.t('common.cancel'),
    })
    .then(
      ({ success }) => success,
      () => false,
    );
