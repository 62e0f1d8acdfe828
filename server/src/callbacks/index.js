import seed from './demo.js';
import report from './report.js';
import routes from './routes.js';
import settings from './settings.js';
import staffRoutes from './staffRoutes.js';
import sweeps from './sweeps.js';
import texts from './texts.js';

export default {
  routes: [...routes, ...staffRoutes, report],
  settings,
  sweeps,
  texts: [texts],
  demo: { order: 35, seed },
};
