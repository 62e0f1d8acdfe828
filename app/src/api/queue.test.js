import { openQueue } from './queue';

const refusal = Object.assign(new Error('No'), { status: 400, code: 'no' });
const turn = () => new Promise(resolve => setImmediate(resolve));
const queues = [];
afterEach(() => queues.splice(0).forEach(queue => queue.close()));

/** A queue whose requests stay on their way until the test answers them. */
async function open(stored = new Map()) {
  const flying = new Map();
  const seen = { writes: [] };
  const queue = await openQueue({
    store: {
      all: async () => [...stored.values()],
      set: async write => stored.set(write.id, write),
      remove: async id => stored.delete(id),
    },
    send: ({ id }) => new Promise((resolve, reject) => flying.set(id, { resolve, reject })),
    isPassing: ({ status }) => status !== 400,
    onChange: writes => (seen.writes = writes),
    onSent() {},
    onRefused() {},
    onFault: error => Promise.reject(error),
  });
  queues.push(queue);
  async function answer(id, error) {
    const { resolve, reject } = flying.get(id);
    flying.delete(id);
    (error ? reject : resolve)(error ?? id);
    await turn();
  }
  const add = (id, lane, more) => queue.add({ id, lane, ...more }, { wait: false });
  return { queue, stored, seen, add, answer, onTheirWay: () => [...flying.keys()] };
}

test('a claim waits for its bank details, and a reading waits for neither', async () => {
  const { add, answer, onTheirWay } = await open();
  await add('iban', 'bank');
  await add('claim', 'claims', { after: ['bank'] });
  await add('reading', 'vitals');
  expect(onTheirWay()).toEqual(['iban', 'reading']);
  await answer('iban');
  expect(onTheirWay()).toEqual(['reading', 'claim']);
});

test('a refused write keeps its message across a restart and blocks nothing', async () => {
  const first = await open();
  await first.add('a', 'lane');
  await first.add('b', 'lane');
  await first.answer('a', refusal);
  expect(first.onTheirWay()).toEqual(['b']);
  first.queue.close();

  const second = await open(first.stored);
  expect(second.onTheirWay()).toEqual(['b']);
  expect(second.seen.writes[0].refusal.message).toBe('No');
});

test('a form that waits gets the answer, the refusal, or word that it stays queued', async () => {
  const { queue, answer, stored } = await open();
  const outcomes = ['sent', 'refused', 'lost', 'behind'].map(id =>
    queue.add({ id, lane: id === 'behind' ? 'lost' : id }, { wait: true }).catch(error => error),
  );
  await turn();
  await answer('sent');
  await answer('refused', refusal);
  await answer('lost', { status: 0 });
  expect(await Promise.all(outcomes)).toEqual([
    { sent: true, answer: 'sent' },
    refusal,
    { sent: false },
    { sent: false },
  ]);
  expect([...stored.keys()]).toEqual(['lost', 'behind']);
});

test('a write that always breaks the server stops holding up its lane', async () => {
  const { queue, add, answer, onTheirWay } = await open();
  await add('poison', 'lane');
  await add('next', 'lane');
  for (let tries = 0; tries < 5; tries += 1) {
    await answer('poison', { status: 500, message: 'Ours' });
    queue.wake();
  }
  expect(onTheirWay()).toEqual(['next']);
});

test('a form can wait behind a long lane that is being sent', async () => {
  const { queue, add, answer } = await open();
  const ids = Array.from({ length: 60 }, (_, index) => `reading ${index}`);
  for (const id of ids) await add(id, 'lane');
  const outcome = queue.add({ id: 'last', lane: 'lane' }, { wait: true });
  for (const id of [...ids, 'last']) await answer(id);
  expect(await outcome).toEqual({ sent: true, answer: 'last' });
});
