import {
  isHealthDataAvailable,
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { deviceReading, phoneDate } from './deviceReading';

const PAGE_SIZE = 2000;

const quantity = name => `HKQuantityTypeIdentifier${name}`;
const SYSTOLIC = quantity('BloodPressureSystolic');
const DIASTOLIC = quantity('BloodPressureDiastolic');
const STEPS = quantity('StepCount');

// A feed's name is its type identifier, and `ask` the unit that HealthKit is asked for.
const PRESSURE = { name: 'HKCorrelationTypeIdentifierBloodPressure', kind: 'bp', unit: 'mmHg' };
const QUANTITIES = [
  // HealthKit's percentages run from 0 to 1.
  { name: quantity('OxygenSaturation'), kind: 'spo2', unit: '%', ask: '%', scale: 100 },
  { name: quantity('BloodGlucose'), kind: 'glucose', unit: 'mg/dL', ask: 'mg/dL' },
  { name: quantity('RestingHeartRate'), kind: 'hr', unit: 'bpm', ask: 'count/min', resting: true },
  { name: quantity('BodyMass'), kind: 'weight', unit: 'kg', ask: 'kg' },
  { name: quantity('HeartRate'), kind: 'hr', unit: 'bpm', ask: 'count/min' },
];
const FEEDS = [PRESSURE, ...QUANTITIES];

// A correlation's parts come in the unit that the member prefers in the Health app.
const MMHG_PER = { mmHg: 1, kPa: 7.50062 };

function pressureOf({ objects }, type) {
  const part = objects.find(each => each.quantityType === type);
  return part && part.quantity * MMHG_PER[part.unit];
}

const valuesOf = (feed, sample) =>
  feed === PRESSURE
    ? { value: pressureOf(sample, SYSTOLIC), value2: pressureOf(sample, DIASTOLIC) }
    : { value: sample.quantity * (feed.scale ?? 1) };

/** @type {import('.').HealthStore} */
export default {
  source: 'healthkit',
  feeds: FEEDS,

  status: async () => (isHealthDataAvailable() ? 'available' : 'missing'),

  // Asking for the correlation itself, and not its two parts, throws.
  async requestAccess() {
    const toRead = [SYSTOLIC, DIASTOLIC, STEPS, ...QUANTITIES.map(feed => feed.name)];
    await requestAuthorization({ toRead });
  },

  // HealthKit never says what was refused: such a type reads as empty.
  access: async () => ({ allowed: [...FEEDS.map(feed => feed.name), 'steps'], background: true }),

  openSettings: () => Linking.openURL('x-apple-health://'),

  async readPage(feed, anchor, since) {
    const query = { anchor, limit: PAGE_SIZE, filter: { date: { startDate: since } } };
    const page = await (feed === PRESSURE
      ? queryCorrelationSamplesWithAnchor(feed.name, query)
      : queryQuantitySamplesWithAnchor(feed.name, { ...query, unit: feed.ask }));
    const samples = page.samples ?? page.correlations;
    const count = samples.length + page.deletedSamples.length;
    return {
      readings: samples.map(sample =>
        deviceReading(feed, sample.uuid, { at: sample.startDate, ...valuesOf(feed, sample) }),
      ),
      deleted: page.deletedSamples.map(sample => sample.uuid),
      sources: [...new Set(samples.map(sample => sample.sourceRevision.source.name))],
      // An empty page keeps the old anchor, so a type that is allowed later brings its history.
      cursor: count ? page.newAnchor : anchor,
      more: count >= PAGE_SIZE,
    };
  },

  async dailySteps(from, to) {
    const days = await queryStatisticsCollectionForQuantity(
      STEPS,
      ['cumulativeSum'],
      from,
      { day: 1 },
      { unit: 'count', filter: { date: { startDate: from, endDate: to } } },
    );
    // A walk across midnight also makes a part-total for the day before `from`.
    return days
      .filter(day => day.sumQuantity?.quantity > 0 && day.startDate >= from)
      .map(day => ({
        date: phoneDate(day.startDate),
        value: Math.round(day.sumQuantity.quantity),
        sources: day.sources.map(source => source.name),
      }));
  },
};
