// Runs every *.test.js below the given folders with Node's test runner. Node 20 takes no globs.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const files = process.argv.slice(2).flatMap(folder =>
  readdirSync(folder, { recursive: true })
    .filter(file => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map(file => join(folder, file)),
);
const { status } = spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
