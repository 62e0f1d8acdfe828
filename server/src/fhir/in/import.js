import { lock } from '../../core/db/sql.js';
import { badField } from '../../core/errors.js';
import { applyAllOrNone } from '../../imports/all-or-none.js';
import { presentErrors } from '../../imports/merge.js';
import { importClaim } from './claim.js';
import { checked } from './elements.js';
import { memberOf } from './references.js';
import { importResponse } from './response.js';
import * as schemas from './schemas.js';

/** In the order in which they are applied, so that a Bundle may answer its own claims. */
const TYPES = [
  ['Claim', schemas.claim, importClaim],
  ['ClaimResponse', schemas.claimResponse, importResponse],
];
const USES = ['preauthorization', 'claim'];
const turnOf = ({ use }) => USES.indexOf(use);

async function applyOne(ctx, source, schema, importer) {
  const resource = checked(schema, source.resource);
  const read = { ...source, resource };
  const { action, record, notes = [] } = await importer(ctx, read, await memberOf(ctx, read));
  return {
    resourceType: resource.resourceType,
    action,
    ...(!ctx.query.dryRun && { id: record.id, reference: record.reference }),
    status: record.status,
    ...(notes.length && { notes: notes.map(note => ctx.t(`fhir.${note}`)) }),
  };
}

/** Takes in one resource or a Bundle, all of it or none. An error's `row` is its entry, from 1. */
export async function importFhir(ctx, body) {
  const entries =
    body?.resourceType === 'Bundle' ? checked(schemas.bundle, body).entry : [{ resource: body }];
  const items = TYPES.flatMap(([type, schema, importer]) =>
    entries
      .map(({ resource }, index) => ({
        resource,
        row: index + 1,
        apply: trial => applyOne(trial, { resource, entries }, schema, importer),
      }))
      .filter(({ resource }) => resource?.resourceType === type),
  ).sort((a, b) => turnOf(a.resource) - turnOf(b.resource));
  if (!items.length) throw badField('resourceType', 'fhirNothing');

  await lock(ctx.db, 'import claims');
  const errors = [];
  const { results, ...counts } = await applyAllOrNone(ctx, items, errors);
  return {
    ...counts,
    results: results.sort((a, b) => a.row - b.row),
    errors: presentErrors(ctx, errors),
  };
}
