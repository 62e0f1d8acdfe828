import texts from './texts';

export default {
  texts,
  screens: { MyData: { path: 'my-data', load: () => import('./MyDataScreen') } },
  menu: {
    group: 'account',
    order: 70,
    icon: 'tray-arrow-down',
    title: 'myData.title',
    hint: 'myData.hint',
    link: 'rafiq://my-data',
  },
};
