export const HL7 = 'http://terminology.hl7.org/CodeSystem';

export const coded = (system, code, display) => ({ coding: [{ system, code, display }] });
export const referenceTo = id => ({ reference: `urn:uuid:${id}` });

/** FHIR has no null and no empty list, so a JSON replacer leaves both out. */
export const withoutBlanks = (_, value) =>
  value === null || value?.length === 0 ? undefined : value;
