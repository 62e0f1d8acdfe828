import { useQuery } from '@tanstack/react-query';
import { openHealthStore } from '../../../services/healthStore';
import { notificationsAllowed } from '../../../services/permissions';

async function inspect() {
  const { status, store } = await openHealthStore();
  const notifying = await notificationsAllowed();
  return { status, store, notifying, ...(await store?.access()) };
}

/**
 * The health store's `status`, and what may be read from it. Like every query it is read again when
 * the app returns to the front, as from the store's settings.
 */
export const useHealthStore = () =>
  useQuery({
    queryKey: ['healthStore'],
    queryFn: inspect,
    structuralSharing: false,
    staleTime: 0,
    meta: { keep: false },
  });
