import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiList } from '../../api/queries';
import { askSocket, useSocketEvent } from '../../api/socket';
import { submit, useUnsent } from '../../api/writes';

export const messagesPath = thread => `/threads/${thread.id}/messages`;

/**
 * A thread's `messages`, oldest first: those stored, those that the socket has brought since, then
 * the member's own that are on their way (`pending`), with their `write` if they are queued.
 */
export function useConversation(thread) {
  const path = messagesPath(thread);
  const query = useApiList(path);
  const queued = useUnsent('message').filter(write => write.path === path);
  const [arrived, setArrived] = useState([]);
  const [sending, setSending] = useState();
  const receive = message => message.threadId === thread.id && setArrived(all => [...all, message]);
  useSocketEvent('chat.message', receive);

  const stored = new Map(
    [...(query.items ?? []), ...arrived].map(message => [message.id, message]),
  );
  const unsent = new Map(
    [...queued.map(write => ({ ...write.body, write })), ...(sending ? [sending] : [])]
      .filter(({ id }) => !stored.has(id))
      .map(message => [message.id, { ...message, senderRole: 'member', pending: true }]),
  );

  /** Over the socket, unless that fails or would overtake a queued message. Its id stops a repeat. */
  async function send(body) {
    const message = { id: uuid(), body };
    const queue = () =>
      submit({ kind: 'message', path, lane: path, body: message, refresh: [path], wait: false });
    if (queued.some(write => !write.refusal)) return queue();
    setSending(message);
    return askSocket('chat.send', { ...message, threadId: thread.id })
      .then(receive, error => (error.status === 0 ? queue() : Promise.reject(error)))
      .finally(() => setSending(undefined));
  }

  const messages = [...[...stored.values()].sort((a, b) => a.seq - b.seq), ...unsent.values()];
  return { query, messages, send, isSending: Boolean(sending) };
}
