import { useApi } from '../../../api/queries';
import { useUnsent } from '../../../api/writes';

/** The saved account's `query`, a change that is still `unsent`, and whether claims `canBePaid`. */
export function useBankAccount() {
  const query = useApi('/bank-account', {}, { optional: true });
  const unsent = useUnsent('bank').at(-1);
  const saved = ['pending', 'verified'].includes(query.data?.status);
  return { query, unsent, canBePaid: saved || Boolean(unsent && !unsent.refusal) };
}
