import { useMemo } from 'react';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { contributions } from '../registry';
import { reportCrash } from '../services/crashReports';
import { appendFile } from '../services/filePart';
import { dropKeptFile, readKeptBytes } from '../services/keptFiles';
import { toast } from '../services/toast';
import { request } from './client';
import { now } from './clock';
import { isOnline, useConnection } from './connection';
import { isPassing, offlineError } from './http';
import { refresh } from './queries';
import { openQueue } from './queue';

const UPLOAD_TIMEOUT = 5 * 60_000;

/** `writes`: all that is not sent yet. `progress`: each upload's share, by its write's id. */
export const useWrites = create(() => ({ writes: [], progress: {} }));

let queue;

const filesOf = write => Object.values(write.files ?? {}).flat();

async function upload(config, { id, body, files }) {
  const form = new FormData();
  const releases = [];
  try {
    for (const [name, value] of Object.entries(body)) {
      if (value != null) form.append(name, String(value));
    }
    for (const [field, list] of Object.entries(files)) {
      for (const file of list) {
        releases.push(await appendFile(form, field, { ...file, bytes: await readKeptBytes(file) }));
      }
    }
    return await request({
      ...config,
      headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
      data: form,
      timeout: UPLOAD_TIMEOUT,
      onUploadProgress: ({ progress }) =>
        useWrites.setState(state => ({ progress: { ...state.progress, [id]: progress } })),
    });
  } finally {
    await Promise.all(releases.map(release => release()));
  }
}

async function send(userId, write) {
  if (!useConnection.getState().linked) throw offlineError();
  const { id, method, path, body } = write;
  const config = { userId, method, url: path, headers: { 'Idempotency-Key': id } };
  return write.files ? upload(config, write) : request({ ...config, data: body });
}

/** Shows the server's version of a write before its "not sent yet" row goes. */
async function onSent(write, answer) {
  await Promise.all([
    refresh(write.refresh ?? []),
    ...filesOf(write).map(dropKeptFile),
    ...contributions('sent').map(handlers => handlers[write.kind]?.(write, answer)),
  ]).catch(reportCrash);
}

export async function openWrites({ userId, vault }) {
  queue = await openQueue({
    store: {
      all: () => vault.all('queue'),
      set: write => vault.set('queue', write.id, write),
      remove: id => vault.remove('queue', id),
    },
    send: write => send(userId, write),
    isPassing,
    onSent,
    onChange: writes => useWrites.setState({ writes }),
    onRefused: ({ refusal }) =>
      toast.error(i18n.t('unsent.refused'), refusal.message, { link: 'rafiq://unsent' }),
    onFault: reportCrash,
  });
}

export function closeWrites() {
  queue?.close();
  useWrites.setState({ writes: [], progress: {} });
}

export const wakeWrites = () => queue?.wake();
export const retryWrite = write => queue.retry(write.id);

export async function discardWrite(write) {
  const gone = await queue.discard(write.id);
  if (gone) await Promise.all(filesOf(write).map(dropKeptFile));
  return gone;
}

/**
 * The one write path; docs/architecture.md lists a write's fields. Online it waits for the answer
 * and throws a refusal. Gives `{ sent: true, answer }`, or `{ sent: false }` while it is queued.
 */
export async function submit({ replaces, wait = true, ...write }) {
  const outcome = await queue.add(
    { id: uuid(), method: 'POST', lane: write.kind, body: {}, createdAt: now(), ...write },
    { wait: wait && isOnline() },
  );
  if (replaces) await queue.discard(replaces);
  return outcome;
}

/** The writes of a kind that are not sent yet, oldest first. */
export function useUnsent(kind) {
  const writes = useWrites(state => state.writes);
  return useMemo(() => writes.filter(write => write.kind === kind), [writes, kind]);
}
