import { openLink } from '../../navigation/links';

/** The props of a Button that opens the callback form with `about`, such as its `topic`. */
export const askForCall = (t, about) => ({
  icon: 'phone-incoming-outline',
  title: t('callbacks.request'),
  onPress: () => openLink('rafiq://callbacks/new', about),
});
