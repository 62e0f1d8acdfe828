import texts from './texts';

async function offline({ member: { id: memberId }, load }) {
  const [{ items }] = await Promise.all([
    load('/policies', { memberId }),
    load('/benefits', { memberId }),
  ]);
  const inForce = items.filter(({ status }) => status !== 'expired');
  await Promise.all(inForce.map(({ id }) => load(`/policies/${id}/benefits`)));
}

export default {
  texts,
  screens: {
    Policies: { path: 'policies', load: () => import('./PoliciesScreen') },
    Policy: { path: 'policies/:id', load: () => import('./PolicyScreen') },
    Benefits: { path: 'benefits', load: () => import('./BenefitsScreen') },
  },
  menu: [
    {
      group: 'cover',
      order: 20,
      icon: 'shield-check-outline',
      title: 'policies.title',
      hint: 'policies.hint',
      link: 'rafiq://policies',
    },
    {
      group: 'cover',
      order: 30,
      icon: 'format-list-checks',
      title: 'benefitTable.title',
      hint: 'benefitTable.hint',
      link: 'rafiq://benefits',
    },
  ],
  live: { 'claim.updated': ['/policies'] },
  offline,
};
