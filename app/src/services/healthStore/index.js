import { Platform } from 'react-native';
import { isLinked } from './isLinked';

/**
 * @typedef {object} Page What a feed gained and lost since a cursor.
 * @property {object[]} readings As `POST /vitals` takes them.
 * @property {string[]} deleted The `externalId`s of removed records.
 * @property {string[]} sources The apps and devices that wrote the readings.
 * @property {*} cursor JSON from which the next page starts, now or in a later sync.
 * @property {boolean} more
 *
 * @typedef {object} HealthStore
 * @property {'health_connect'|'healthkit'} source
 * @property {{ name: string, kind: string }[]} feeds Those that can hold a dangerous reading first.
 * @property {() => Promise<'available'|'outdated'|'missing'>} status
 * @property {() => Promise<void>} requestAccess
 * @property {() => Promise<{ allowed: string[], background: boolean }>} access The names of the
 *   feeds, and `steps`, that may be read.
 * @property {() => void} openSettings
 * @property {(feed, cursor, since: Date) => Promise<Page>} readPage
 * @property {(from: Date, to: Date) => Promise<{ date, value, sources }[]>} dailySteps The store's
 *   own total for each of the phone's days, in which a walk that two devices saw counts once.
 */

/**
 * The phone's health store. `store` is there only when `status` is `available`. The libraries are
 * loaded late because each throws on import when its native module is missing.
 *
 * @returns {Promise<{ status: string, store?: HealthStore }>}
 */
export async function openHealthStore() {
  if (!(await isLinked())) return { status: 'missing' };
  const adapter = Platform.OS === 'ios' ? import('./healthKit') : import('./healthConnect');
  const store = (await adapter).default;
  const status = await store.status();
  return status === 'available' ? { status, store } : { status };
}
