import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays } from '@rafiq/rules/common/calendar';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const { staff } = server;
const assign = body => staff.request('POST', '/staff/programs', body);
const careThread = async (family, member = family.principal) =>
  (await family.get(`/threads?memberId=${member.id}`)).items.find(({ kind }) => kind === 'care');

test('a program is fitted to the condition, once, and only to the member’s own', async () => {
  const family = await server.family();
  const memberId = family.principal.id;
  const { id: conditionId } = await family.post('/conditions', {
    memberId,
    name: 'ارتفاع ضغط الدم',
  });
  const heard = (await server.socket(family)).next('notification');
  const printed = await server.office(
    'programs',
    'assign',
    '--member-id',
    family.principal.memberNo,
    '--condition-id',
    conditionId,
  );
  assert.match(printed, /Steady blood pressure/);
  assert.doesNotMatch(JSON.stringify(await heard), /pressure|ضغط/);

  const [program] = (await family.get(`/programs?memberId=${memberId}`)).items;
  assert.equal(program.steps[0].dueDate, server.today());
  assert.equal((await assign({ memberId, conditionId })).body.error.code, 'alreadyEnrolled');
  assert.equal((await assign({ memberId: family.child.id, conditionId })).status, 400);
  assert.equal((await assign({ memberId, name: 'No steps' })).status, 400);

  await staff.post(`/staff/programs/${program.id}/end`);
  assert.deepEqual((await family.get('/home')).tasks, []);
  assert.equal((await assign({ memberId, conditionId })).status, 201);
});

test('Home holds what is due or late, and a ticked task until the day ends', async () => {
  const family = await server.family();
  const day = days => addDays(server.today(), days);
  const steps = [
    { title: 'Tomorrow', dueDate: day(1) },
    { title: 'Late', dueDate: day(-2) },
    { title: 'Today', dueDate: day(0) },
    { title: 'Any time' },
  ];
  const { body: program } = await assign({
    memberId: family.principal.id,
    name: 'Recovery',
    steps,
  });
  const tasks = async () =>
    (await family.get('/home')).tasks.map(({ title, done }) => `${title} ${done}`);
  await family.put(`/steps/${program.steps[0].id}`, { done: true });
  assert.deepEqual(await tasks(), ['Late true', 'Today false']);
  await server.advance(24 * 60);
  assert.deepEqual(await tasks(), ['Today false', 'Tomorrow false']);
  await family.put(`/steps/${program.steps[0].id}`, { done: false });
  assert.equal((await tasks())[0], 'Late false');

  const unsafe = { title: 'Read this', link: 'http://example.org' };
  assert.equal(
    (await staff.request('POST', `/staff/programs/${program.id}/steps`, unsafe)).status,
    400,
  );
});

test('guidance waits in the care team’s list until it is acknowledged', async () => {
  const family = await server.family();
  const { id } = await staff.post('/staff/interventions', {
    memberId: family.child.id,
    text: 'Rest',
  });
  const open = async () =>
    (await family.get(`/home?memberId=${family.child.id}`)).openInterventions;
  assert.equal(await open(), 1);
  assert.match(await server.office('interventions', 'list'), /Rest/);
  const { acknowledgedAt } = await family.post(`/interventions/${id}/acknowledge`);
  await server.advance(5);
  assert.equal(
    (await family.post(`/interventions/${id}/acknowledge`)).acknowledgedAt,
    acknowledgedAt,
  );
  assert.equal(await open(), 0);
  assert.deepEqual((await staff.get('/staff/interventions')).items, []);
});

test('a message reaches the care team, and their answer the socket and the history', async () => {
  const family = await server.family();
  const memberId = family.principal.id;
  const { id: threadId } = await careThread(family);
  const socket = await server.socket(family);
  const sent = await socket.emitWithAck('chat.send', { threadId, body: ' هل أقيس قبل الأكل؟ ' });
  assert.equal(sent.body, 'هل أقيس قبل الأكل؟');
  assert.match(await server.office('chat', 'waiting'), new RegExp(family.principal.memberNo));

  const heard = socket.next('chat.message');
  await staff.post('/staff/care-chat/messages', { memberId, body: 'Yes', senderName: 'Nurse' });
  const { senderRole, senderName, links } = await heard;
  assert.deepEqual([senderRole, senderName, links], ['care', 'Nurse', []]);
  socket.close();
  await server.office('chat', 'send', '--member-id', memberId, '--body', 'And after');

  const { items } = await family.get(`/threads/${threadId}/messages`);
  assert.deepEqual(
    items.map(({ body }) => body),
    ['And after', 'Yes', sent.body],
  );
  assert.deepEqual((await staff.get('/staff/care-chat/waiting')).items, []);
  assert.equal((await family.get('/notifications')).items.length, 1);
  assert.equal((await family.get('/home')).unreadCareMessages, 2);
  await family.post(`/threads/${threadId}/read`);
  assert.equal((await careThread(family)).unread, 0);
});

test('a message repeated over the socket and the queue is stored once', async () => {
  const family = await server.family();
  const threads = await Promise.all([1, 2, 3].map(() => careThread(family)));
  const [threadId, ...others] = new Set(threads.map(({ id }) => id));
  assert.deepEqual(others, []);
  const message = { id: randomUUID(), body: 'Once' };
  await Promise.all([
    (await server.socket(family)).emitWithAck('chat.send', { ...message, threadId }),
    family.post(`/threads/${threadId}/messages`, message),
    family.post(`/threads/${threadId}/messages`, message),
  ]);
  assert.equal((await family.get(`/threads/${threadId}/messages`)).items.length, 1);
});

test('bad input, another family’s thread and an adult without consent are refused', async () => {
  const [family, other] = [await server.family(), await server.family()];
  const socket = await server.socket(family);
  const refusal = async body => (await socket.emitWithAck('chat.send', body)).error?.code;
  const { id: threadId } = await careThread(family);
  assert.equal(await refusal({ threadId, body: '  ' }), 'required');
  assert.equal(await refusal({ threadId, body: 'x'.repeat(2001) }), 'tooLong');
  assert.equal(await refusal(null), 'required');
  assert.equal(await refusal({ threadId: (await careThread(other)).id, body: 'Hi' }), 'notFound');
  const { id: sons } = await careThread(family, family.son);
  assert.equal(await refusal({ threadId: sons, body: 'Hi' }), 'consentRequired');
  assert.equal(
    (await family.request('POST', `/threads/${sons}/messages`, { body: 'Hi' })).status,
    403,
  );

  const claims = await server.staffWith('claims', 'support');
  const url = `/staff/care-chat/messages?memberId=${family.principal.id}`;
  assert.equal((await claims.request('GET', url)).status, 403);
});
