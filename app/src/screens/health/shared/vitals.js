import { rank, SEVERITIES } from '@rafiq/rules/vitals/alerts';
import { seenBy } from '@rafiq/rules/vitals/episodes';
import { THRESHOLD_RULES } from '@rafiq/rules/vitals/thresholds';

export const VITAL_ICONS = {
  hr: 'heart-pulse',
  bp: 'gauge',
  glucose: 'water-outline',
  spo2: 'lungs',
  steps: 'walk',
  weight: 'scale-bathroom',
};

export const SEVERITY_TONES = { info: 'info', warn: 'waiting', urgent: 'refused' };

/** The worst severity that the fixed thresholds give a reading on its own, if any. */
export function severityOf(reading, age) {
  const ranks = THRESHOLD_RULES.filter(rule => seenBy(rule, reading)).map(rule =>
    rank(rule.judge(reading, [], age)),
  );
  return SEVERITIES[Math.max(-1, ...ranks)];
}

/** The risk band, or `unknown` while only age speaks for it: no data must not read as low risk. */
export const bandOf = ({ risk, vitals }) =>
  vitals.some(({ latest }) => latest) || risk.breakdown.some(({ type }) => type !== 'age')
    ? risk.band
    : 'unknown';

export const bandName = (band, t) =>
  t(band === 'unknown' ? 'risk.unknown' : `twin.risk.bands.${band}`);

export const vitalOptions = t =>
  Object.entries(VITAL_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`twin.vitals.${value}`),
  }));
