import { stageOf } from '@rafiq/rules/preApprovals/state';
import { useNow } from '../../../api/clock';
import { freshest } from '../../../api/freshest';
import { useApi, useApiList } from '../../../api/queries';
import { useFamily } from '../../../hooks/useFamily';
import { LISTS } from './lists';

export function usePreApprovals(view) {
  const { member } = useFamily();
  return useApiList('/pre-approvals', { memberId: member.id, ...LISTS[view] });
}

export const usePreApproval = id =>
  freshest(useApi(`/pre-approvals/${id}`), id, [
    usePreApprovals('active'),
    usePreApprovals('past'),
  ]);

/** Worked out on the phone, so that a kept copy turns overdue or expired by itself. */
export function useStage(preApproval) {
  const now = useNow();
  return stageOf(preApproval, now, useFamily().today);
}
