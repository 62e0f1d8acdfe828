import { now } from '../../../api/clock';
import { discardWrite, useWrites } from '../../../api/writes';
import { readKept, useKept, writeKept } from '../../../hooks/useKept';
import { reportCrash } from '../../../services/crashReports';
import { dropKeptFile } from '../../../services/keptFiles';

// A draft is a form's values under a key. It lasts until its write is in the queue, which then owns
// its files; the write names the key in `draft`.

const PLACE = ['drafts', 'claims'];

let last = Promise.resolve();

const readDrafts = async () => (await readKept(...PLACE)) ?? {};
const queuedKeys = writes => writes.map(({ draft }) => draft);

/** Stores a draft, or removes it if `values` is null. Changes apply in the order they were made. */
export async function saveDraft(key, values) {
  // The next change waits for this one to be made, but not for it to reach storage.
  const changing = last.then(async () => {
    const { [key]: _, ...others } = await readDrafts();
    const drafts = values ? { ...others, [key]: { values, savedAt: +now() } } : others;
    return { stored: writeKept(...PLACE, drafts) };
  });
  last = changing.catch(reportCrash);
  await (
    await changing
  ).stored;
}

export async function discardDraft(key, { receipts = [] }) {
  await saveDraft(key, null);
  await Promise.all(receipts.map(dropKeptFile));
}

export const dropSentDraft = write => saveDraft(write.draft, null);

/** An app killed during an upload leaves both the write and its draft. */
export const dropQueuedDrafts = () =>
  Promise.allSettled(
    useWrites
      .getState()
      .writes.filter(write => write.draft)
      .map(dropSentDraft),
  );

function listOf(drafts, writes) {
  return Object.entries(drafts)
    .filter(([key]) => !queuedKeys(writes).includes(key))
    .map(([key, draft]) => ({ key, ...draft }))
    .sort((a, b) => b.savedAt - a.savedAt);
}

/** The drafts that are not on their way, latest first. */
export const useDrafts = () =>
  listOf(
    useKept(...PLACE) ?? {},
    useWrites(({ writes }) => writes),
  );

/**
 * The draft that a form opens with: the latest that is `wanted`, or with `replaces`, that refused
 * write turned back into a draft.
 */
export async function openDraft(wanted, replaces) {
  const write = useWrites.getState().writes.find(({ id }) => id === replaces);
  if (write?.refusal) {
    const values = { ...write.body, ...write.files };
    await saveDraft(write.draft, values);
    // Without its `files`, so that they stay for the draft.
    await discardWrite({ id: write.id });
    return { key: write.draft, values, refusal: write.refusal };
  }
  await last;
  return listOf(await readDrafts(), useWrites.getState().writes).find(wanted) ?? null;
}
