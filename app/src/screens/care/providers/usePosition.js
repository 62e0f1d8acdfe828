import { useEffect, useState } from 'react';
import { onForeground } from '../../../api/sync';
import { locate } from '../../../services/location';
import { askPermission } from '../../../services/permissions';

/** Asks once where the phone is: `{ position }` or `{ problem }`, and neither while it looks. */
export function usePosition() {
  const [found, setFound] = useState({});
  useEffect(() => {
    askPermission('location')
      .then(allowed => (allowed ? locate() : { problem: 'denied' }))
      .then(setFound);
  }, []);
  // The member may come back from the phone's settings having allowed it.
  useEffect(
    () =>
      found.problem &&
      onForeground(() => locate().then(again => again.position && setFound(again))),
    [found.problem],
  );
  return found;
}
