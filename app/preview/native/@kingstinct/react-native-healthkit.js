import { changesAfter, healthStandIn, mayRead, stepTotals } from '../../health/store';

const PREFIX = 'HKQuantityTypeIdentifier';

// Each type, with the factor from the stand-in's values to every unit that it can be asked for.
const QUANTITIES = {
  HeartRate: ['hr', { 'count/min': 1 }],
  RestingHeartRate: ['resting', { 'count/min': 1 }],
  BloodGlucose: ['glucose', { 'mg/dL': 1, 'mmol<180.15588000005408>/l': 1 / 18.015588 }],
  OxygenSaturation: ['spo2', { '%': 0.01 }],
  BodyMass: ['weight', { kg: 1, lb: 1 / 0.45359237 }],
};

const sourceNamed = name => ({ name, bundleIdentifier: 'example.demo.health' });

const toSample = ({ id, at, device }) => ({
  uuid: id,
  startDate: new Date(at),
  endDate: new Date(at),
  sourceRevision: { source: sourceNamed(device) },
  metadata: {},
});

/** A type that the member refused reads as empty; one never asked for is an error. */
function allowed(type) {
  if (!healthStandIn.state.asked) throw new Error('Authorization not determined');
  return mayRead(type);
}

function anchored(type, { anchor, limit, filter }) {
  const position = JSON.parse(anchor ?? '{}');
  const page = allowed(type)
    ? changesAfter(type, position, limit || Infinity, Number(filter?.date?.startDate ?? 0))
    : { records: [], removed: [], position };
  return {
    records: page.records,
    deletedSamples: page.removed.map(uuid => ({ uuid })),
    newAnchor: JSON.stringify(page.position),
  };
}

export const isHealthDataAvailable = () => healthStandIn.state.status === 'available';

export async function requestAuthorization({ toRead }) {
  const disallowed = toRead.find(type => !type.startsWith(PREFIX));
  if (disallowed) throw new Error(`Authorization to read ${disallowed} is disallowed`);
  healthStandIn.set({ asked: true });
  return true;
}

export async function queryQuantitySamplesWithAnchor(quantityType, { unit, ...query }) {
  const [type, factors] = QUANTITIES[quantityType.replace(PREFIX, '')];
  if (!factors[unit]) throw new Error(`Unit ${unit} is incompatible with ${quantityType}`);
  const { records, ...rest } = anchored(type, query);
  const samples = records.map(record => ({
    ...toSample(record),
    quantityType,
    quantity: record.value * factors[unit],
    unit,
  }));
  return { samples, ...rest };
}

export async function queryCorrelationSamplesWithAnchor(correlationType, query) {
  const { records, ...rest } = anchored('bp', query);
  const part = (name, quantity) => ({ quantityType: PREFIX + name, quantity, unit: 'mmHg' });
  const correlations = records.map(record => ({
    ...toSample(record),
    correlationType,
    objects: [
      part('BloodPressureDiastolic', record.value2),
      part('BloodPressureSystolic', record.value),
    ],
  }));
  return { correlations, ...rest };
}

export async function queryStatisticsCollectionForQuantity(_type, _sums, anchor, _every, options) {
  const days = allowed('steps') ? stepTotals(anchor, options.filter.date.endDate) : [];
  return days
    .filter(day => day.total > 0)
    .map(({ start, end, total, devices }) => ({
      startDate: start,
      endDate: end,
      sumQuantity: { unit: 'count', quantity: total },
      sources: devices.map(sourceNamed),
    }));
}
