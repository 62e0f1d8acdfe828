import ruleTexts from '@rafiq/rules/claims/texts';
import { dropQueuedDrafts, dropSentDraft } from './drafts';
import detailTexts from './texts/detail';
import filingTexts from './texts/filing';
import listTexts from './texts/list';

export default {
  texts: [ruleTexts, listTexts, filingTexts, detailTexts],
  screens: {
    Claims: { path: 'claims', load: () => import('./ClaimsScreen') },
    NewClaim: { path: 'claims/new', load: () => import('./filing/NewClaimScreen') },
    Claim: { path: 'claims/:id', load: () => import('./detail/ClaimScreen') },
    ClaimReply: { path: 'claims/:id/reply', load: () => import('./detail/ReplyScreen') },
    ClaimAppeal: { path: 'claims/:id/appeal', load: () => import('./detail/AppealScreen') },
    Receipt: { load: () => import('./ReceiptScreen') },
    Cover: { path: 'cover', load: () => import('./CoverScreen') },
  },
  menu: [
    {
      group: 'money',
      order: 10,
      icon: 'receipt-text-outline',
      title: 'claims.title',
      hint: 'claims.hint',
      link: 'rafiq://claims',
    },
    {
      group: 'money',
      order: 30,
      icon: 'chart-donut',
      title: 'cover.title',
      hint: 'cover.hint',
      link: 'rafiq://cover',
    },
  ],
  slots: [
    { slot: 'homeStats', order: 10, load: () => import('./components/OpenClaimsTile') },
    { slot: 'home', order: 20, load: () => import('./components/HomePrompt') },
    { slot: 'insurance', order: 10, load: () => import('./components/CoverSummary') },
  ],
  live: { 'claim.updated': ['/claims', '/benefits', '/home'] },
  start: () => void dropQueuedDrafts(),
  sent: { claim: dropSentDraft, claimReply: dropSentDraft, claimAppeal: dropSentDraft },
  offline: ({ member: { id: memberId }, load, loadList }) =>
    Promise.all([
      loadList('/claims', { memberId }),
      load('/claims', { memberId, detail: true }),
      load('/benefits', { memberId }),
      load('/policies', { memberId }),
    ]),
};
