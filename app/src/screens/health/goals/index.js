import texts from './texts';

export default {
  texts,
  screens: {
    Goals: { path: 'goals', load: () => import('./GoalsScreen') },
    AddGoal: { path: 'goals/new', load: () => import('./AddGoalScreen') },
  },
  live: { 'goal.updated': ['/goals'] },
  offline: ({ member, loadList }) => loadList('/goals', { memberId: member.id }),
};
