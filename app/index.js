// Hermes lacks both, and must have them before anything else loads.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { contributions } from './src/registry';
import { startCrashReports } from './src/services/crashReports';

startCrashReports();
for (const setup of contributions('setup')) setup();
AppRegistry.registerComponent(name, () => App);
