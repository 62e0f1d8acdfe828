import commonTexts from '@rafiq/rules/common/texts';
import recordTexts from './components/records/texts';
import { loadTexts } from './i18n';
import { contributions, register } from './registry';
import assistant from './screens/assistant';
import auth from './screens/auth';
import booking from './screens/care/booking';
import calls from './screens/care/calls';
import forms from './screens/care/forms';
import journey from './screens/care/journey';
import medications from './screens/care/medications';
import providers from './screens/care/providers';
import alerts from './screens/health/alerts';
import conditions from './screens/health/conditions';
import devices from './screens/health/devices';
import goals from './screens/health/goals';
import vitals from './screens/health/vitals';
import home from './screens/home';
import bank from './screens/insurance/bank';
import cards from './screens/insurance/cards';
import claims from './screens/insurance/claims';
import dependents from './screens/insurance/dependents';
import policies from './screens/insurance/policies';
import preApprovals from './screens/insurance/preApprovals';
import statements from './screens/insurance/statements';
import knowledge from './screens/more/knowledge';
import myData from './screens/more/myData';
import offers from './screens/more/offers';
import profile from './screens/more/profile';
import reels from './screens/more/reels';
import security from './screens/more/security';
import support from './screens/more/support';
import shell from './screens/shell';

register([
  assistant,
  auth,
  booking,
  calls,
  forms,
  journey,
  medications,
  providers,
  alerts,
  conditions,
  devices,
  goals,
  vitals,
  home,
  bank,
  cards,
  claims,
  dependents,
  policies,
  preApprovals,
  statements,
  knowledge,
  myData,
  offers,
  profile,
  reels,
  security,
  support,
  shell,
]);

export const texts = [commonTexts, recordTexts, ...contributions('texts')];
loadTexts(texts);
