import texts from './texts';

const entry = (order, icon, name, link) => ({
  group: 'account',
  order,
  icon,
  title: `${name}.title`,
  hint: `${name}.hint`,
  link,
});

export default {
  texts,
  screens: {
    Profile: { path: 'profile', load: () => import('./ProfileScreen') },
    EditProfile: { path: 'profile/:id/edit', load: () => import('./EditProfileScreen') },
    Settings: { path: 'settings', load: () => import('./SettingsScreen') },
    Notifications: { path: 'notifications', load: () => import('./NotificationsScreen') },
  },
  menu: [
    entry(10, 'account-heart-outline', 'profile', 'rafiq://profile'),
    entry(20, 'bell-outline', 'inbox', 'rafiq://notifications'),
    entry(30, 'cog-outline', 'settings', 'rafiq://settings'),
  ],
};
