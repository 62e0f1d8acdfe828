import texts from './texts';

export default {
  texts,
  screens: { Bank: { path: 'bank', load: () => import('./BankScreen') } },
  menu: {
    group: 'money',
    order: 90,
    icon: 'bank-outline',
    title: 'bank.title',
    hint: 'bank.hint',
    link: 'rafiq://bank',
  },
  live: { 'bankAccount.updated': ['/bank-account', '/claims'] },
  offline: ({ load }) => load('/bank-account', {}, { optional: true }),
};
