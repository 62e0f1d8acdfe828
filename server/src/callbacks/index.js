import routes from './routes.js';
import settings from './settings.js';
import staffRoutes from './staffRoutes.js';
import sweeps from './sweeps.js';
import texts from './texts.js';

export default { routes: [...routes, ...staffRoutes], settings, sweeps, texts: [texts] };
