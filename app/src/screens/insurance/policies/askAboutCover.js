import { openLink } from '../../../navigation/links';

/** The props of a button that asks support to call about cover. */
export const askAboutCover = t => ({
  title: t('policies.ask'),
  onPress: () => openLink('rafiq://callbacks/new?topic=cover'),
});
