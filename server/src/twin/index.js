import { seed } from './demo.js';
import routes from './routes.js';
import { reconsider } from './service.js';
import texts from './texts.js';

export default {
  routes,
  texts: [texts],
  hooks: { conditionChanged: reconsider, alertAcknowledged: reconsider },
  demo: { order: 40, seed },
};
