import { sql } from 'kysely';
import { startTestServer } from '../server/testing/server.js';
import { claimForm } from './support/claims.js';
import { expect, test as base } from './support/fixtures.js';

const MARK = 'Zebrapox';
const MARKS = new RegExp(`${MARK}|\\b193(/|\\\\?")|blood pressure|SA0380000000608010167519`, 'i');

const test = base.extend({
  // The server's own logger, at its most talkative, with all that it prints collected.
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const printed = [];
    const { write } = process.stdout;
    process.stdout.write = text => Boolean(printed.push(String(text)));
    const server = await startTestServer({ env: { LOG_LEVEL: 'info' }, overrides: {} });
    await use({ ...server, printed });
    process.stdout.write = write;
    await server.close();
  },
});

test('marked health values reach no log, crash report, notification or plain storage', async ({
  app,
  page,
  server,
}) => {
  const family = await server.family();
  const { staff, db } = server;
  const memberId = family.principal.id;
  const iban = 'SA0380000000608010167519';
  await family.put('/bank-account', { holderName: MARK, bankName: MARK, iban });
  const preApproval = await staff.post('/staff/pre-approvals', {
    memberId,
    providerName: MARK,
    lines: [{ service: MARK, requestedQty: 1 }],
  });
  await staff.post(`/staff/pre-approvals/${preApproval.id}/decision`, {
    lines: [{ service: MARK, approvedQty: 0, reason: MARK }],
  });
  await family.post('/callbacks', { topic: 'other', phone: family.phone, note: MARK });
  await family.post('/conditions', { memberId, name: MARK });
  await app.signIn(family);
  await app.settled();

  await app.offline();
  await app.open('claims/new');
  const form = claimForm(app);
  await form.fill({ date: server.today(), provider: MARK });
  await form.submit();
  await app.see('Not sent yet');
  await app.open('readings/new');
  await app.fill('Systolic (top)', '193');
  await app.fill('Diastolic (bottom)', '97');
  await app.tap('Save reading');
  await app.see('Very high blood pressure');
  const stored = await app.storage();

  await app.online();
  const claims = async () => (await family.get('/claims')).items;
  await expect.poll(claims).toHaveLength(1);
  await expect.poll(async () => (await family.get('/alerts')).items).toHaveLength(1);
  await staff.post(`/staff/claims/${(await claims())[0].id}/status`, {
    status: 'rejected',
    reason: MARK,
  });
  await server.advance(20);

  // A database error quotes the whole row that it refuses.
  await sql`alter table conditions add check (name = '') not valid`.execute(db);
  expect(
    (await family.request('POST', '/conditions', { memberId, name: `${MARK} 2` })).status,
  ).toBe(500);

  await page.evaluate(mark => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (digits) {
      // Only an amount breaks: the dental limit.
      if (Number(this) !== 2000) return toFixed.call(this, digits);
      throw Object.assign(new Error(mark), { value: mark });
    };
  }, MARK);
  await app.open('cover');
  await app.see('Something went wrong');
  app.errors.length = 0;

  const places = {
    'phone storage': [...stored, ...(await app.storage())],
    'crash reports': await app.events('crash'),
    'server log': server.printed.filter(line => line.includes('"level":')),
    notifications: (await family.get('/notifications?limit=200')).items,
    SMS: await db.selectFrom('demoSms').select('body').execute(),
    'audit trail': await db.selectFrom('audit').select(['action', 'data']).execute(),
  };
  expect(places['server log'].join()).toContain('POST /conditions failed');
  for (const [place, held] of Object.entries(places)) {
    expect(held, place).not.toEqual([]);
    // Ciphertext in base64 can spell any short thing by chance.
    const text = JSON.stringify(held).replace(/[\w+/]{60,}/g, '');
    expect(MARKS.exec(text)?.[0], place).toBeUndefined();
  }
});
