import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { submit } from '../../api/writes';
import { readKept, useKept, writeKept } from '../../hooks/useKept';

// The link says whose readings this phone's health store holds, and how far they have been sent:
// `{ id, memberId, source, cursors, stepsThrough, origins, lastSyncAt }`.

const WHERE = ['health', 'link'];

export const readLink = () => readKept(...WHERE);
export const saveLink = link => writeKept(...WHERE, link);
export const useLink = () => useKept(...WHERE);

export const IDLE = { running: false, share: 0, kind: null, stored: 0, rejected: 0, outcome: null };

/** The running sync, or the last. `outcome` is `done`, `offline`, `denied`, `missing` or an error. */
export const useSync = create(() => IDLE);

export function startLink(memberId, source) {
  useSync.setState(IDLE);
  return saveLink({ id: uuid(), memberId, source, cursors: {}, origins: [] });
}

export async function endLink({ memberId, source }) {
  await saveLink(null);
  useSync.setState(IDLE);
  await submit({
    kind: 'deviceDisconnected',
    method: 'DELETE',
    path: `/devices/${source}?memberId=${memberId}`,
    refresh: ['/twin'],
    wait: false,
  });
}
