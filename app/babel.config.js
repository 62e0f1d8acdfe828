const SETTINGS = ['RAFIQ_SERVER_URL', 'RAFIQ_SENTRY_DSN', 'RAFIQ_MAPS_KEY'];

/** Writes the build's settings into the bundle, where `process.env.NAME` stands. */
const inlineSettings = ({ types }) => ({
  visitor: {
    MemberExpression(path) {
      const name = SETTINGS.find(setting => path.matchesPattern(`process.env.${setting}`));
      if (name) path.replaceWith(types.valueToNode(process.env[name]));
    },
  },
});

module.exports = api => {
  if (api.env('production') && !process.env.RAFIQ_SERVER_URL?.startsWith('https://')) {
    throw new Error('A release build needs RAFIQ_SERVER_URL, and it must start with https://');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-export-namespace-from',
      api.env('test') ? 'dynamic-import-node' : inlineSettings,
    ],
  };
};
