import { phone } from '../../phone';

let options = {};

export function init(given) {
  options = given;
}

/** Builds an event in Sentry's shape, and records what `beforeSend` would let out. */
export function captureException(error) {
  console.error(error);
  const frames = [...String(error.stack).matchAll(/at (\S+) \((.*):(\d+):(\d+)\)/g)].map(
    ([, name, filename, line, column]) => ({
      function: name,
      filename,
      lineno: +line,
      colno: +column,
    }),
  );
  const event = {
    level: 'error',
    extra: { ...error },
    exception: { values: [{ type: error.name, value: error.message, stacktrace: { frames } }] },
  };
  phone.record('crash', { event: options.beforeSend ? options.beforeSend(event) : event });
}
