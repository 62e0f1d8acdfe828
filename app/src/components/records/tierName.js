import texts from './texts';

/** A network tier is the insurer's own word. The usual ones are translated. */
export function tierName(t, tier) {
  const key = tier?.toLowerCase();
  return Object.hasOwn(texts.records.tiers, key) ? t(`records.tiers.${key}`) : tier;
}
