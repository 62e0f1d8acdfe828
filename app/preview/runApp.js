import { AppRegistry, Linking } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { name } from '../app.json';

// Hides the tabs that are not in view, as a phone does.
enableScreens();

// `#claims/new` in the address stands for the link `rafiq://claims/new`.
function takeLink() {
  const path = location.hash.slice(1);
  history.replaceState(null, '', location.pathname);
  return path ? `rafiq://${path}` : null;
}
Linking.getInitialURL = async () => takeLink();
addEventListener('hashchange', () => Linking.emit('url', { url: takeLink() }));

import('../index').then(() =>
  AppRegistry.runApplication(name, { rootTag: document.getElementById('app') }),
);
