import { daysLeft, isUsable } from '@rafiq/rules/preApprovals/state';
import { useNow } from '../../../api/clock';
import { useFamily } from '../../../hooks/useFamily';
import { useText } from '../../../hooks/useText';
import { LOOKS } from './looks';
import { useStage } from './queries';

/** A pre-approval's stage, its look, and in `line` the one fact that matters at that stage. */
export function useStanding(preApproval) {
  const { t, date } = useText();
  const { today } = useFamily();
  const now = useNow();
  const stage = useStage(preApproval);
  const { dueAt, validFrom, validTo, decidedAt, cancelledOn, updatedAt } = preApproval;

  function lineOf() {
    if (stage === 'pending' || stage === 'overdue') {
      const isToday = new Date(dueAt).toDateString() === now.toDateString();
      return t(`preApprovals.line.${stage}`, { time: date(dueAt, isToday ? 'time' : 'dateTime') });
    }
    if (stage === 'waiting') return t('preApprovals.line.waiting');
    if (isUsable(stage)) {
      return validFrom > today
        ? t('preApprovals.line.starts', { date: date(validFrom, 'shortDate') })
        : t('preApprovals.daysLeft', { count: daysLeft(preApproval, today) });
    }
    const day = { expired: validTo, cancelled: cancelledOn, rejected: decidedAt, used: updatedAt };
    return t(`preApprovals.line.${stage}`, { date: date(day[stage], 'shortDate') });
  }

  return { stage, ...LOOKS[stage], label: t(`preApprovals.stage.${stage}`), line: lineOf() };
}
