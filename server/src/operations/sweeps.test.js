import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';
import { runSweeps } from '../core/jobs.js';

const DAY_IN_MINUTES = 24 * 60;

const server = await startTestServer();
after(server.close);
const { db, services } = server;

test('codes, sign-ins, idempotency records and dead imports are cleared only when old', async () => {
  const family = await server.family();
  await server.anonymous.post('/auth/otp/request', { identifier: family.nationalId });
  await server.staff.post(
    '/staff/tokens',
    { name: 'A', roles: ['care'] },
    { 'idempotency-key': 'k' },
  );
  const run = { id: randomUUID(), kind: 'members', dryRun: false, staffName: 'A' };
  await db
    .insertInto('importRuns')
    .values({ ...run, createdAt: services.clock.now() })
    .execute();
  await db.insertInto('importBatches').values({ runId: run.id, rows: '[]' }).execute();
  const tables = ['smsCodes', 'importBatches', 'sessions', 'idempotency'];
  const leftAfter = async minutes => {
    await server.advance(minutes);
    const rows = await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute()));
    return tables.filter((_, index) => rows[index].length);
  };

  assert.deepEqual(await leftAfter(60), tables);
  assert.deepEqual(await leftAfter(89 * DAY_IN_MINUTES), ['sessions', 'idempotency']);
  assert.deepEqual(await leftAfter(3 * DAY_IN_MINUTES), []);
});

test('a long sweep takes turns with the others, and a failing row holds up none', async () => {
  const tokens = Array.from({ length: 120 }, (_, index) => ({
    id: randomUUID(),
    name: index ? 'many' : 'urgent',
    roles: [],
    tokenHash: `hash ${index}`,
    createdAt: services.clock.now(),
  }));
  await db.insertInto('staffTokens').values(tokens).execute();
  const order = [];
  const sweep = name => ({
    name,
    due: ctx => ctx.db.selectFrom('staffTokens').select('id').where('name', '=', name),
    async run(ctx, { id }) {
      if (id === tokens[1].id) throw new Error('broken row');
      order.push(name);
      await ctx.db.deleteFrom('staffTokens').where('id', '=', id).execute();
    },
  });
  const failures = [];
  const features = [{ sweeps: [sweep('many'), sweep('urgent')] }];
  await runSweeps({ ...services, features, onError: error => failures.push(error.message) });
  assert.deepEqual([order.length, order.at(-1), failures], [119, 'many', ['broken row']]);
});
