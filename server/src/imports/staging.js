import { randomUUID } from 'node:crypto';
import { Problem } from '@rafiq/rules/common/problem';
import { json } from '../core/db/sql.js';
import { conflict, Refusal } from '../core/errors.js';
import { MAX_LISTED } from './limits.js';
import { readRecords } from './read/records.js';
import { openScratch } from './read/scratch.js';
import { Upload } from './upload.js';

const BATCH = 500;

async function startRun({ db, actor, now, query }, kindName) {
  const run = await db
    .insertInto('importRuns')
    .values({
      id: query.id ?? randomUUID(),
      kind: kindName,
      dryRun: query.dryRun,
      staffName: actor.name,
      createdAt: now,
    })
    .onConflict(existing => existing.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!run) throw conflict('idTaken');
  return run.id;
}

/** Parks batches with the run's progress. One is being stored while the next is read. */
function batchWriter(ctx, kind, runId) {
  let storing;
  return {
    settled: () => storing,
    async park(values, progress) {
      const rows = json(await kind.stage(ctx, values));
      await storing;
      storing = ctx.db
        .with('parked', db => db.insertInto('importBatches').values({ runId, rows }))
        .updateTable('importRuns')
        .set(progress)
        .where('id', '=', runId)
        .execute();
      // A failure is thrown by the next wait.
      storing.catch(() => {});
    },
  };
}

async function stageRows({ config, query }, { kind, file, park }, staged) {
  const { errors, refused } = staged;
  const values = [];
  let rows = 0;
  const options = { ...config, ...query, mapping: query.columns ?? {}, sheetName: query.sheet };
  const noteHeader = ({ cells, names }) =>
    (staged.ignoredColumns = cells.filter((heading, index) => heading && !names[index]));

  for await (const record of readRecords(file, kind, options, noteHeader)) {
    const { row, share, value, raw, problems } = record;
    rows += 1;
    if (value) values.push({ ...value, line: row });
    else refused.push(raw);
    for (const [path, { code, params }] of Object.entries(problems ?? {})) {
      errors.push({ row, column: path.split('.')[0] || null, code, params });
    }
    if (errors.length >= MAX_LISTED) return;
    if (rows % BATCH === 0) {
      await park(values.splice(0), { rows, percentRead: Math.min(100, Math.floor(share * 100)) });
    }
  }
  if (!rows) throw new Problem('importEmpty');
  await park(values, { rows, percentRead: 100, status: 'saving' });
  staged.complete = true;
}

const isRepeat = ({ db, actor, request }) =>
  db
    .selectFrom('idempotency')
    .select('key')
    .where('actorId', '=', actor.id)
    .where('key', '=', request.headers['idempotency-key'] ?? '')
    .executeTakeFirst();

/**
 * The long half of an import, which holds no transaction: reads and checks each row, and parks the
 * rows in batches where any process can see the progress. Nothing that members see changes here.
 */
export async function stageFile(ctx, kindName, kind) {
  const upload = ctx.request.body;
  if (!(upload instanceof Upload)) throw new Refusal(415, 'importNoFile');
  const file = await openScratch();
  try {
    await upload.saveTo(file);
    if (await isRepeat(ctx)) return undefined;
    const staged = { id: await startRun(ctx, kindName), errors: [], refused: [] };
    const { park, settled } = batchWriter(ctx, kind, staged.id);
    await stageRows(ctx, { kind, file, park }, staged).catch(error => {
      if (!(error instanceof Problem)) throw error;
      const { row = null, column = null } = error.params;
      staged.errors.push({ row, column, code: error.code, params: error.params });
    });
    await settled();
    return staged;
  } finally {
    await file.close();
  }
}
