import { joi } from '@rafiq/rules/common/schema';
import { clearOldRecords } from './clean-up.js';
import { checkStore } from './store-check.js';

async function plugin(app, services) {
  const { config, pool, realtime } = services;
  if (config.mode === 'production') await checkStore(services);
  if (config.metricsToken) (await import('./metrics.js')).addMetrics(app, services);
  // Events sent while this process could not listen are gone. Phones refetch when they reconnect.
  pool.onReconnect = () => realtime.io.sockets.sockets.forEach(socket => socket.conn.close());
  // A connection that was busy when the stop began would otherwise be kept alive, and the process too.
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

export default {
  settings: { METRICS_TOKEN: joi.string().min(16) },
  sweeps: [clearOldRecords],
  plugin,
};
