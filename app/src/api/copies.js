import { replaceEqualDeep } from '@tanstack/react-query';
import { reportCrash } from '../services/crashReports';

export const MAX_COPIES = 600;
const AREA = 'cache';
const INDEX = 'index';
const INDEX_DELAY = 1_000;

/**
 * The server's answers in a vault. An answer is written only when it has changed. One index holds
 * when each was last fetched, and those fetched longest ago give way to new ones.
 */
function openCopies(vault) {
  const stored = new Map();
  const index = vault.get(AREA, INDEX).then(
    entries => new Map(entries),
    () => new Map(),
  );
  let timer;

  async function saveIndex() {
    const times = await index;
    const surplus = [...times.keys()].slice(0, -MAX_COPIES);
    for (const name of surplus) for (const map of [times, stored]) map.delete(name);
    await Promise.all([
      ...surplus.map(name => vault.remove(AREA, name)),
      vault.set(AREA, INDEX, [...times]),
    ]);
  }

  let closed = false;
  return {
    /** `{ data, at }`, or undefined. */
    async get(name) {
      const [copy, times] = await Promise.all([vault.get(AREA, name), index]);
      if (!copy) return undefined;
      if (!stored.has(name)) stored.set(name, copy.data);
      return { data: copy.data, at: Math.max(copy.at, times.get(name) ?? 0) };
    },

    async set(name, data) {
      const [at, times, before] = [Date.now(), await index, stored.get(name)];
      if (closed) return;
      if (replaceEqualDeep(before, data) !== before) {
        stored.delete(name);
        await vault.set(AREA, name, { data, at });
        stored.set(name, data);
      }
      times.delete(name);
      times.set(name, at);
      clearTimeout(timer);
      if (!closed) timer = setTimeout(() => saveIndex().catch(reportCrash), INDEX_DELAY);
    },

    /** After this, a late answer is not stored. */
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}

const opened = new WeakMap();

export function copiesIn(vault) {
  if (!opened.has(vault)) opened.set(vault, openCopies(vault));
  return opened.get(vault);
}
