import { field, joi } from '@rafiq/rules/common/schema';
import { ofMember, staff } from '../core/access.js';
import { Refusal } from '../core/errors.js';
import { memberNamed } from '../members/queries.js';
import { importFhir } from './in/import.js';
import { exportMember } from './out/export.js';
import texts from './texts.js';

const FHIR_JSON = 'application/fhir+json';

const readingDays = joi
  .number()
  .integer()
  .min(1)
  .max(36_500)
  .description('Only the readings of these last days');

const routes = [
  {
    method: 'POST',
    url: '/staff/fhir',
    summary:
      'Import a FHIR R4 Claim or ClaimResponse, or a Bundle of them. Any error changes nothing.',
    office: 'fhir import',
    access: staff(['claims']),
    file: { types: [FHIR_JSON, 'application/json'] },
    bodyLimit: 5 * 1024 * 1024,
    query: joi.object({
      dryRun: joi
        .boolean()
        .default(false)
        .description('Show what would change, and change nothing'),
      benefit: field.text().description('The benefit, by name, for approved claims that have none'),
    }),
    handler: ctx => importFhir(ctx, ctx.request.body),
  },
  {
    method: 'GET',
    url: '/fhir/export',
    summary: 'A member’s profile, cover, claims, conditions and readings as a FHIR R4 Bundle',
    access: ofMember(),
    query: joi.object({ memberId: field.id(), readingDays }),
    handler: async ctx =>
      exportMember(ctx, await memberNamed(ctx.db, ctx.member.id), {
        withClaims: true,
        withHealth: true,
      }),
  },
  {
    method: 'GET',
    url: '/staff/fhir/export',
    summary: 'A member as a FHIR R4 Bundle: claims for the claims role, health for the care role',
    office: 'fhir export',
    access: staff(['claims', 'care']),
    query: joi.object({
      memberId: field.text(64).required().description('An id or a membership number'),
      readingDays,
    }),
    async handler(ctx) {
      const { roles } = ctx.actor;
      // The audit trail names the member from here.
      ctx.member = await memberNamed(ctx.db, ctx.query.memberId);
      return exportMember(ctx, ctx.member, {
        withClaims: roles.includes('claims'),
        withHealth: roles.includes('care'),
      });
    },
  },
];

function acceptFhirJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(FHIR_JSON, { parseAs: 'string' }, (request, text, done) =>
    parse(request, text, (error, body) => done(error && new Refusal(400, 'fhirNotJson'), body)),
  );
}

export default { routes, texts: [texts], plugin: acceptFhirJson };
