import { get } from './client';
import { copiesIn, MAX_COPIES } from './copies';
import { load, queryClient, refresh } from './queries';

jest.mock('./client');
beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

function vaultOf(values = new Map()) {
  const set = jest.fn(async (_area, name, value) => values.set(name, value));
  const remove = async (_area, name) => values.delete(name);
  return { values, set, remove, get: async (_area, name) => values.get(name) };
}

test('an unchanged answer is dated anew without being written again', async () => {
  const vault = vaultOf();
  await copiesIn(vault).set('claims', { items: [1] });
  jest.advanceTimersByTime(500);
  await copiesIn(vault).set('claims', { items: [1] });
  const at = Date.now();
  expect(vault.set).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(await copiesIn(vaultOf(vault.values)).get('claims')).toEqual({ data: { items: [1] }, at });
});

test('the copy fetched longest ago gives way', async () => {
  const copies = copiesIn(vaultOf());
  for (let name = 0; name < MAX_COPIES; name += 1) await copies.set(name, 'answer');
  await copies.set(0, 'answer');
  await copies.set('new', 'answer');
  await jest.runAllTimersAsync();
  expect(await copies.get(0)).toBeDefined();
  expect(await copies.get(1)).toBeUndefined();
});

test('a change to one member spares the others', async () => {
  get.mockResolvedValue('old');
  const all = () =>
    Promise.all([{ memberId: 'a' }, { memberId: 'b' }, {}].map(one => load('/twin', one)));
  await all();
  get.mockResolvedValue('new');
  await refresh(['/twin?memberId=a']);
  expect(await all()).toEqual(['new', 'old', 'new']);
});

test('an answer that was on its way during a change does not count as fresh', async () => {
  get.mockImplementationOnce(() => refresh(['/claims']).then(() => 'old')).mockResolvedValue('new');
  await load('/claims');
  await jest.runOnlyPendingTimersAsync();
  expect(await load('/claims')).toBe('new');
});
