import texts from './texts';

export default {
  texts,
  screens: {
    Urgent: { path: 'urgent', load: () => import('./UrgentScreen') },
    Call: { load: () => import('./CallScreen') },
  },
  slots: { slot: 'care', order: 10, load: () => import('./components/UrgentCard') },
  live: { 'queue.update': ['/urgent-sessions'] },
};
