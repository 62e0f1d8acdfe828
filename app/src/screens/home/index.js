const texts = {
  home: {
    greeting: { en: 'Hello, {{name}}', ar: 'مرحبًا، {{name}}' },
  },
};

export default {
  texts,
  screens: { Home: { tab: true, path: 'home', load: () => import('./HomeScreen') } },
  offline: ({ member, load }) => load('/home', { memberId: member.id }),
};
