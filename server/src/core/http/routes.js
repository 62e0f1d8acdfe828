import { ID_PATTERN } from '@rafiq/rules/common/schema';
import { checkRole } from '../access.js';
import { createContext } from '../context.js';
import { badField, notFound } from '../errors.js';
import { languageOf } from '../i18n.js';
import { perform } from '../perform.js';
import { Download } from './download.js';
import { readMultipart } from './uploads.js';

const PLAIN_PARAM = /^[\w.-]+$/;

/** Some systems write their UUIDs in capitals. */
const withPlainIds = params =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const lower = value.toLowerCase();
      return [name, ID_PATTERN.test(lower) ? lower : value];
    }),
  );

/** A path names things in plain characters, and a parameter such as `:userId` holds an id. */
const namesNothing = params =>
  Object.entries(params).some(
    ([name, value]) => !(name.endsWith('Id') ? ID_PATTERN : PLAIN_PARAM).test(value),
  );

/** Runs before the body is read, so that a stranger's upload is never taken in. */
async function authenticate(services, { access }, request) {
  if (access.kind === 'anyone') return services.limit(request);
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  request.actor = await services.identify[access.kind === 'staff' ? 'staff' : 'member'](
    services,
    token,
  );
  checkRole(access, request.actor);
  await services.limit(request);
}

async function answer(services, operation, request, reply) {
  const params = withPlainIds(request.params);
  if (namesNothing(params)) throw notFound();
  const key = request.headers['idempotency-key'];
  if (key?.length > 200) throw badField('Idempotency-Key', 'tooLong', { limit: 200 });
  const { body, uploads } = operation.upload
    ? await readMultipart(request, operation.upload)
    : request;
  const ctx = createContext(services, {
    actor: request.actor,
    language: languageOf(request.headers['accept-language']),
    params,
    uploads,
    request,
  });
  const result = await perform(operation, ctx, {
    query: request.query,
    body,
    key,
    text: request.text,
  });
  reply.code(operation.status);
  if (!(result instanceof Download)) return result ?? {};
  reply.type(result.type).header('content-disposition', `inline; filename="${result.name}"`);
  return result.bytes;
}

export function addRoute(app, services, operation) {
  app.route({
    method: operation.method,
    url: operation.url,
    bodyLimit: operation.bodyLimit,
    config: { operation },
    onRequest: request => authenticate(services, operation, request),
    handler: (request, reply) => answer(services, operation, request, reply),
  });
}
