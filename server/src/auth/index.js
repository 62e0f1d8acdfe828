import routes from './routes.js';
import texts from './texts.js';

export default { routes, texts: [texts] };
