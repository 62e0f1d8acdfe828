import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const SECRET = 'a secret that the gateway and the insurer share';
const gateway = { asked: [], status: 200 };
const listener = createServer(async (request, response) => {
  gateway.asked.push({ ...(await json(request)), authorization: request.headers.authorization });
  response.writeHead(gateway.status).end(JSON.stringify({ url: 'https://pay.example/1' }));
}).listen(0, '127.0.0.1');
await once(listener, 'listening');

const server = await startTestServer({
  env: {
    PAYMENT_URL: `http://127.0.0.1:${listener.address().port}`,
    PAYMENT_TOKEN: 'token',
    PAYMENT_SECRET: SECRET,
    PUBLIC_URL: 'https://rafiq.example',
  },
});
after(async () => {
  await server.close();
  listener.close();
});
const { staff } = server;
await staff.post('/staff/providers', {
  code: 'PH',
  type: 'pharmacy',
  name: 'Dew',
  lat: 24.7,
  lng: 46.7,
});

const PICKUP = { qty: 3, fulfilment: 'pickup' };

async function prescribed(terms) {
  const family = await server.family();
  const { id } = await staff.post('/staff/medications', {
    memberId: family.principal.memberNo,
    name: 'Metformin',
    nameAr: 'ميتفورمين',
    dose: '500 mg',
    times: ['08:00'],
    refillsLeft: 1,
    ...terms,
  });
  const now = async () => (await family.get('/medications')).items.find(each => each.id === id);
  return { family, path: `/medications/${id}`, orders: `/medications/${id}/orders`, now };
}
const codeOf = async (client, ...request) => (await client.request(...request)).body.error?.code;
const move = (order, status, rest) =>
  staff.request('POST', `/staff/orders/${order.reference}/status`, { status, ...rest });

function callBack(order, change, secret = SECRET) {
  const result = {
    orderId: order.id,
    paymentRef: `pay-${order.id}`,
    status: 'paid',
    amountMinor: 345,
    currency: 'SAR',
    ...change,
  };
  const signature = createHmac('sha256', secret)
    .update(Object.values(result).join('\n'))
    .digest('hex');
  return server.anonymous.request('POST', '/payments/callback', { ...result, signature });
}
const refundsDue = async order =>
  (await staff.get('/staff/copay-payments')).items.filter(({ orderId }) => orderId === order.id);

test('twenty orders race for one refill, and one gets it', async () => {
  const { family, orders, now } = await prescribed();
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => family.request('POST', orders, PICKUP)),
  );
  assert.deepEqual(answers.map(({ body }) => body.status ?? body.error.code).sort(), [
    ...Array(19).fill('noRefills'),
    'placed',
  ]);
  assert.equal((await now()).refillsLeft, 0);
});

test('two taps use one refill, and cancelling twice gives one back', async () => {
  const { family, orders, now } = await prescribed({ refillsLeft: 3, maxQty: 3 });
  assert.equal(await codeOf(family, 'POST', orders, { ...PICKUP, qty: 4 }), 'tooLarge');
  assert.equal(
    await codeOf(family, 'POST', orders, { qty: 1, fulfilment: 'delivery' }),
    'required',
  );
  const order = { ...PICKUP, qty: '٣', id: randomUUID() };
  const taps = await Promise.all([1, 2].map(() => family.post(orders, order)));
  assert.deepEqual(taps[0], taps[1]);
  assert.equal((await now()).refillsLeft, 2);
  await Promise.all([1, 2].map(() => family.post(`/orders/${order.id}/cancel`)));
  assert.equal((await now()).refillsLeft, 3);
});

test('members set the times of a prescription, and nothing else of it', async () => {
  const { family, path, orders, now } = await prescribed();
  const { times } = await family.patch(path, { times: ['٢٠:٣٠', '7:00', '07:00'] });
  assert.deepEqual(times, ['07:00', '20:30']);
  assert.equal(await codeOf(family, 'PATCH', path, { times: ['8 pm'] }), 'doseTimeInvalid');
  assert.equal(await codeOf(family, 'PATCH', path, { dose: '1 g' }), 'prescribedFixed');
  assert.equal(await codeOf(family, 'PATCH', path, { refillsLeft: 9 }), 'unknownField');
  assert.equal(await codeOf(family, 'DELETE', path), 'prescribedFixed');
  assert.equal(await codeOf(await server.family(), 'PATCH', path, { times: [] }), 'notFound');

  assert.equal((await staff.patch(`/staff${path}`, { name: 'Gliclazide' })).nameAr, null);
  await server.office('medications', 'stop', (await now()).id);
  assert.equal(await now(), undefined);
  assert.equal(await codeOf(family, 'POST', orders, PICKUP), 'medicationStopped');
});

