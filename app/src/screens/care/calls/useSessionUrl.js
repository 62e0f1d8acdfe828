import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * A page with a short-lived URL. `ask` is called on arrival and on each `retry`, and gives the
 * `session`, with its `url`. `fail` says that the page itself did not work.
 */
export function useSessionUrl(ask) {
  const { data, error, mutate } = useMutation({
    mutationFn: ask,
    networkMode: 'always',
    gcTime: 0,
  });
  const [broken, setBroken] = useState();
  useEffect(() => mutate(), [mutate]);
  const live = Boolean(data?.url) && broken !== data;
  return {
    session: data,
    error,
    state: live ? 'live' : data || error ? 'failed' : 'asking',
    fail: () => setBroken(data),
    retry: () => mutate(),
  };
}
