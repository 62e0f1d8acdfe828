/** Where the id of a path's record comes from, if not from the list of the same name. */
const LISTS = { cards: 'members', dependents: 'members', profile: 'members' };
const FITTING = {
  'claims/:id': ({ status }) => status === 'partially_approved',
  'claims/:id/appeal': ({ status }) => status === 'rejected',
  'claims/:id/reply': ({ status }) => status === 'info_needed',
  'pre-approvals/:id': ({ status }) => status === 'approved',
  'pre-approvals/:id/desk': ({ status }) => status === 'approved',
};

/** A screen's path as a link to one of the demo family's records. */
export async function linkTo(path, family) {
  if (!path.includes(':id')) return path.replace(':kind', 'bp');
  const [list] = path.split('/');
  const whose = list === 'policies' ? `&memberId=${family.members[0].id}` : '';
  const { items } = await family.get(`/${LISTS[list] ?? list}?limit=100${whose}`);
  return path.replace(':id', items.find(FITTING[path] ?? Boolean).id);
}
