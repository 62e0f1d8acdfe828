import { isSafeLink } from '@rafiq/rules/knowledge/links';
import { Linking } from 'react-native';
import { openLink } from '../../navigation/links';

/** Opens a link from a message, a task or an article: a screen, an HTTPS page or the dialler. */
export async function followLink(url) {
  if (url.startsWith('rafiq://')) openLink(url);
  else if (isSafeLink(url) || /^tel:\d+$/.test(url)) await Linking.openURL(url);
}
