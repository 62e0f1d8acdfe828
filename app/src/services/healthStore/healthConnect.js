import {
  SdkAvailabilityStatus,
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';
import { deviceReading } from './deviceReading';

const BACKGROUND = 'BackgroundAccessPermission';

const single = values => record => [{ at: record.time, ...values(record) }];

// A feed's name is its record type.
const FEEDS = [
  {
    name: 'BloodPressure',
    kind: 'bp',
    unit: 'mmHg',
    samples: single(({ systolic, diastolic }) => ({
      value: systolic.inMillimetersOfMercury,
      value2: diastolic.inMillimetersOfMercury,
    })),
  },
  {
    name: 'OxygenSaturation',
    kind: 'spo2',
    unit: '%',
    samples: single(({ percentage }) => ({ value: percentage })),
  },
  {
    name: 'BloodGlucose',
    kind: 'glucose',
    unit: 'mg/dL',
    samples: single(({ level }) => ({ value: level.inMilligramsPerDeciliter })),
  },
  {
    name: 'RestingHeartRate',
    kind: 'hr',
    unit: 'bpm',
    resting: true,
    samples: single(({ beatsPerMinute }) => ({ value: beatsPerMinute })),
  },
  {
    name: 'Weight',
    kind: 'weight',
    unit: 'kg',
    samples: single(({ weight }) => ({ value: weight.inKilograms })),
  },
  {
    name: 'HeartRate',
    kind: 'hr',
    unit: 'bpm',
    samples: ({ samples }) => samples.map(each => ({ at: each.time, value: each.beatsPerMinute })),
  },
];

// Health Connect names a writer only by its package.
const APP_NAMES = {
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.withings.wiscale2': 'Withings',
};

const sourceOf = ({ metadata: { device, dataOrigin } }) =>
  [device?.manufacturer, device?.model].filter(Boolean).join(' ') ||
  (APP_NAMES[dataOrigin] ?? dataOrigin);

const contents = (feed, records) => ({
  readings: records.flatMap(record =>
    feed.samples(record).map(sample => deviceReading(feed, record.metadata.id, sample)),
  ),
  sources: [...new Set(records.map(sourceOf))],
});

// The change log starts when its token is made, so the past is read by time. The token is made
// first, and nothing written meanwhile is missed.
async function startHistory(feed, since) {
  const { nextChangesToken } = await getChanges({ recordTypes: [feed.name] });
  return readHistory(feed, { token: nextChangesToken, after: since.toISOString() });
}

async function readHistory(feed, { token, after, pageToken }) {
  const page = await readRecords(feed.name, {
    timeRangeFilter: { operator: 'after', startTime: after },
    ...(pageToken && { pageToken }),
  });
  return {
    ...contents(feed, page.records),
    deleted: [],
    cursor: page.pageToken ? { token, after, pageToken: page.pageToken } : { token },
    more: Boolean(page.pageToken),
  };
}

async function readChanges(feed, { token }, since) {
  const changes = await getChanges({ changesToken: token });
  if (changes.changesTokenExpired) return startHistory(feed, since);
  const records = changes.upsertionChanges.map(change => change.record);
  // An edited pulse record may have lost samples, so it replaces all that it held.
  const replaced = feed.name === 'HeartRate' ? records.map(record => record.metadata.id) : [];
  return {
    ...contents(feed, records),
    deleted: [...changes.deletionChanges.map(change => change.recordId), ...replaced],
    cursor: { token: changes.nextChangesToken },
    more: changes.hasMore,
  };
}

/** @type {import('.').HealthStore} */
export default {
  source: 'health_connect',
  feeds: FEEDS,

  async status() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED)
      return 'outdated';
    const ready = status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
    return ready ? 'available' : 'missing';
  },

  async requestAccess() {
    const types = [...FEEDS.map(feed => feed.name), 'Steps', 'ReadHealthDataHistory', BACKGROUND];
    await requestPermission(types.map(recordType => ({ accessType: 'read', recordType })));
  },

  async access() {
    const granted = (await getGrantedPermissions()).map(permission => permission.recordType);
    const allowed = FEEDS.map(feed => feed.name).filter(name => granted.includes(name));
    if (granted.includes('Steps')) allowed.push('steps');
    return { allowed, background: granted.includes(BACKGROUND) };
  },

  openSettings: () => openHealthConnectSettings(),

  readPage(feed, cursor, since) {
    if (!cursor) return startHistory(feed, since);
    return cursor.pageToken ? readHistory(feed, cursor) : readChanges(feed, cursor, since);
  },

  async dailySteps(from, to) {
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: from.toISOString(),
        endTime: to.toISOString(),
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    // A day without data comes as 0, and its `startTime` is local time without a zone.
    return days
      .filter(({ result }) => result.COUNT_TOTAL > 0)
      .map(({ result, startTime }) => ({
        date: startTime.slice(0, 10),
        value: result.COUNT_TOTAL,
        sources: result.dataOrigins.flatMap(origin => APP_NAMES[origin] ?? []),
      }));
  },
};
