import texts from './texts';

export default {
  texts,
  screens: { Offers: { path: 'offers', load: () => import('./OffersScreen') } },
  menu: {
    group: 'discover',
    order: 30,
    icon: 'tag-heart-outline',
    title: 'offers.title',
    hint: 'offers.hint',
    link: 'rafiq://offers',
  },
};
