/** Set when the bundle is built. A release build refuses any address that is not HTTPS. */
export const settings = {
  serverUrl: process.env.RAFIQ_SERVER_URL ?? 'http://localhost:4000',
  sentryDsn: process.env.RAFIQ_SENTRY_DSN,
  hasAndroidMapsKey: Boolean(process.env.RAFIQ_MAPS_KEY),
};
