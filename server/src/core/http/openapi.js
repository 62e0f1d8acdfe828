import swagger from '@fastify/swagger';
import Fastify from 'fastify';

const jsonSchemaOf = schema => schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });

function bodyOf({ body, upload, file }) {
  if (file) return { type: 'string', format: 'binary' };
  const schema = body ? jsonSchemaOf(body) : upload && { type: 'object' };
  if (!upload) return schema;
  const files = {
    type: 'array',
    maxItems: upload.maxFiles,
    items: { type: 'string', format: 'binary' },
  };
  return { ...schema, properties: { ...schema.properties, [upload.field]: files } };
}

function operationSchema(operation) {
  const { summary, access, query, upload, file, status, feature } = operation;
  const body = bodyOf(operation);
  return {
    summary,
    tags: [feature],
    description: access.roles && `Roles: ${access.roles.join(', ')}.`,
    security:
      access.kind === 'anyone' ? [] : [{ [access.kind === 'staff' ? 'staff' : 'member']: [] }],
    consumes: file?.types ?? (upload && ['multipart/form-data']),
    ...(query && { querystring: jsonSchemaOf(query) }),
    ...(body && { body }),
    response: { [status]: { description: summary } },
  };
}

const OPTIONS = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Rafiq', version: '1' },
    components: {
      securitySchemes: {
        member: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        staff: { type: 'http', scheme: 'bearer' },
      },
    },
  },
  transform: ({ url, route }) => ({ url, schema: operationSchema(route.config.operation) }),
};

/** The OpenAPI document, from each route's joi schemas. It is made on a server that never listens. */
export async function describeApi(operations) {
  const app = Fastify();
  await app.register(swagger, OPTIONS);
  for (const operation of operations) {
    app.route({
      method: operation.method,
      url: operation.url,
      config: { operation },
      handler() {},
    });
  }
  await app.ready();
  return app.swagger();
}
