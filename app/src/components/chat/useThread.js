import { useApi } from '../../api/queries';
import { useFamily } from '../../hooks/useFamily';

/** The active member's thread of a kind, and the query that finds it. */
export function useThread(kind) {
  const query = useApi('/threads', { memberId: useFamily().member.id });
  return { query, thread: query.data?.items.find(one => one.kind === kind) };
}