test('a medicine of one’s own can be added, ticked off and removed, but not ordered', async () => {
  const family = await server.family();
  const own = { memberId: family.child.id, name: 'Vitamin D', dose: '1 drop', times: ['09:00'] };
  assert.equal(
    await codeOf(family, 'POST', '/medications', { ...own, memberId: family.son.id }),
    'consentRequired',
  );
  const path = `/medications/${(await family.post('/medications', own)).id}`;
  const dose = { date: server.today(), time: '09:00' };
  await family.post(`${path}/doses`, { ...dose, taken: true });
  assert.deepEqual((await family.post(`${path}/doses`, { ...dose, taken: true })).taken, [dose]);
  assert.deepEqual((await family.post(`${path}/doses`, { ...dose, taken: false })).taken, []);
  assert.equal(await codeOf(family, 'POST', `${path}/orders`, PICKUP), 'noRefills');
  assert.deepEqual((await family.get(`/medications?memberId=${family.principal.id}`)).items, []);
  await family.delete(path);
  assert.deepEqual((await family.get('/medications')).items, []);
});

test('a copay is paid through the gateway, once, before the order is prepared', async () => {
  const { family, orders } = await prescribed({ unitCopay: '1.15' });
  const order = await family.post(orders, PICKUP);
  assert.deepEqual([order.copay, order.payment], [3.45, 'online']);
  assert.equal((await move(order, 'ready')).body.error.code, 'orderUnpaid');

  assert.equal((await family.post(`/orders/${order.id}/checkout`)).url, 'https://pay.example/1');
  assert.deepEqual(gateway.asked.at(-1), {
    orderId: order.id,
    reference: order.reference,
    amountMinor: 345,
    currency: 'SAR',
    language: 'en',
    callbackUrl: 'https://rafiq.example/payments/callback',
    returnUrl: 'https://rafiq.example/payments/return?lang=en',
    authorization: 'Bearer token',
  });
  assert.equal((await callBack(order, {}, 'another secret')).status, 401);
  await callBack(order, { status: 'failed' });
  assert.equal((await family.get(`/orders/${order.id}`)).status, 'placed');

  const repeats = await Promise.all([1, 2, 3].map(() => callBack(order)));
  assert.deepEqual(
    repeats.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.equal(await codeOf(family, 'POST', `/orders/${order.id}/checkout`), 'nothingToPay');
  assert.equal((await move(order, 'dispatched')).body.error.code, 'orderMoveRefused');
  assert.equal((await move(order, 'ready')).status, 400, 'the member must be told where to go');
  const told = (await server.socket(family)).next('notification');
  assert.equal((await move(order, 'ready', { pharmacyId: 'PH' })).body.pharmacy.name, 'Dew');
  assert.doesNotMatch(JSON.stringify(await told), /Metformin/);
  assert.equal(await codeOf(family, 'POST', `/orders/${order.id}/cancel`), 'orderUnderway');
  assert.match(await server.office('orders', 'list'), new RegExp(`${order.reference}.*Metformin`));
  await move(order, 'delivered');
  const { timeline, refund } = await family.get(`/orders/${order.id}`);
  assert.deepEqual(
    timeline.map(({ event }) => event),
    ['placed', 'paid', 'ready', 'delivered'],
  );
  assert.equal(refund, null);
});

test('money that pays for nothing is due back: a wrong amount, a second payment, a cancelled order', async () => {
  const { family, orders } = await prescribed({ unitCopay: 1.15 });
  const order = await family.post(orders, PICKUP);
  await callBack(order, { paymentRef: 'short', amountMinor: 344 });
  assert.equal((await family.get(`/orders/${order.id}`)).status, 'placed');
  await callBack(order);
  await callBack(order, { paymentRef: 'again' });
  assert.equal((await family.post(`/orders/${order.id}/cancel`)).refund, 'refund_due');
  await callBack(order, { paymentRef: 'late' });
  const due = await refundsDue(order);
  assert.deepEqual(due.map(({ amount }) => amount).sort(), [3.44, 3.45, 3.45, 3.45]);
  for (const { id } of due)
    await staff.post(`/staff/copay-payments/${id}/refund`, { refundRef: id });
  const { status, refund } = await family.get(`/orders/${order.id}`);
  assert.deepEqual([status, refund], ['cancelled', 'refunded']);
});

test('a failing gateway keeps the order, and production without one collects at handover', async t => {
  const { family, orders } = await prescribed({ unitCopay: 5, refillsLeft: 2 });
  const order = await family.post(orders, PICKUP);
  const logged = t.mock.method(console, 'error', () => {});
  gateway.status = 502;
  assert.equal(await codeOf(family, 'POST', `/orders/${order.id}/checkout`), 'gatewayUnavailable');
  assert.equal(logged.mock.callCount(), 1);

  const { config } = server.services;
  const before = { ...config };
  t.after(() => Object.assign(config, before));
  Object.assign(config, { mode: 'production', paymentUrl: undefined });
  const collected = await family.post(orders, PICKUP);
  assert.equal(collected.payment, 'on_handover');
  assert.equal((await move(collected, 'ready', { pharmacyId: 'PH' })).body.status, 'ready');
});
