// npm runs `prepare` when it packs Rafiq and when it installs it from git. The package then needs the
// built preview. An ordinary install in a checkout also runs it, and needs nothing.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const { npm_command: command, INIT_CWD: calledFrom } = process.env;
const inOwnCheckout = `${calledFrom}/`.startsWith(`${process.cwd()}/`);

// Standard output is left to npm, which prints the tarball's name there.
const run = script => execFileSync(process.execPath, [script], { stdio: ['ignore', 2, 2] });

if (command === 'pack' || !inOwnCheckout) {
  if (!existsSync('node_modules/@rafiq/rules')) run('scripts/ensure-installed.js');
  run('scripts/build-preview.js');
}
