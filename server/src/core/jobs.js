import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { createContext } from './context.js';
import { lock } from './db/sql.js';
import { loggable } from './errors.js';
import { write } from './write.js';

const TICK = 'tick';
const TICK_SECONDS = 60;
const POLL_MS = 2000;
const JOBS_AT_ONCE = 50;
const ROWS_PER_TURN = 100;
/** A job whose process died is tried again once it has expired. */
const RETRIES = { retryLimit: 6, retryDelay: 5, retryBackoff: true, expireInSeconds: 45 };

/** Handles one due row in a write of its own, so that its failure holds up no other. */
async function sweepOne(services, { name, due, run }, { handled, stuck }) {
  let row;
  await write(createContext(services), async ctx => {
    row = await due(ctx)
      .where(({ eb, fn, val }) => eb('id', '<>', fn('all', [val(stuck)])))
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!row) return;
    if (handled.has(row.id)) return stuck.push(row.id);
    handled.add(row.id);
    await run(ctx, row);
  }).catch(error => services.onError(error, `The sweep "${name}" failed`));
  return Boolean(row);
}

/**
 * Deadlines live in the records, so they follow the server's clock and survive restarts. A sweep
 * is `{ name, due(ctx), run(ctx, row) }`: `due` selects the rows whose time has come, and `run`
 * changes one so that it is due no longer. Without `due`, `run` is called once. Sweeps take turns,
 * so that a year's end of expiring policies cannot keep an urgent alert waiting.
 */
export async function runSweeps(services, signal) {
  const sweeps = services.features.flatMap(feature => feature.sweeps ?? []);
  const progress = new Map(sweeps.map(sweep => [sweep, { handled: new Set(), stuck: [] }]));
  for (let first = true, more = true; more && !signal?.aborted; first = false) {
    more = false;
    for (const sweep of sweeps) {
      if (sweep.due) {
        let turn = ROWS_PER_TURN;
        while (turn && (await sweepOne(services, sweep, progress.get(sweep)))) turn -= 1;
        more ||= !turn;
      } else if (first) {
        await write(createContext(services), sweep.run).catch(error =>
          services.onError(error, `The sweep "${sweep.name}" failed`),
        );
      }
    }
  }
}

/** pg-boss gives the sweeps to one process each minute, and retries each feature's `workers`. */
export function createJobs(services) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => services.pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 15,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterDays: 1,
  });
  const report = error => services.onError(error, 'The job queue failed');
  boss.on('error', report);
  const stopping = new AbortController();
  const workers = Object.assign(
    { [TICK]: () => runSweeps(services, stopping.signal) },
    ...services.features.map(feature => feature.workers),
  );
  const wakers = {};
  const loops = [];
  let ticker;

  async function runBatch(name) {
    const jobs = await boss.fetch(name, { batchSize: name === TICK ? 1 : JOBS_AT_ONCE });
    const settle = async job => {
      try {
        await workers[name](services, job.data, job);
      } catch (error) {
        services.onError(error, `The job "${name}" failed`);
        return boss.fail(name, job.id, loggable(error));
      }
      return boss.complete(name, job.id);
    };
    await Promise.all(jobs.map(job => settle(job).catch(report)));
    return jobs.length;
  }

  // pg-boss's own `work` rests after every batch, and ends the process if the database goes away
  // while a job is being marked as done.
  async function work(name) {
    while (!stopping.signal.aborted) {
      const { signal } = (wakers[name] = new AbortController());
      const found = await runBatch(name).catch(report);
      if (!found) await sleep(POLL_MS, null, { signal }).catch(() => {});
    }
  }

  async function openQueues() {
    await boss.start();
    for (const name of Object.keys(workers)) {
      await boss.createQueue(name, name === TICK ? { policy: 'short', retryLimit: 0 } : RETRIES);
    }
  }

  return {
    async start() {
      if (!services.config.databaseUrl) await openQueues();
      else {
        await services.db.transaction().execute(trx => lock(trx, 'queues').then(openQueues));
      }
      await boss.send(TICK);
      const tick = () => boss.send(TICK, null, { singletonSeconds: TICK_SECONDS }).catch(report);
      ticker = setInterval(tick, (TICK_SECONDS / 6) * 1000);
      loops.push(...Object.keys(workers).map(work));
    },

    /** Queues a job as part of a write. It exists only if the write commits. */
    async enqueue(ctx, name, data) {
      const executeSql = (text, values) =>
        ctx.db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values));
      await boss.send(name, data, { db: { executeSql } });
      ctx.afterCommit(() => wakers[name]?.abort());
    },

    /** How many jobs of each kind wait. */
    waiting: () =>
      Promise.all(Object.keys(workers).map(async name => [name, await boss.getQueueSize(name)])),

    /** Lets the jobs that have begun finish. */
    async stop() {
      stopping.abort();
      clearInterval(ticker);
      for (const waker of Object.values(wakers)) waker.abort();
      await Promise.all(loops);
      await boss.stop({ close: false, graceful: false });
    },
  };
}
