import { call } from './call.js';

const EVERY_MS = 2000;

/** Writes a long run's progress to standard error, until the function that it gives is called. */
export function showProgress(url, id, options) {
  let last;
  const timer = setInterval(async () => {
    // The run's own request reports any failure, so a missed update needs no message.
    const answer = await call({ method: 'GET', url }, { args: [], query: { id } }, options).catch(
      () => undefined,
    );
    const run = answer?.items[0];
    if (!run || !['reading', 'saving'].includes(run.status)) return;
    const line =
      run.status === 'reading'
        ? `Checked ${run.rows} rows (${run.percentRead}%)`
        : `Comparing and saving ${run.rows} rows`;
    if (line !== last) console.error((last = line));
  }, EVERY_MS);
  return () => clearInterval(timer);
}
