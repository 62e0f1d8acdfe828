import ruleTexts from '@rafiq/rules/booking/texts';
import { seed } from './demo.js';
import routes from './routes.js';
import { reminderSweep } from './service.js';
import slotRoutes from './slots.js';
import texts from './texts.js';

export default {
  routes: [...slotRoutes, ...routes],
  texts: [ruleTexts, texts],
  sweeps: [reminderSweep],
  demo: { order: 50, seed },
};
