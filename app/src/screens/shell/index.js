import { followLinks, openLink } from '../../navigation/links';
import { clearNotifications } from '../../services/localNotifications';
import { presentPushMessages, PushGateway } from '../../services/push';
import { followNotifications } from './notifications';
import texts from './texts';

function setup() {
  followLinks();
  presentPushMessages();
  PushGateway.onOpen(({ link }) => openLink(link));
}

export default {
  texts,
  setup,
  start: followNotifications,
  live: { 'member.updated': ['/me'], notification: ['/notifications', '/home'] },
  signOut: clearNotifications,
  screens: {
    Insurance: { tab: true, path: 'insurance', load: () => import('./InsuranceScreen') },
    Care: { tab: true, path: 'care', load: () => import('./CareScreen') },
    More: { tab: true, path: 'more', load: () => import('./MoreScreen') },
    Unsent: { path: 'unsent', load: () => import('./UnsentScreen') },
    Document: { load: () => import('./DocumentScreen') },
  },
};
