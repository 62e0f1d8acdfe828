import { format } from 'date-fns';
import { changesAfter, endOfLog, healthStandIn, mayRead, stepTotals } from '../health/store';

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

const ORIGIN = 'example.demo.health';
const TYPES = {
  HeartRate: 'hr',
  RestingHeartRate: 'resting',
  BloodPressure: 'bp',
  BloodGlucose: 'glucose',
  OxygenSaturation: 'spo2',
  Weight: 'weight',
  Steps: 'steps',
  BackgroundAccessPermission: 'background',
};

const FIELDS = {
  hr: (time, value) => ({
    startTime: time,
    endTime: time,
    samples: [{ time, beatsPerMinute: value }],
  }),
  resting: (time, value) => ({ time, beatsPerMinute: value }),
  bp: (time, value, value2) => ({
    time,
    systolic: { inMillimetersOfMercury: value },
    diastolic: { inMillimetersOfMercury: value2 },
  }),
  glucose: (time, value) => ({
    time,
    level: { inMillimolesPerLiter: value / 18, inMilligramsPerDeciliter: value },
  }),
  spo2: (time, value) => ({ time, percentage: value }),
  weight: (time, value) => ({ time, weight: { inKilograms: value, inPounds: value / 0.45359237 } }),
};

const toRecord = ({ id, type, at, value, value2, device }) => ({
  ...FIELDS[type](new Date(at).toISOString(), value, value2),
  metadata: { id, dataOrigin: ORIGIN, device: { type: 0, manufacturer: null, model: device } },
});

let initialized = false;
const failure = (code, message) => Object.assign(new Error(message), { code });

function checkClient() {
  if (!initialized) {
    throw failure('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  }
}

function readable(recordType) {
  checkClient();
  if (!mayRead(TYPES[recordType])) throw failure('PERMISSION_ERROR', `Cannot read ${recordType}`);
  return TYPES[recordType];
}

export const getSdkStatus = async () =>
  ({ missing: 1, outdated: 2, available: 3 })[healthStandIn.state.status];

export async function initialize() {
  initialized = true;
  return true;
}

export async function getGrantedPermissions() {
  checkClient();
  return Object.keys(TYPES)
    .filter(recordType => mayRead(TYPES[recordType]))
    .map(recordType => ({ accessType: 'read', recordType }));
}

export async function requestPermission() {
  healthStandIn.set({ asked: true });
  return getGrantedPermissions();
}

/** Stands for a member who allows everything there. */
export const openHealthConnectSettings = () => healthStandIn.set({ asked: true, refused: [] });

export async function readRecords(recordType, { timeRangeFilter, pageToken, pageSize = 1000 }) {
  const since = Date.parse(timeRangeFilter.startTime);
  const page = changesAfter(readable(recordType), JSON.parse(pageToken ?? '{}'), pageSize, since);
  return {
    records: page.records.map(toRecord),
    pageToken: page.more ? JSON.stringify(page.position) : null,
  };
}

export async function getChanges({ changesToken, recordTypes }) {
  const { recordType, ...position } = changesToken
    ? JSON.parse(changesToken)
    : { recordType: recordTypes[0], ...endOfLog() };
  const type = readable(recordType);
  const changesTokenExpired = Boolean(changesToken) && healthStandIn.state.expireTokens;
  const page =
    changesToken && !changesTokenExpired
      ? changesAfter(type, position, 1000)
      : { records: [], removed: [], more: false, position };
  return {
    upsertionChanges: page.records.map(each => ({ record: { ...toRecord(each), recordType } })),
    deletionChanges: page.removed.map(recordId => ({ recordId })),
    nextChangesToken: JSON.stringify({ recordType, ...page.position }),
    hasMore: page.more,
    changesTokenExpired,
  };
}

export async function aggregateGroupByPeriod({ recordType, timeRangeFilter }) {
  readable(recordType);
  const local = date => format(date, "yyyy-MM-dd'T'HH:mm");
  const { startTime, endTime } = timeRangeFilter;
  return stepTotals(new Date(startTime), new Date(endTime)).map(({ start, end, total }) => ({
    result: { COUNT_TOTAL: total, dataOrigins: total ? [ORIGIN] : [] },
    startTime: local(start),
    endTime: local(end),
  }));
}
