import texts from './texts';

export default {
  texts,
  screens: { Security: { path: 'security', load: () => import('./SecurityScreen') } },
  menu: {
    group: 'account',
    order: 60,
    icon: 'shield-lock-outline',
    title: 'security.title',
    hint: 'security.hint',
    link: 'rafiq://security',
  },
};
