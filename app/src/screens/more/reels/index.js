import texts from './texts';

export default {
  texts,
  screens: { Reels: { path: 'reels', load: () => import('./ReelsScreen') } },
  menu: {
    group: 'discover',
    order: 20,
    icon: 'play-box-multiple-outline',
    title: 'reels.title',
    hint: 'reels.hint',
    link: 'rafiq://reels',
  },
};
