import texts from './texts';

export default {
  texts,
  screens: { Statements: { path: 'statements', load: () => import('./StatementsScreen') } },
  menu: {
    group: 'money',
    order: 40,
    icon: 'file-document-multiple-outline',
    title: 'statements.title',
    hint: 'statements.hint',
    link: 'rafiq://statements',
  },
  live: { 'claim.updated': ['/statements'] },
};
