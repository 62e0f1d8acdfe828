import { useApi } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';
import { withUnsent } from './unsent';

/** One request holds the whole family's, so that all of them open offline and have reminders. */
export function useMedications(memberId) {
  const query = useApi('/medications');
  const writes = useUnsent('medication');
  const all = withUnsent(query.data?.items ?? [], writes);
  return {
    query,
    medications: memberId ? all.filter(one => one.memberId === memberId) : all,
    refused: writes.filter(({ refusal }) => refusal),
  };
}
