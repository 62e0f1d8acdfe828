import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { createContext } from './context.js';
import { write } from './write.js';

const TICK = 'tick';
const RETRIES = { retryLimit: 6, retryDelay: 5, retryBackoff: true };

/** Handles each due row in a write of its own, so that one failure holds up no other. */
async function runSweep(services, sweep) {
  if (!sweep.due) return write(createContext(services), sweep.run);
  const seen = [];
  for (let found = true; found;) {
    found = false;
    await write(createContext(services), async ctx => {
      const row = await sweep
        .due(ctx)
        .where(({ eb, fn, val }) => eb('id', '<>', fn('all', [val(seen)])))
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (!row) return;
      found = true;
      seen.push(row.id);
      await sweep.run(ctx, row);
    }).catch(error => services.onError(error, `The sweep "${sweep.name}" failed`));
  }
}

/**
 * Deadlines live in the records, so they follow the server's clock and survive restarts. A sweep
 * is `{ name, due(ctx), run(ctx, row) }`: `due` selects the rows whose time has come, and `run`
 * changes one so that it is due no longer. Without `due`, `run` is called once.
 */
export async function runSweeps(services) {
  for (const sweep of services.features.flatMap(feature => feature.sweeps ?? [])) {
    await runSweep(services, sweep);
  }
}

/** pg-boss runs the sweeps each minute, on one process, and retries each feature's `workers`. */
export function createJobs(services) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => services.pool.query(text, values) },
  });
  boss.on('error', error => services.onError(error, 'The job queue failed'));
  const workers = Object.assign({ [TICK]: runSweeps }, ...services.features.map(f => f.workers));
  const workerIds = {};

  return {
    async start() {
      await boss.start();
      for (const [name, work] of Object.entries(workers)) {
        await boss.createQueue(name, name === TICK ? { policy: 'short' } : RETRIES);
        workerIds[name] = await boss.work(name, ([job]) => work(services, job.data));
      }
      await boss.schedule(TICK, '* * * * *');
      await boss.send(TICK);
    },

    /** Queues a job as part of a write. It exists only if the write commits. */
    async enqueue(ctx, name, data) {
      const executeSql = (text, values) =>
        ctx.db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values));
      await boss.send(name, data, { db: { executeSql } });
      ctx.afterCommit(() => boss.notifyWorker(workerIds[name]));
    },

    stop: () => boss.stop({ close: false, timeout: 10_000 }),
  };
}
