import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { sql } from 'kysely';
import { errorBody, notFound, toRefusal } from '../errors.js';
import { languageOf } from '../i18n.js';
import { createLimit } from './limits.js';
import { addRoute } from './routes.js';

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

// Input is checked with joi, so Fastify need not load its JSON Schema compilers.
const noCompiler = () => {
  throw new Error('A route names joi schemas in `query` and `body`, not a JSON Schema');
};

export const createApp = config =>
  Fastify({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    schemaController: {
      compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler },
    },
    bodyLimit: 64 * 1024,
    requestTimeout: 10 * 60_000,
    trustProxy: (address, hop) => hop < config.proxyHops,
  });

/** Adds the API to a Fastify instance: each feature's plugin and routes, and the error format. */
export async function mountApi(app, services) {
  const refuse = (error, request, reply) => {
    const refusal = toRefusal(error);
    if (refusal.status >= 500 && refusal !== error) {
      services.onError(error, `${request.method} ${request.routeOptions.url} failed`);
    }
    const t = services.translate[languageOf(request.headers['accept-language'])];
    if (refusal.retryAfter) reply.header('retry-after', refusal.retryAfter);
    reply.code(refusal.status).send(errorBody(refusal, t));
  };
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound(), request, reply));
  app.decorateRequest('actor');
  app.decorateRequest('text');
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.text = text;
    // Many clients name this type on every request, with a body or without.
    if (text) parseJson(request, text, done);
    else done();
  });
  app.addHook('onRequest', (request, reply, done) => {
    // The app sets its countdowns by this, so a phone with a wrong clock still shows true ones.
    reply.header('server-time', services.clock.now().getTime()).headers(HEADERS);
    done();
  });

  services.limit = await createLimit(app, services.config);
  await app.register(multipart);
  for (const feature of services.features) await feature.plugin?.(app, services);
  const operations = services.features.flatMap(({ name, routes = [] }) =>
    routes.map(route => ({ status: route.creates ? 201 : 200, ...route, feature: name })),
  );
  for (const operation of operations) addRoute(app, services, operation);
  let openApi;
  app.get('/openapi.json', () => {
    openApi ??= import('./openapi.js').then(({ describeApi }) => describeApi(operations));
    return openApi;
  });
  app.get('/health', async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ready' };
  });
}
