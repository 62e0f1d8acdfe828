import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../testing/server.js';

const FIELDS = [
  { key: 'smokes', type: 'yesNo', label: 'Smokes?', labelAr: 'هل تدخّن؟', required: true },
  { key: 'sleep_hours', type: 'number', label: 'Sleep', max: 24, required: true },
  { key: 'note', type: 'text', label: 'Note' },
];

let server, template;
before(async () => {
  server = await startTestServer();
  template = await server.staff.post('/staff/form-templates', { title: 'Habits', fields: FIELDS });
});
after(() => server.close());

const assign = (member, more) =>
  server.staff.post('/staff/forms', {
    memberId: member.memberNo,
    templateId: template.id,
    ...more,
  });

test('a form is assigned, drafted, checked, submitted and read by staff', async () => {
  const family = await server.family();
  const { id } = await assign(family.child);
  assert.equal((await family.get('/notifications')).items[0].kind, 'form.assigned');
  assert.deepEqual((await family.get(`/forms?memberId=${family.principal.id}`)).items, []);

  const draft = { sleep_hours: 'about 7' };
  await family.put(`/forms/${id}/draft`, { answers: draft });
  assert.deepEqual((await family.get('/forms')).items[0].answers, draft);
  assert.equal((await server.staff.get(`/staff/forms/${id}`)).answers, undefined);

  const refused = await family.request('POST', `/forms/${id}/submit`, { answers: draft });
  assert.deepEqual(refused.body.error.fields, {
    'answers.smokes': 'This is required.',
    'answers.sleep_hours': 'Enter a number.',
  });

  await family.post(`/forms/${id}/submit`, { answers: { smokes: false, sleep_hours: '٧٫٥' } });
  const late = await family.request('PUT', `/forms/${id}/draft`, { answers: draft });
  assert.equal(late.body.error.code, 'formSubmitted');
  const read = await server.staff.get(`/staff/forms/${id}`, undefined, { 'accept-language': 'ar' });
  assert.deepEqual(read.responses, [
    { question: 'هل تدخّن؟', answer: 'لا' },
    { question: 'Sleep', answer: 7.5 },
    { question: 'Note', answer: null },
  ]);
  assert.match(await server.office('forms', 'show', id), /Sleep.*7\.5/);
  assert.equal((await server.staff.request('DELETE', `/staff/forms/${id}`)).status, 409);
});

test('assigning an open form again keeps its draft and moves its date', async () => {
  const family = await server.family();
  const { id } = await assign(family.principal, { dueDate: '2026-03-10' });
  await family.put(`/forms/${id}/draft`, { answers: { smokes: true } });
  await assign(family.principal, { dueDate: '2026-03-20' });
  await assign(family.principal);
  const { items } = await family.get('/forms?status=draft');
  assert.deepEqual(
    items.map(form => [form.id, form.dueDate, form.answers]),
    [[id, '2026-03-20', { smokes: true }]],
  );
  await server.staff.delete(`/staff/forms/${id}`);
  assert.deepEqual((await family.get('/forms')).items, []);
});

test('only the family and the team that asked can reach a form', async () => {
  const [family, stranger] = [await server.family(), await server.family()];
  const { id } = await assign(family.principal);
  await family.post(`/forms/${id}/submit`, { answers: { smokes: true, sleep_hours: 6 } });
  assert.equal((await stranger.request('GET', `/forms/${id}`)).status, 404);

  const [care, claims] = [await server.staffWith('care'), await server.staffWith('claims')];
  const list = `/staff/forms?memberId=${family.principal.id}`;
  assert.equal((await care.get(list)).items[0].id, id);
  assert.deepEqual((await claims.get(list)).items, []);
  assert.equal((await claims.request('GET', `/staff/forms/${id}`)).status, 403);

  const adult = await assign(family.son);
  const draft = await family.request('PUT', `/forms/${adult.id}/draft`, { answers: {} });
  assert.equal(draft.body.error.code, 'consentRequired');
});

test('the list pages without repeating a form', async () => {
  const family = await server.family();
  for (const member of family.members) await assign(member);
  const first = await family.get('/forms?limit=3');
  const second = await family.get(`/forms?limit=3&cursor=${first.nextCursor}`);
  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 4);
  assert.equal(second.nextCursor, null);
});
