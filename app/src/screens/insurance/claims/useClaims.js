import { GRANTED, UNDER_REVIEW } from '@rafiq/rules/claims/moves';
import { foldSearch } from '@rafiq/rules/common/input';
import { useEffect, useMemo } from 'react';
import { get } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { queryClient, useApi, useApiList } from '../../../api/queries';

export const STATUS_GROUPS = {
  reviewing: UNDER_REVIEW,
  waiting: ['info_needed'],
  approved: GRANTED,
  paid: ['paid'],
  rejected: ['rejected'],
};

const LATER_PAGE = 100;

/**
 * Every change fetches all of a list's pages again. So pages after the first are long, and are
 * dropped when the member leaves the list.
 */
function useAllClaims(memberId) {
  useEffect(
    () => () => {
      queryClient.setQueriesData({ queryKey: ['/claims', { memberId }, 'pages'] }, data =>
        data?.pages.length > 1 ? { pages: data.pages.slice(0, 1), pageParams: [null] } : undefined,
      );
    },
    [memberId],
  );
  const queryFn = ({ pageParam: cursor }) =>
    get('/claims', { memberId, ...(cursor && { cursor, limit: LATER_PAGE }) });
  return useApiList('/claims', { memberId }, { queryFn });
}

/** A member's claims. Until the server has filtered them, and offline, the phone filters its copy. */
export function useClaims(memberId, { type, group, search }) {
  const online = useOnline();
  const statuses = STATUS_GROUPS[group];
  const q = foldSearch(search) || undefined;
  const filtering = Boolean(type || statuses || q);
  const all = useAllClaims(memberId);
  const found = useApiList(
    '/claims',
    { memberId, type, status: statuses?.join(), q, limit: LATER_PAGE },
    { keep: false, enabled: filtering && online },
  );
  const near = useMemo(
    () =>
      all.items?.filter(
        claim =>
          (!type || claim.type === type) &&
          (!statuses || statuses.includes(claim.status)) &&
          (!q || foldSearch(`${claim.providerName} ${claim.reference}`).includes(q)),
      ),
    [all.items, type, statuses, q],
  );
  const query = filtering && online ? found : all;
  return {
    query,
    filtering,
    items: (query === found && found.items) || near,
    any: all.items?.length > 0,
  };
}

/** One claim. The offline copy of its member's latest claims stands in while it is the newer. */
export function useClaim(id, memberId) {
  const own = useApi(`/claims/${id}`);
  const copies = useApi('/claims', { memberId, detail: true }, { staleTime: Infinity });
  const copy = copies.data?.items.find(claim => claim.id === id);
  const standsIn = copy && (!own.data || copy.version > own.data.version);
  return standsIn ? { ...own, data: copy, dataUpdatedAt: copies.dataUpdatedAt } : own;
}
