import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { createDatabase, needsPostgres } from '../../../testing/server.js';
import { batched } from './batch.js';
import { connect } from './connect.js';

const { db, close } = await connect(
  { databaseUrl: await createDatabase(), databasePool: 1, inMemory: true },
  console.error,
);
after(close);
await sql`create table notes (note_no integer primary key, full_text text, data jsonb)`.execute(db);
beforeEach(() => db.deleteFrom('notes').execute());

const add = (to, noteNo, more) =>
  to
    .insertInto('notes')
    .values({ noteNo, ...more })
    .execute();
const notes = () => db.selectFrom('notes').selectAll().where('noteNo', '>', 0).execute();
const adding = noteNo => ({ sql: 'insert into notes values ($1)', parameters: [noteNo] });

test('columns are camelCase and JSON keys are left alone, on a first run and a later one', async () => {
  const note = { fullText: 'نص', data: { snake_key: 1 } };
  await add(db, 1, note);
  assert.deepEqual(await notes(), [{ noteNo: 1, ...note }]);
  assert.deepEqual(await notes(), [{ noteNo: 1, ...note }]);
});

test('statements that are not waited for run in order, and are committed', async () => {
  const seen = await db.pipelined(async (trx, send) => {
    send(trx.insertInto('notes').values({ noteNo: 1 }));
    const rows = await trx.selectFrom('notes').selectAll().execute();
    send(adding(2));
    return rows;
  });
  assert.equal(seen.length, 1);
  assert.equal((await notes()).length, 2);
});

test('a failure anywhere undoes the whole transaction, and is reported as itself', async () => {
  const together = trx => Promise.all([add(trx, 1), add(trx, 1), add(trx, 2)]);
  const twice = (_trx, send) => [1, 1].map(adding).forEach(send);
  for (const work of [
    together,
    trx => together(trx).catch(() => {}),
    twice,
    (trx, send) => twice(trx, send) ?? add(trx, 2),
  ]) {
    await assert.rejects(db.pipelined(work), { code: '23505' });
  }
  const unsendable = (_trx, send) => [1, { big: 1n }].map(adding).forEach(send);
  await assert.rejects(db.pipelined(unsendable), TypeError);
  assert.deepEqual(await notes(), []);
});

test('a statement that comes after its transaction is refused', async () => {
  const trx = await db.pipelined(own => own);
  await assert.rejects(add(trx, 1), /had ended/);
});

test('keys asked for together each get their own rows, and none is remembered', async () => {
  const load = batched('noteNo', 'select note_no, full_text from notes where note_no = any($1)');
  await Promise.all([add(db, 1, { fullText: 'a' }), add(db, 2, { fullText: 'b' })]);
  const found = await Promise.all([2, 3, 1, 2].map(key => load(db, key)));
  assert.deepEqual(
    found.map(rows => rows.map(row => row.fullText)),
    [['b'], [], ['a'], ['b']],
  );
  await assert.rejects(load(db, 'not a number'), { code: '22P02' });
  await db.deleteFrom('notes').execute();
  assert.deepEqual(await load(db, 1), []);
});

test(
  'a column added under a running process costs one request a connection',
  needsPostgres,
  async () => {
    await add(db, 1);
    await notes();
    await sql`alter table notes add column added_later text`.execute(db);
    await assert.rejects(notes(), { code: '0A000' });
    assert.equal((await notes())[0].addedLater, null);
  },
);
