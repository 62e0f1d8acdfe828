import * as Sentry from '@sentry/react-native';
import { settings } from '../settings';

const pick = (object = {}, names) =>
  Object.fromEntries(names.filter(name => name in object).map(name => [name, object[name]]));

/** An event with only the allow-listed fields. Messages go too, since they can quote a value. */
const allowListed = event => ({
  ...pick(event, ['event_id', 'timestamp', 'platform', 'level', 'release', 'dist', 'debug_meta']),
  contexts: {
    os: pick(event.contexts?.os, ['name', 'version']),
    device: pick(event.contexts?.device, ['model']),
  },
  exception: {
    values: event.exception?.values?.map(({ type, stacktrace }) => ({
      type,
      stacktrace: {
        frames: stacktrace?.frames?.map(frame =>
          pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']),
        ),
      },
    })),
  },
});

/** Does nothing until a DSN is set. Native crashes are left out: they bypass `beforeSend`. */
export function startCrashReports() {
  Sentry.init({
    dsn: settings.sentryDsn,
    enabled: Boolean(settings.sentryDsn),
    enableNative: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: allowListed,
  });
}

export function reportCrash(error) {
  Sentry.captureException(error);
}
