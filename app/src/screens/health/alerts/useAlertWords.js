import { describeAlert } from '@rafiq/rules/vitals/describe';
import { useText } from '../../../hooks/useText';
import { useUnits } from '../shared/useRecord';

/** An alert in words, and their `unit`: the one that it was typed in, or else the member's. */
export function useAlertWords(alert) {
  const { t } = useText();
  const preferred = useUnits()(alert.vital);
  const unit = alert.facts.source === 'manual' ? alert.facts.unit : preferred;
  return { ...describeAlert(alert, t, { [alert.vital]: unit }), unit };
}
