import { availableParallelism } from 'node:os';

/**
 * Gives a function that runs a module's default export in a worker thread, so that slow work holds
 * up no request. Threads start when they are needed, and give their memory back when left idle.
 */
export function inThreads(url) {
  let threads;
  return async task => {
    threads ??= import('piscina').then(
      ({ Piscina }) =>
        new Piscina({
          filename: url.href,
          minThreads: 0,
          maxThreads: availableParallelism() > 2 ? 2 : 1,
          idleTimeout: 60_000,
        }),
    );
    return (await threads).run(task);
  };
}
