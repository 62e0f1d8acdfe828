import { query } from './sql.js';

/**
 * Gives `load(db, key)`, which gives the rows of `text` whose `keyName` is that key. `$1` is a list
 * of keys: those asked for while a connection is being waited for share one query. Nothing is kept,
 * and the query starts after each of them was asked for, so an answer is never stale.
 */
export function batched(keyName, text) {
  const waiting = new Map();

  async function run(db, byKey) {
    await new Promise(setImmediate);
    const { rows } = await db
      .connection()
      .execute(connection => {
        waiting.delete(db);
        return query(connection, text, [[...byKey.keys()]]);
      })
      .finally(() => waiting.get(db)?.byKey === byKey && waiting.delete(db));
    for (const row of rows) byKey.get(row[keyName]).push(row);
  }

  return async (db, key) => {
    if (!waiting.has(db)) {
      const byKey = new Map();
      waiting.set(db, { byKey, done: run(db, byKey) });
    }
    const { byKey, done } = waiting.get(db);
    byKey.set(key, []);
    await done;
    return byKey.get(key);
  };
}
