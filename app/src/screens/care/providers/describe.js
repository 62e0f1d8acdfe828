export const TYPE_ICONS = {
  hospital: 'hospital-building',
  clinic: 'stethoscope',
  pharmacy: 'pill',
  lab: 'flask-outline',
  optical: 'glasses',
};

/** A provider's type, city and distance, as far as they are known, on one line. */
export function describeProvider(provider, { t, local }) {
  const { type, distanceKm: km } = provider;
  const distance = km !== undefined && t('providers.km', { km: km.toFixed(km < 10 ? 1 : 0) });
  return [t(`providerTypes.${type}`), local(provider, 'city'), distance]
    .filter(Boolean)
    .join(' · ');
}
