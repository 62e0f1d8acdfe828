import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const pathOf = (relative, base = import.meta.url) => fileURLToPath(new URL(relative, base));
const SOURCES = [pathOf('..'), pathOf('..', import.meta.resolve('@rafiq/rules/common/schema'))];
const CACHE = pathOf('../../../node_modules/.cache/rafiq/office.json');

function digestOfSources() {
  const hash = createHash('sha256');
  for (const folder of SOURCES) {
    for (const file of readdirSync(folder, { recursive: true })) {
      if (file.endsWith('.js')) hash.update(readFileSync(join(folder, file)));
    }
  }
  return hash.digest('hex');
}

async function save(catalogue) {
  const draft = `${CACHE}.${process.pid}`;
  await mkdir(dirname(CACHE), { recursive: true });
  await writeFile(draft, JSON.stringify(catalogue));
  await rename(draft, CACHE);
}

/**
 * The commands. Describing them loads the whole server, so the result is kept until a source file
 * changes. Where it cannot be kept, as in a read-only installation, each command is only slower.
 */
export async function loadCommands() {
  const digest = digestOfSources();
  const kept = await readFile(CACHE, 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (kept?.digest === digest) return kept.commands;
  const commands = await (await import('./describe.js')).describeCommands();
  await save({ digest, commands }).catch(() => {});
  return commands;
}
