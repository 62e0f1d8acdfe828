import texts from './texts';

export default {
  texts,
  screens: {
    Dependents: { path: 'dependents', load: () => import('./DependentsScreen') },
    Dependent: { path: 'dependents/:id', load: () => import('./DependentScreen') },
  },
  menu: {
    group: 'cover',
    order: 40,
    icon: 'account-group-outline',
    title: 'dependents.title',
    hint: 'dependents.hint',
    link: 'rafiq://dependents',
  },
  live: { 'member.updated': ['/members'] },
};
