import { coverOn } from '@rafiq/rules/members/cover';
import { useApi } from '../../../../api/queries';

/**
 * A patient's periods of cover, and the benefits of the one that holds the service date. Until that
 * period's are known, the current ones can be chosen from, but `exact` is false.
 */
export function useCover(memberId, serviceDate) {
  const covers = useApi('/policies', { memberId }).data?.items.map(policy => ({
    ...policy,
    suspended: policy.status === 'suspended',
  }));
  const current = useApi('/benefits', { memberId }).data?.items ?? [];
  const cover = covers && coverOn(covers, serviceDate);
  const isEarlier = Boolean(cover) && current.length > 0 && cover.id !== current[0].policyId;
  const earlier = useApi(
    '/benefits',
    { memberId, date: cover?.endDate },
    { enabled: isEarlier },
  ).data;
  return {
    covers,
    benefits: (isEarlier && earlier?.items) || current,
    exact: !isEarlier || Boolean(earlier),
  };
}
