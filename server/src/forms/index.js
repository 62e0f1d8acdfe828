import { seed } from './demo.js';
import routes from './routes.js';
import texts from './texts.js';

export default { routes, texts: [texts], demo: { order: 71, seed } };
