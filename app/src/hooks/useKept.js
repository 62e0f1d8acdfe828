import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queries';
import { currentVault } from '../api/session';

const optionsOf = (area, name) => ({
  queryKey: ['kept', area, name],
  queryFn: async () => (await currentVault().get(area, name)) ?? null,
  staleTime: 'static',
  meta: { keep: false },
});

/** A value that lives only on this phone, encrypted, such as a draft. Null if there is none. */
export const readKept = (area, name) => queryClient.fetchQuery(optionsOf(area, name));

/** Stores the value, or removes it if it is null. Screens that show it follow at once. */
export function writeKept(area, name, value) {
  queryClient.setQueryData(optionsOf(area, name).queryKey, value);
  return value === null ? currentVault().remove(area, name) : currentVault().set(area, name, value);
}

/** The same value for a screen. It is undefined while it is read. */
export const useKept = (area, name) => useQuery(optionsOf(area, name)).data;
