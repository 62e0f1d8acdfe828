import { sql } from 'kysely';
import { snakeCase } from '../core/db/names.js';
import { lock } from '../core/db/sql.js';
import { applyAllOrNone } from './all-or-none.js';
import { MAX_LISTED } from './limits.js';
import { runAll } from './sql.js';

/** Unpacks a run's batches into the temporary table `incoming`, typed by the kind's `table`. */
async function loadIncoming(ctx, kind, runId) {
  const columns = Object.entries({ ...kind.table, integer: 'line' }).flatMap(([type, names]) =>
    names.split(/\s+/).map(name => ({ name, type })),
  );
  const declared = rename => columns.map(({ name, type }) => `"${rename(name)}" ${type}`).join();
  await runAll(ctx, `create temp table incoming (${declared(snakeCase)}) on commit drop`);
  await sql`
    insert into incoming select r.* from import_batches,
      json_to_recordset(rows) as r (${sql.raw(declared(String))})
    where run_id = ${runId}
  `.execute(ctx.db);
  await runAll(ctx, 'analyze incoming');
}

async function faultsAcrossRows(ctx, kind, refused) {
  const faults = kind.faults(ctx, refused).map(fault => sql`(${fault})`);
  const { rows } = await sql`
    select distinct on (line, "column") * from (${sql.join(faults, sql` union all `)}) faults
    order by line, "column", code limit ${MAX_LISTED}
  `.execute(ctx.db);
  return rows.map(({ line, column, code, other }) => ({
    row: line,
    column,
    code,
    params: { other },
  }));
}

/** The kind's `outcome` has a row per record: `line`, `name`, `is_new` and the changed `fields`. */
async function summarize({ db, query }, { outcome }) {
  const { rows } = await sql`
    with outcome as materialized (${outcome})
    select count(*) filter (where is_new) as created,
      count(*) filter (where not is_new and fields <> '{}') as updated,
      count(*) filter (where not is_new and fields = '{}') as unchanged
    from outcome
  `.execute(db);
  if (!query.dryRun) return rows[0];
  const changes = await sql`
    select line as row, name, case when is_new then 'create' else 'update' end as action,
      case when is_new then '{}' else fields end as fields
    from (${outcome}) outcome where is_new or fields <> '{}'
    order by is_new, line limit ${MAX_LISTED}
  `.execute(db);
  return { ...rows[0], changes: changes.rows };
}

async function mergeAsSet(ctx, kind) {
  const { id, refused, errors } = ctx.prepared;
  // Compiling these statements takes longer than running them.
  await runAll(ctx, 'set local jit = off', `set local work_mem = '32MB'`);
  await loadIncoming(ctx, kind, id);
  await kind.compare?.(ctx);
  errors.push(...(await faultsAcrossRows(ctx, kind, refused)));
  if (errors.length) return undefined;
  const summary = await summarize(ctx, kind);
  if (!ctx.query.dryRun) await kind.apply(ctx);
  return summary;
}

/** For a kind whose rows go through another feature's rules, by its `applyRow`. */
async function mergeRowByRow(ctx, kind) {
  const { id, errors } = ctx.prepared;
  const batches = await ctx.db
    .selectFrom('importBatches')
    .select('rows')
    .where('runId', '=', id)
    .execute();
  const rows = batches.flatMap(batch => batch.rows).sort((a, b) => a.line - b.line);
  const items = rows.map(({ line, ...value }) => ({
    row: line,
    apply: trial => kind.applyRow(trial, value),
  }));
  const { results, ...counts } = await applyAllOrNone(ctx, items, errors);
  const changes = results.filter(({ action }) => action !== 'none').slice(0, MAX_LISTED);
  return { ...counts, changes };
}

/** An answer's `errors`, in the file's order and the caller's language. */
export const presentErrors = ({ t }, errors) =>
  errors
    .sort((a, b) => a.row - b.row)
    .slice(0, MAX_LISTED)
    .map(({ row, column, code, params }) => ({
      row,
      column,
      message: t(`errors.${code}`, params),
    }));

/**
 * The short half of an import, in one write: compares the parked rows with one another and with what
 * is stored, then stores all of them or, after any error, none.
 */
export async function mergeStaged(ctx, kindName, kind) {
  const { id, complete, ignoredColumns = [], errors } = ctx.prepared;
  const { dryRun } = ctx.query;
  await lock(ctx.db, `import ${kindName}`);
  const merge = kind.applyRow ? mergeRowByRow : mergeAsSet;
  const summary = (complete && (await merge(ctx, kind))) || {
    created: 0,
    updated: 0,
    unchanged: 0,
  };

  const { changes, ...counts } = summary;
  const status = errors.length ? 'refused' : 'done';
  await ctx.db.deleteFrom('importBatches').where('runId', '=', id).execute();
  await ctx.db
    .updateTable('importRuns')
    .set({ status, ...counts })
    .where('id', '=', id)
    .execute();
  ctx.audit(`import.${kindName}`, { subjectId: id, data: { status, dryRun, ...counts } });
  return {
    ...counts,
    ...(dryRun && { dryRun, changes }),
    ...(ignoredColumns.length && { ignoredColumns }),
    ...(errors.length >= MAX_LISTED && { moreErrors: true }),
    errors: presentErrors(ctx, errors),
  };
}
