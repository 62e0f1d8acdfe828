// Preloaded into a server under test: while the file FULL_DISK exists, no write to a file succeeds.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

for (const name of ['writeSync', 'writeFileSync']) {
  const write = fs[name];
  fs[name] = (target, ...rest) => {
    const isFile = typeof target === 'string' || fs.fstatSync(target).isFile();
    if (isFile && fs.existsSync(process.env.FULL_DISK)) {
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    }
    return write(target, ...rest);
  };
}
syncBuiltinESMExports();
