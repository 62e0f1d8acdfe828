import { coverStatus } from '@rafiq/rules/members/cover';
import { useApi } from '../../../api/queries';
import { useFamily } from '../../../hooks/useFamily';

/** The active member's policies. Statuses follow today's date, also on a copy kept offline. */
export function usePolicies() {
  const { member, today } = useFamily();
  const query = useApi('/policies', { memberId: member.id });
  const policies = query.data?.items.map(policy => ({
    ...policy,
    status: coverStatus({ ...policy, suspended: policy.status === 'suspended' }, today),
  }));
  return { query, policies };
}
