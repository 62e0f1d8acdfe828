// The long form of the app's fault test. FAULT_SEED picks another run.
import { execSync } from 'node:child_process';

execSync('npm run test:app -- faults', {
  stdio: 'inherit',
  env: { FAULT_WRITES: '1000', ...process.env },
});
