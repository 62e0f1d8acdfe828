import { HOUR } from '@rafiq/rules/common/calendar';
import { Problem } from '@rafiq/rules/common/problem';
import { field, joi } from '@rafiq/rules/common/schema';
import { staff } from '../core/access.js';
import { listQuery, page } from '../core/page.js';
import * as benefits from './kinds/benefits.js';
import * as claims from './kinds/claims.js';
import * as members from './kinds/members.js';
import * as providers from './kinds/providers.js';
import { mergeStaged } from './merge.js';
import { headingKey } from './read/header.js';
import { stageFile } from './staging.js';
import texts from './texts.js';
import { acceptFiles, FILE_TYPES } from './upload.js';

const KINDS = { members, benefits, providers, claims };
const IMPORTERS = [...new Set(Object.values(KINDS).flatMap(kind => kind.roles))];

/** Reads `name=name_en,code=id` into `{ name: 'name_en', code: 'id' }`. */
const mappingField = kind =>
  field.text(2000).custom(text => {
    const columns = Object.keys(kind.row.describe().keys);
    const pairs = text.split(',').map(pair => {
      const [ours, theirs] = pair.split(/=(.*)/);
      const name = columns.find(column => headingKey(column) === headingKey(ours));
      if (!name || !theirs) throw new Problem('importMapping', { columns: columns.join(', ') });
      return [name, theirs];
    });
    return Object.fromEntries(pairs);
  });

const importRoute = ([name, kind]) => ({
  method: 'POST',
  url: `/staff/imports/${name}`,
  summary: `Import ${name} from CSV or xlsx. A file with any error changes nothing.`,
  office: { command: `import ${name}`, progress: '/staff/imports/runs' },
  access: staff(kind.roles),
  file: { types: FILE_TYPES },
  query: joi.object({
    dryRun: joi.boolean().default(false).description('Show what would change, and change nothing'),
    columns: mappingField(kind).description('Headings that differ, as ours=theirs,ours=theirs'),
    dateOrder: field.oneOf(['dmy', 'mdy']).description('How to read 03/04/1990'),
    decimalMark: field.oneOf(['point', 'comma']).description('How to read 1,250 and 1.250'),
    sheet: field.text(64).description('The sheet to read, if several have the columns'),
    id: field.id().description('An id for this run, to follow its progress'),
  }),
  prepare: ctx => stageFile(ctx, name, kind),
  handler: ctx => mergeStaged(ctx, name, kind),
});

const runRoutes = [
  {
    method: 'GET',
    url: '/staff/imports/runs',
    summary: 'Imports, newest first, with the progress of those that are running',
    office: {
      command: 'import runs',
      columns: ['createdAt', 'kind', 'staffName', 'dryRun', 'status', 'rows', 'created', 'updated'],
    },
    access: staff(IMPORTERS),
    audited: false,
    query: listQuery({ id: field.id() }),
    handler: ({ db, query }) =>
      page(
        db
          .selectFrom('importRuns')
          .selectAll()
          .$if(Boolean(query.id), runs => runs.where('id', '=', query.id)),
        query,
      ),
  },
];

/** A process that died in an import leaves its parked rows behind. */
const clearInterrupted = {
  name: 'interrupted imports',
  due: ({ db, now }) =>
    db
      .selectFrom('importRuns')
      .select('id')
      .where('status', 'in', ['reading', 'saving'])
      .where('createdAt', '<', new Date(now - 6 * HOUR)),
  async run({ db }, { id }) {
    await db.deleteFrom('importBatches').where('runId', '=', id).execute();
    await db
      .updateTable('importRuns')
      .set({ status: 'interrupted' })
      .where('id', '=', id)
      .execute();
  },
};

export default {
  routes: [...Object.entries(KINDS).map(importRoute), ...runRoutes],
  texts: [texts],
  sweeps: [clearInterrupted],
  plugin: acceptFiles,
};
