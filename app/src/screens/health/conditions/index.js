import texts from './texts';

export default {
  texts,
  screens: {
    Conditions: { path: 'conditions', load: () => import('./ConditionsScreen') },
    AddCondition: { path: 'conditions/new', load: () => import('./AddConditionScreen') },
  },
  live: { 'condition.updated': ['/conditions', '/twin'] },
  offline: ({ member, loadList }) => loadList('/conditions', { memberId: member.id }),
};
