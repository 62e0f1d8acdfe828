import {
  giveUpBackgroundTime,
  keepSyncing,
  registerHeadlessSync,
} from '../../../services/healthSync/schedule';
import texts from './texts';

export default {
  texts,
  screens: { Devices: { path: 'devices', load: () => import('./DevicesScreen') } },
  setup: registerHeadlessSync,
  start: keepSyncing,
  signOut: giveUpBackgroundTime,
};
