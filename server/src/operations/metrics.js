import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { sameSecret } from '../core/crypto.js';
import { signInRequired } from '../core/errors.js';

/** Serves this process's Prometheus metrics. Labels are route patterns and names, never ids. */
export function addMetrics(app, services) {
  const { config, pool, jobs, realtime, onError } = services;
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'rafiq_http_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'none';
    requests.labels(request.method, route, reply.statusCode).observe(reply.elapsedTime / 1000);
    done();
  });

  const errors = new Counter({
    name: 'rafiq_errors_total',
    help: 'Errors that were logged, by what failed',
    labelNames: ['what'],
    registers,
  });
  services.onError = (error, what) => {
    errors.labels(what).inc();
    onError(error, what);
  };

  const gauge = (name, help, label, read) =>
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers,
      async collect() {
        this.reset();
        for (const [key, value] of await read()) this.labels(key).set(value);
      },
    });
  gauge('rafiq_sockets', 'Phones connected to this process', 'state', () => [
    ['connected', realtime.io.sockets.sockets.size],
  ]);
  gauge('rafiq_database_connections', 'This process’s pool', 'state', () =>
    Object.entries(pool.usage()),
  );
  // The other metrics matter most when the database is away.
  gauge('rafiq_jobs_waiting', 'Jobs that wait, across all processes', 'queue', () =>
    jobs.waiting().catch(() => []),
  );

  app.get('/metrics', (request, reply) => {
    if (!sameSecret(request.headers.authorization ?? '', `Bearer ${config.metricsToken}`)) {
      throw signInRequired();
    }
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
