import { randomUUID } from 'node:crypto';
import { StartError } from '../core/errors.js';

/**
 * Leaves a mark in the file store at the first start, and looks for it at every later one. Without
 * it, a second machine with a folder of its own would accept receipts that no other could read.
 */
export function checkStore({ db, store, config }) {
  return db.transaction().execute(async trx => {
    const { storeMark } = await trx
      .selectFrom('installation')
      .select('storeMark')
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (!storeMark) {
      const mark = randomUUID();
      await store.put(`installation/${mark}`, Buffer.from(mark));
      return trx.updateTable('installation').set({ storeMark: mark }).execute();
    }
    return store.get(`installation/${storeMark}`).catch(error => {
      if (error.code !== 'ENOENT') throw error;
      const place = config.s3Url ? 'The bucket at S3_URL' : `The folder ${config.dataDir}`;
      throw new StartError(
        `${place} does not hold this database's files. Every process needs the same S3_URL, or on one machine the same DATA_DIR.`,
      );
    });
  });
}
