import { useEffect, useState } from 'react';
import { onForeground } from '../api/sync';

/** What `read` says of the phone, read again when the member comes back from its settings. */
export function usePhoneState(read, assumed) {
  const [state, setState] = useState(assumed);
  useEffect(() => {
    const look = () => read().then(setState);
    look();
    return onForeground(look);
  }, [read]);
  return state;
}
