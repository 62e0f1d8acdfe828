import texts from './texts';

async function offline({ member, load, loadList }) {
  const forms = await loadList('/forms', { memberId: member.id });
  const open = forms.filter(({ status }) => status === 'draft');
  await Promise.all(open.map(({ id }) => load(`/forms/${id}`)));
}

export default {
  texts,
  screens: {
    Forms: { path: 'forms', load: () => import('./FormsScreen') },
    Form: { path: 'forms/:id', load: () => import('./FormScreen') },
  },
  menu: {
    group: 'myCare',
    order: 80,
    icon: 'clipboard-text-outline',
    title: 'forms.title',
    hint: 'forms.hint',
    link: 'rafiq://forms',
  },
  live: { 'form.updated': ['/forms'] },
  offline,
};
