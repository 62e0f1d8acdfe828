import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';

// Installing packages clears this folder, so the copy is always of the PGlite in use.
const FOLDER = new URL('../../node_modules/.cache/', import.meta.url);
const COPY = new URL('empty-cluster.tar', FOLDER);

/** A new PGlite's files. Loading them takes a quarter of the time of making them. */
export async function emptyCluster() {
  if (!existsSync(COPY)) {
    const pglite = await PGlite.create();
    const partial = new URL(`${process.pid}.tar`, FOLDER);
    await mkdir(FOLDER, { recursive: true });
    await writeFile(partial, (await pglite.dumpDataDir('none')).stream());
    await rename(partial, COPY);
    await pglite.close();
  }
  return new Blob([await readFile(COPY)]);
}
