import { healthPaths, rememberAlerts } from '../../../services/healthRecord';
import { forgetPresented } from './present';
import texts from './texts';

const pathsOf = ({ memberId }) => healthPaths(memberId);

export default {
  texts,
  screens: {
    Alerts: { path: 'alerts', load: () => import('./AlertsScreen') },
    Alert: { path: 'alerts/:id', load: () => import('./AlertScreen') },
  },
  slots: [
    { slot: 'overApp', order: 10, load: () => import('./UrgentWatch') },
    { slot: 'homeTop', order: 10, load: () => import('./HomeUrgent') },
    { slot: 'home', order: 10, load: () => import('./HomeAlert') },
  ],
  live: { 'alert.created': pathsOf, 'alert.updated': pathsOf },
  sent: { acknowledge: (_write, alert) => rememberAlerts([alert]) },
  offline: ({ member, loadList }) => loadList('/alerts', { memberId: member.id }),
  signOut: forgetPresented,
};
