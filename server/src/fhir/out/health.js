import { createHash } from 'node:crypto';
import { coded, HL7, referenceTo } from './elements.js';

const LOINC = 'http://loinc.org';
const ICD_10 = /^[A-Z]\d\d(\.\w{1,4})?$/;

/** Each vital's category, LOINC code and name, and its base unit in words and in UCUM. */
const VITALS = {
  hr: ['vital-signs', '8867-4', 'Heart rate', 'beats/minute', '/min'],
  bp: [
    'vital-signs',
    '85354-9',
    'Blood pressure panel with all children optional',
    'mmHg',
    'mm[Hg]',
  ],
  glucose: ['laboratory', '15074-8', 'Glucose [Moles/volume] in Blood', 'mmol/L', 'mmol/L'],
  spo2: ['vital-signs', '2708-6', 'Oxygen saturation in Arterial blood', '%', '%'],
  steps: [
    'activity',
    '55423-8',
    'Number of steps in unspecified time Pedometer',
    'steps',
    '{steps}',
  ],
  weight: ['vital-signs', '29463-7', 'Body weight', 'kg', 'kg'],
};

/** Most readings have no id. This one is the same in every export, so a receiver can tell repeats. */
function idOf({ memberId, kind, takenAt, value, value2, resting }) {
  const hex = createHash('sha256')
    .update([memberId, kind, +takenAt, value, value2, resting].join())
    .digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function observationOf(reading) {
  const [category, code, display, unit, ucum] = VITALS[reading.kind];
  const quantity = value => ({
    valueQuantity: {
      value: Number(value.toFixed(3)),
      unit,
      system: 'http://unitsofmeasure.org',
      code: ucum,
    },
  });
  const { coding } = coded(LOINC, code, display);
  if (reading.kind === 'spo2') coding.push({ system: LOINC, code: '59408-5' });
  if (reading.kind === 'hr' && reading.resting) coding.push({ system: LOINC, code: '40443-4' });
  const pressures = () => [
    { code: coded(LOINC, '8480-6', 'Systolic blood pressure'), ...quantity(reading.value) },
    { code: coded(LOINC, '8462-4', 'Diastolic blood pressure'), ...quantity(reading.value2) },
  ];
  return {
    resourceType: 'Observation',
    id: idOf(reading),
    status: 'final',
    category: [coded(`${HL7}/observation-category`, category)],
    code: { coding },
    subject: referenceTo(reading.memberId),
    effectiveDateTime: reading.takenAt.toISOString(),
    ...(reading.manual && { performer: [referenceTo(reading.memberId)] }),
    ...(reading.kind === 'bp' ? { component: pressures() } : quantity(reading.value)),
  };
}

export function conditionOf(condition) {
  const { id, memberId, name, code, origin, status } = condition;
  const system = ICD_10.test(code) ? 'http://hl7.org/fhir/sid/icd-10' : null;
  return {
    resourceType: 'Condition',
    id,
    clinicalStatus: coded(`${HL7}/condition-clinical`, status),
    verificationStatus: coded(
      `${HL7}/condition-ver-status`,
      origin === 'self' ? 'unconfirmed' : 'confirmed',
    ),
    code: { ...(code && coded(system, code)), text: name },
    subject: referenceTo(memberId),
    onsetDateTime: condition.diagnosedAt,
    abatementDateTime: condition.resolvedAt,
    recordedDate: condition.createdAt,
    asserter: origin === 'self' ? referenceTo(memberId) : null,
  };
}
