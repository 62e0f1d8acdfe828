const LONGEST_WAIT = 60_000;
const SERVER_FAULT_TRIES = 5;

const waitsFor = ({ lane, after = [] }, lanes) => [lane, ...after].some(one => lanes.has(one));

/**
 * A durable queue of writes. Each is stored before it is sent and forgotten only once the server
 * has answered, and its `id` is its idempotency key, so it takes effect exactly once. Writes of one
 * `lane` leave in order, after earlier ones of the lanes in `after`; other lanes never wait. A
 * refused write stays, with its `refusal`, and holds up nothing.
 */
export async function openQueue({ store, send, isPassing, onChange, onSent, onRefused, onFault }) {
  let writes = (await store.all()).sort((a, b) => a.seq - b.seq);
  let seq = writes.at(-1)?.seq ?? 0;
  let closed = false;
  const sending = new Set();
  const resting = new Map();
  const failures = new Map();
  const watchers = new Map();

  function change(next) {
    writes = next;
    if (!closed) onChange(writes);
  }
  const replace = write => change(writes.map(other => (other.id === write.id ? write : other)));

  function settle(id, how, value) {
    watchers.get(id)?.[how](value);
    watchers.delete(id);
  }

  function unlist(id) {
    failures.delete(id);
    change(writes.filter(write => write.id !== id));
  }

  async function remove(id) {
    await store.remove(id);
    unlist(id);
  }

  function rest({ id }) {
    const wake = () => {
      resting.delete(id);
      run();
    };
    resting.set(id, setTimeout(wake, Math.min(LONGEST_WAIT, 1000 * 2 ** failures.get(id).all)));
  }

  async function fail(write, error) {
    const { all = 0, faults = 0 } = failures.get(write.id) ?? {};
    const count = { all: all + 1, faults: faults + (error.status === 500) };
    failures.set(write.id, count);
    if (isPassing(error) && count.faults < SERVER_FAULT_TRIES) return rest(write);
    if (watchers.has(write.id)) {
      await remove(write.id);
      return settle(write.id, 'reject', error);
    }
    const { code, message, fields } = error;
    const refused = { ...write, refusal: { code, message, fields } };
    await store.set(refused);
    replace(refused);
    onRefused(refused);
  }

  async function attempt(write) {
    sending.add(write.id);
    const outcome = await send(write).then(
      answer => ({ answer }),
      error => ({ error }),
    );
    if (closed) return;
    try {
      if (outcome.error) await fail(write, outcome.error);
      else {
        await store.remove(write.id);
        await onSent(write, outcome.answer);
        unlist(write.id);
        settle(write.id, 'resolve', { sent: true, answer: outcome.answer });
      }
    } catch (error) {
      onFault(error);
      failures.set(write.id, { all: 5 });
      rest(write);
    }
    sending.delete(write.id);
    run();
  }

  function run() {
    if (closed) return;
    const [busyLanes, heldLanes] = [new Set(), new Set()];
    for (const write of writes.filter(({ refusal }) => !refusal)) {
      const { id, lane } = write;
      const isFree = !resting.has(id) && !waitsFor(write, busyLanes);
      busyLanes.add(lane);
      if (resting.has(id) || waitsFor(write, heldLanes)) heldLanes.add(lane);
      if (sending.has(id)) continue;
      if (heldLanes.has(lane)) settle(id, 'resolve', { sent: false });
      if (isFree) attempt(write);
    }
  }

  function wakeAll() {
    resting.forEach(timer => clearTimeout(timer));
    resting.clear();
    run();
  }

  onChange(writes);
  run();

  return {
    /**
     * Stores a write and, with `wait`, waits for its first try. Gives `{ sent: true, answer }`, or
     * `{ sent: false }` if it stays queued. A refusal that is waited for is thrown, not kept.
     */
    async add(fields, { wait }) {
      const write = { ...fields, seq: (seq += 1) };
      await store.set(write);
      const outcome = wait
        ? new Promise((resolve, reject) => watchers.set(write.id, { resolve, reject }))
        : { sent: false };
      change([...writes, write].sort((a, b) => a.seq - b.seq));
      run();
      return outcome;
    },

    /** Forgets a write, unless it is on its way. Gives whether it is gone. */
    async discard(id) {
      if (sending.has(id)) return false;
      sending.add(id);
      await remove(id).finally(() => sending.delete(id));
      run();
      return true;
    },

    /** Sends a refused write again, as it is. */
    async retry(id) {
      const { refusal, ...write } = writes.find(other => other.id === id) ?? {};
      if (!refusal) return;
      await store.set(write);
      failures.delete(id);
      replace(write);
      run();
    },

    /** Tries everything now, as after a reconnection. */
    wake: wakeAll,

    close() {
      closed = true;
      wakeAll();
      for (const id of watchers.keys()) settle(id, 'resolve', { sent: false });
    },
  };
}
