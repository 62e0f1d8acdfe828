import ruleTexts from '@rafiq/rules/providers/texts';
import texts from './texts';

export default {
  texts: [ruleTexts, texts],
  screens: {
    Providers: { path: 'providers', load: () => import('./ProvidersScreen') },
    Provider: { path: 'providers/:id', load: () => import('./ProviderScreen') },
  },
  menu: {
    group: 'getCare',
    order: 30,
    icon: 'map-marker-radius-outline',
    title: 'providers.title',
    hint: 'providers.hint',
    link: 'rafiq://providers',
  },
};
