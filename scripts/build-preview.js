// Builds the browser preview, unless nothing that goes into it has changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT = join('app', 'preview', 'dist');
const STAMP = join(OUTPUT, '.sources');

const sources = ['app/src', 'app/preview', 'rules']
  .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
  .filter(file => !file.startsWith(OUTPUT) && statSync(file).isFile())
  .concat('app/App.jsx', 'app/index.js', 'package-lock.json')
  .sort();
const digest = sources
  .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  console.error('Building the preview…');
  const { build } = await import('vite');
  await build({ configFile: 'app/preview/vite.config.mjs' });
  writeFileSync(STAMP, digest);
}
