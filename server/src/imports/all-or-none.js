import { Problem } from '@rafiq/rules/common/problem';
import { MAX_LISTED } from './limits.js';
import { runAll } from './sql.js';

const EFFECTS = ['audit', 'timeline', 'notify', 'emit', 'afterCommit'];

/**
 * Runs each item's `apply(ctx)`, which gives `{ action }`: `create`, `update` or `none`. Refusals are
 * added to `errors` under the item's `row`. After any error, and in a dry run, everything is undone,
 * and members hear of nothing.
 */
export async function applyAllOrNone(ctx, items, errors) {
  const effects = [];
  const trial = { ...ctx };
  for (const name of EFFECTS) trial[name] = (...args) => effects.push(() => ctx[name](...args));
  let results = [];

  await runAll(ctx, 'savepoint trial');
  for (const { row, apply } of items) {
    try {
      results.push({ row, ...(await apply(trial)) });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      for (const [column, { code, params }] of Object.entries(error.fields ?? { '': error })) {
        errors.push({ row, column: column || null, code, params });
      }
      if (errors.length >= MAX_LISTED) break;
    }
  }
  if (errors.length) results = [];
  if (errors.length || ctx.query.dryRun) await runAll(ctx, 'rollback to savepoint trial');
  else for (const effect of effects) effect();

  const count = wanted => results.filter(({ action }) => action === wanted).length;
  return { created: count('create'), updated: count('update'), unchanged: count('none'), results };
}
