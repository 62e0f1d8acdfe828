import { LISTS } from './lists';
import statusTexts from './statusTexts';
import texts from './texts';

export default {
  texts: [texts, statusTexts],
  screens: {
    PreApprovals: { path: 'pre-approvals', load: () => import('./PreApprovalsScreen') },
    PreApprovalCheck: { path: 'pre-approvals/check', load: () => import('./CheckScreen') },
    PreApproval: { path: 'pre-approvals/:id', load: () => import('./PreApprovalScreen') },
    PreApprovalDesk: { path: 'pre-approvals/:id/desk', load: () => import('./DeskScreen') },
  },
  menu: {
    group: 'money',
    order: 20,
    icon: 'clipboard-check-outline',
    title: 'preApprovals.title',
    hint: 'preApprovals.hint',
    link: 'rafiq://pre-approvals',
  },
  slots: [
    { slot: 'homeStats', order: 20, load: () => import('./HomeStat') },
    { slot: 'home', order: 15, load: () => import('./HomePending') },
  ],
  live: {
    'preApproval.updated': ['/pre-approvals', '/home'],
    // Any paid claim changes what is left of a benefit, and so the expected share.
    'claim.updated': ['/pre-approvals'],
  },
  offline: ({ member: { id: memberId }, loadList }) =>
    Promise.all([
      ...Object.values(LISTS).map(list => loadList('/pre-approvals', { memberId, ...list })),
      loadList('/benefits', { memberId }),
    ]),
};
