import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { reportCrash } from '../services/crashReports';
import { get } from './client';
import { copiesIn } from './copies';
import { currentVault } from './session';

const KEPT_PAGES = 10;
const OFFLINE_COPY_AGE = 30 * 60_000;

const firstPages = ({ pages, pageParams }) => ({
  pages: pages.slice(0, KEPT_PAGES),
  pageParams: pageParams.slice(0, KEPT_PAGES),
});

const latestFetches = new WeakMap();

/** Shows a query's last answer from the vault while it is fetched, and stores the new one. */
async function persister(fetch, context, query) {
  const own = { outdated: false };
  latestFetches.set(query, own);
  const vault = query.meta?.keep !== false && currentVault();
  if (vault && query.state.data === undefined) {
    const kept = await copiesIn(vault).get(query.queryHash).catch(reportCrash);
    if (kept) query.setData(kept.data, { updatedAt: kept.at, manual: true });
  }
  own.outdated = false;
  const data = await fetch(context);
  if (latestFetches.get(query) !== own) return data;
  // An answer that was on its way during a change may be from before it.
  if (own.outdated) setTimeout(() => invalidate(other => other === query));
  const kept = data?.pages ? firstPages(data) : data;
  if (vault) copiesIn(vault).set(query.queryHash, kept).catch(reportCrash);
  return data;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister,
      networkMode: 'always',
      staleTime: 20_000,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && error.status >= 500,
    },
  },
});

const nullIfMissing = error => {
  if (error.status === 404) return null;
  throw error;
};

const keeping = keep => (keep ? {} : { meta: { keep }, gcTime: 60_000 });

const recordOptions = (path, params = {}, { optional, keep = true, ...options } = {}) => ({
  queryKey: [path, params],
  queryFn: () => (optional ? get(path, params).catch(nullIfMissing) : get(path, params)),
  ...keeping(keep),
  ...options,
});

const listOptions = (path, params = {}, { keep = true, ...options } = {}) => ({
  queryKey: [path, params, 'pages'],
  queryFn: ({ pageParam }) => get(path, { ...params, cursor: pageParam ?? undefined }),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  ...keeping(keep),
  ...options,
});

/**
 * GETs `path`, and keeps the answer for offline use unless `keep` is false, as for a search. With
 * `optional`, a 404 gives null. Other options are react-query's.
 */
export const useApi = (path, params, options) => useQuery(recordOptions(path, params, options));

/** The same for a paged list. Adds `items`, the rows of all pages so far. */
export function useApiList(path, params, options) {
  const query = useInfiniteQuery(listOptions(path, params, options));
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  return { ...query, items };
}

/** Gives the cached answer if it cannot be fetched. */
const orCached = (fetching, { queryKey }) =>
  fetching.catch(error => {
    const cached = queryClient.getQueryData(queryKey);
    if (cached === undefined) throw error;
    return cached;
  });

/** Outside a screen: what `useApi` would show, fetched unless the copy is fresh. */
export function load(path, params, options) {
  const query = recordOptions(path, params, { staleTime: OFFLINE_COPY_AGE, ...options });
  return orCached(queryClient.fetchQuery(query), query);
}

/** Outside a screen: the items that `useApiList` would show. */
export async function loadList(path, params, options) {
  const query = listOptions(path, params, { staleTime: OFFLINE_COPY_AGE, ...options });
  const { pages } = await orCached(queryClient.fetchInfiniteQuery(query), query);
  return pages.flatMap(page => page.items);
}

const refreshListeners = new Set();

/** Calls `listener` whenever anything is marked to be fetched again. Gives its undoing. */
export function onRefresh(listener) {
  refreshListeners.add(listener);
  return () => refreshListeners.delete(listener);
}

function invalidate(predicate) {
  refreshListeners.forEach(listener => listener());
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    if (latestFetches.has(query)) latestFetches.get(query).outdated = true;
  }
  return queryClient.invalidateQueries({ predicate });
}

function isUnder([path, params], address) {
  const [under, filters] = address.split('?');
  const fits = ([name, value]) => !params[name] || params[name] === value;
  return (
    (path === under || path.startsWith(`${under}/`)) &&
    (!filters || filters.split('&').every(filter => fits(filter.split('='))))
  );
}

/**
 * Fetches again whatever is at or below these paths, or everything. A path such as
 * `/twin?memberId=1` spares what was asked with another value.
 */
export const refresh = paths =>
  invalidate(({ queryKey }) => !paths || paths.some(path => isUnder(queryKey, path)));

/** Fetches again only what open screens show. */
export const refreshShown = () => invalidate(query => query.isActive());
