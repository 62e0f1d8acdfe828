import { identifyMember } from './auth/sessions.js';
import { createClock } from './core/clock.js';
import { readConfig } from './core/config.js';
import { createCrypto } from './core/crypto.js';
import { connect } from './core/db/connect.js';
import { install } from './core/db/install.js';
import { loggable } from './core/errors.js';
import { createApp, mountApi } from './core/http/app.js';
import { createTranslators } from './core/i18n.js';
import { createJobs } from './core/jobs.js';
import { createRealtime } from './core/realtime.js';
import { createStore } from './core/store.js';
import { loadFeatures } from './features.js';
import { identifyStaff } from './staff/tokens.js';

/**
 * Builds a server that is ready for `app.inject` and for `listen`. `mode` is `demo` or
 * `production`; `overrides` replaces services, such as the error log in tests.
 */
export async function createServer({ mode, env, inMemory = false, overrides }) {
  const features = await loadFeatures(mode);
  const config = { ...readConfig({ mode, env, features }), inMemory };
  const app = createApp(config);
  const onError = overrides?.onError ?? ((error, what) => app.log.error(loggable(error), what));
  const database = await connect(config, error => onError(error, 'The database connection failed'));
  const installation = await install(database.db, config).catch(async error => {
    await database.close();
    throw error;
  });

  const services = {
    config,
    features,
    onError,
    db: database.db,
    pool: database.pool,
    clock: createClock(),
    crypto: createCrypto(installation.secret),
    translate: createTranslators(features),
    identify: { member: identifyMember, staff: identifyStaff },
    ...overrides,
  };
  services.clock.offset = installation.demoClockOffset;
  services.store = createStore(services);
  services.jobs = createJobs(services);
  services.realtime = await createRealtime(services, app.server);
  await mountApi(app, services);
  await app.ready();

  return {
    app,
    services,
    installation,
    listen: () => app.listen({ port: config.port, host: config.host }),
    async close() {
      await services.realtime.close();
      await app.close();
      await services.jobs.stop();
      await services.realtime.drain();
      await database.close();
    },
  };
}
