// All of a phone build that needs no native toolchain: autolinking, both release bundles, bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MOST_BYTECODE = 8 * 1024 * 1024;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const CLI = join(process.cwd(), 'node_modules/react-native/cli.js');

const reactNative = (...args) =>
  execFileSync(process.execPath, [CLI, ...args], {
    cwd: 'app',
    env: { RAFIQ_SERVER_URL: 'https://rafiq.example', ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });

function checkAutolinking() {
  const linked = JSON.parse(reactNative('config')).dependencies;
  for (const name of Object.keys(JSON.parse(readFileSync('app/package.json')).dependencies)) {
    if (name === 'react-native' || !name.includes('react-native')) continue;
    const files = readdirSync(join('node_modules', name));
    const has = {
      android: files.includes('android'),
      ios: files.some(file => file.endsWith('.podspec')),
    };
    for (const platform of Object.keys(has).filter(one => has[one])) {
      assert(linked[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
  console.log(`Autolinking finds all ${Object.keys(linked).length} native libraries.`);
}

function checkBundle(platform, folder) {
  const bundle = join(folder, `${platform}.js`);
  const bytecode = join(folder, `${platform}.hbc`);
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    bundle,
  );
  // As in Gradle's and Xcode's builds, debug data goes to a source map.
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]),
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );
  const { size } = statSync(bytecode);
  console.log(`${platform}: ${(size / 1024 / 1024).toFixed(2)} MB of Hermes bytecode.`);
  assert(size <= MOST_BYTECODE, `${platform}'s bytecode is over 8 MB`);
}

const folder = mkdtempSync(join(tmpdir(), 'rafiq-bundles-'));
try {
  checkAutolinking();
  for (const platform of ['android', 'ios']) checkBundle(platform, folder);
} finally {
  rmSync(folder, { recursive: true });
}
