import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';
import { vibrate } from './haptics';

const showing =
  tone =>
  (title, message, { link, onPress } = {}) => {
    if (tone === 'success' || tone === 'error') vibrate(tone);
    AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
    Toast.show({
      type: 'rafiq',
      visibilityTime: link || onPress || tone === 'error' ? 6000 : 3200,
      props: { tone, title, message, link, onPress },
    });
  };

export const toast = {
  success: showing('success'),
  error: showing('error'),
  warning: showing('warning'),
  info: showing('info'),
  /** After `submit`: `title` if it was sent, or that it will be. */
  outcome: ({ sent }, title) =>
    sent ? toast.success(title) : toast.info(i18n.t('unsent.saved'), i18n.t('unsent.savedHint')),
};
