import texts from './texts';

export default {
  texts,
  screens: {
    Cards: { path: 'cards', load: () => import('./CardsScreen') },
    FullCard: { path: 'cards/:id', load: () => import('./FullCardScreen') },
  },
  menu: {
    group: 'cover',
    order: 10,
    icon: 'card-account-details-outline',
    title: 'cards.title',
    hint: 'cards.hint',
    link: 'rafiq://cards',
  },
  slots: { slot: 'homeCard', order: 10, load: () => import('./HomeCard') },
  offline: ({ load }) => load('/cards'),
};
