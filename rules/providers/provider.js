import { foldSearch } from '../common/input.js';
import { field, joi } from '../common/schema.js';
import { cityOf } from './places.js';
import texts from './texts.js';

export const PROVIDER_TYPES = Object.keys(texts.providerTypes);
/** What can be booked: each specialty, and vaccination. */
export const SERVICES = Object.keys(texts.services);

export const latitude = () => joi.number().min(-90).max(90);
export const longitude = () => joi.number().min(-180).max(180);

/** A provider as staff or a file give it. `code` is the insurer's own key for it. */
export const providerFields = {
  code: field.text(100).required(),
  type: field.oneOf(PROVIDER_TYPES).lowercase().required(),
  name: field.optionalText().when('nameAr', {
    not: joi.exist(),
    then: joi.required(),
  }),
  nameAr: field.optionalText(),
  specialties: joi.array().items(field.oneOf(SERVICES).lowercase()).max(SERVICES.length),
  tier: field.optionalText(40),
  lat: latitude().required(),
  lng: longitude().required(),
  city: field.optionalText(80),
  cityAr: field.optionalText(80),
  address: field.optionalText(300),
  addressAr: field.optionalText(300),
  hours: field.optionalText(),
  hoursAr: field.optionalText(),
  phone: field.phone().empty(['', null]),
  active: joi.boolean(),
};

/** Every column of the `providers` table but `id`, from checked fields. */
export function providerRow(given) {
  const row = {
    ...Object.fromEntries(Object.keys(providerFields).map(key => [key, given[key] ?? null])),
    ...cityOf(given),
    name: given.name ?? given.nameAr,
    specialties: given.specialties ?? [],
    active: given.active ?? true,
  };
  const labels = [texts.providerTypes[row.type], ...row.specialties.map(s => texts.services[s])];
  const words = [row.name, row.nameAr, row.city, row.cityAr, ...labels.flatMap(Object.values)];
  return { ...row, searchText: foldSearch(words.join(' ')) };
}

/** The words that a provider's `searchText` must all hold. The Arabic article may be left out. */
export const searchWords = query =>
  foldSearch(query)
    .split(/[^\p{L}\p{N}]+/u)
    .map(word => word.replace(/^ال(?=...)/, ''))
    .filter(Boolean);
