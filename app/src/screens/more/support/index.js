import statusTexts from './statusTexts';
import texts from './texts';

export default {
  texts: [texts, statusTexts],
  screens: {
    Support: { path: 'support', load: () => import('./SupportScreen') },
    NewCallback: { path: 'callbacks/new', load: () => import('./NewCallbackScreen') },
    Callback: { path: 'callbacks/:id', load: () => import('./CallbackScreen') },
  },
  menu: {
    group: 'help',
    order: 10,
    icon: 'headset',
    title: 'support.title',
    hint: 'support.hint',
    link: 'rafiq://support',
  },
  live: { 'callback.updated': ['/callbacks'] },
  offline: ({ load, loadList }) => Promise.all([loadList('/callbacks'), load('/callbacks/slots')]),
};
