import texts from '@rafiq/rules/medications/texts';
import { seed } from './demo.js';
import routes from './routes.js';

export default { routes, texts: [texts], demo: { order: 51, seed } };
