import { anyOf } from './db/sql.js';

/** The history of each record, oldest first, as a Map from its id to `[{ at, by, event, ...data }]`. */
export async function timelinesOf(db, ids) {
  const rows = await db
    .selectFrom('timeline')
    .selectAll()
    .where(anyOf('subjectId', ids))
    .orderBy('seq')
    .execute();
  const timelines = new Map(ids.map(id => [id, []]));
  for (const { subjectId, at, by, event, data } of rows)
    timelines.get(subjectId).push({ ...data, at, by, event });
  return timelines;
}

export const timelineOf = async (db, id) => (await timelinesOf(db, [id])).get(id);
