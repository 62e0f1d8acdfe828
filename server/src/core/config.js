import { resolve } from 'node:path';
import { field, joi } from '@rafiq/rules/common/schema';
import { StartError } from './errors.js';

/** A setting that holds a comma-separated list. */
export const listSetting = item =>
  joi.any().custom(text =>
    joi.attempt(
      text.split(',').map(part => part.trim()),
      joi.array().items(item),
    ),
  );

/** Marks a setting that the app is told about, under `insurer` in `GET /me`. */
export const shared = schema => schema.meta({ shared: true });

const inProduction = schema => schema.when('$production', { is: true, then: joi.required() });
const httpUrl = () => joi.string().uri({ scheme: ['http', 'https'] });
const withBucket = schema => schema.when('S3_URL', { is: joi.exist(), then: joi.required() });
const timeZone = zone =>
  new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone;

const CORE_SETTINGS = {
  PORT: joi.number().port().default(4000),
  HOST: joi.string().default('0.0.0.0'),
  DATA_DIR: joi.string().default('data'),
  DATABASE_URL: inProduction(joi.string()),
  DATABASE_POOL: joi.number().integer().min(4).default(10),
  SECRET_KEY: inProduction(joi.string().min(32)),
  SMS_URL: inProduction(httpUrl()),
  SMS_TOKEN: joi.string(),
  S3_URL: httpUrl(),
  S3_REGION: joi.string().default('us-east-1'),
  S3_ACCESS_KEY: withBucket(joi.string()),
  S3_SECRET_KEY: withBucket(joi.string()),
  LOG_LEVEL: field.oneOf(['silent', 'error', 'warn', 'info']).default('warn'),
  INSURER_NAME: shared(inProduction(joi.string()).default('Palm Mutual (invented)')),
  INSURER_NAME_AR: shared(inProduction(joi.string()).default('تعاونية النخيل (اسم مبتكر)')),
  COUNTRY: shared(joi.string().uppercase().length(2).default('SA')),
  CURRENCY: shared(field.currency().default('SAR')),
  TIME_ZONE: shared(joi.string().custom(timeZone).default('Asia/Riyadh')),
  WEEKEND: shared(
    listSetting(joi.number().integer().min(0).max(6))
      .custom(days => joi.attempt(days, joi.array().max(3)))
      .default([5, 6]),
  ),
  HOLIDAYS: shared(listSetting(field.date()).default([])),
  EMERGENCY_NUMBER: shared(joi.string().pattern(/^\d+$/).default('997')),
};

const camelCase = name => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Reads the core's and every feature's settings. `CLAIM_DAYS` becomes `config.claimDays`. */
export function readConfig({ mode, env, features }) {
  const settings = Object.assign({}, CORE_SETTINGS, ...features.map(f => f.settings));
  const given = Object.fromEntries(
    Object.keys(settings).map(name => [name, env[name] || undefined]),
  );
  const { value, error } = joi
    .object(settings)
    .validate(given, { abortEarly: false, context: { production: mode === 'production' } });
  if (error) {
    // Joi's own messages can quote the value, which may be a secret.
    const faults = error.details.map(({ path, type, context }) => {
      if (type === 'any.required') return `${path[0]} is missing`;
      return `${path[0]} ${type === 'string.min' ? `needs ${context.limit} characters` : 'is not valid'}`;
    });
    throw new StartError(`Check the settings: ${faults.join('; ')}.`);
  }
  const pick = names => Object.fromEntries(names.map(name => [camelCase(name), value[name]]));
  const names = Object.keys(settings);
  const config = pick(names);
  return {
    ...config,
    mode,
    host: mode === 'demo' ? '127.0.0.1' : config.host,
    // Invented members' files never go to a bucket that the shell's settings may name for production.
    s3Url: mode === 'demo' ? undefined : config.s3Url,
    dataDir: resolve(config.dataDir),
    calendar: { timeZone: config.timeZone, weekend: config.weekend, holidays: config.holidays },
    insurer: pick(names.filter(name => settings[name].$_terms.metas.some(meta => meta.shared))),
  };
}
