import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { addDays } from '@rafiq/rules/common/calendar';
import sharp from 'sharp';
import { claimant, move, newReceipt } from '../../testing/claims.js';
import { needsSamples, samplePath, startTestServer } from '../../testing/server.js';
import { formOf } from '../demo/client.js';
import { benefitRows, familyRows, period, toCsv } from '../demo/insurer.js';

// 00:30 on New Year's Day in Riyadh, when it is still the old year in UTC.
const server = await startTestServer({ now: '2025-12-31T21:30:00Z' });
after(server.close);

const named = (bytes, name = 'receipt.jpg') => ({ bytes, name, type: 'image/jpg' });
const storedReceipts = () => server.db.selectFrom('receipts').select('id').execute();
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a claim filed after midnight keeps its date, on the policy’s first day', async () => {
  const family = await claimant(server, { startDate: '2026-01-01', endDate: '2026-12-31' });
  const claim = await family.file({ serviceDate: '2026-01-01', amount: '١٬٢٥٠٫٥٠' });
  const { serviceDate, amount, status, dueDate, next, timeline } = await family.claim(claim);
  assert.deepEqual(
    { serviceDate, amount, status, dueDate, next, steps: timeline.length },
    {
      serviceDate: '2026-01-01',
      amount: 1250.5,
      status: 'submitted',
      dueDate: '2026-01-15',
      next: [{ step: 'review', actor: 'insurer' }],
      steps: 1,
    },
  );
  assert.equal((await family.get('/home')).claims.open, 1);
});

test('each fault is named under its field, and nothing is stored', async () => {
  const family = await claimant(server);
  const good = await newReceipt();
  const vast = await blank(8, 8).png().toBuffer();
  vast.writeUInt32BE(60_000, 16);
  vast.writeUInt32BE(60_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  const day = days => ({ serviceDate: addDays(server.today(), days) });
  const before = await storedReceipts();
  for (const [fields, files, field, message] of [
    [{ amount: 0 }, [good], 'amount', /above 0/],
    [{ amount: '10.005' }, [good], 'amount', /2 decimal/],
    [day(1), [good], 'serviceDate', /future/],
    [day(-366), [good], 'serviceDate', /365 days/],
    [day(-201), [good], 'serviceDate', /no cover/],
    [{ benefitId: randomUUID() }, [good], 'benefitId', /Dental treatment/],
    [{}, [], 'receipts', /at least one/],
    [{}, Array(11).fill(good), 'receipts', /no more than 10/],
    [{}, [named(Buffer.alloc(10 * 1024 * 1024 + 1))], 'receipts', /10 MB/],
    [{}, [good, named(Buffer.from('<svg onload="x"/>'))], 'receipts', /File 2 is not a photo/],
    [{}, [named(Buffer.alloc(0))], 'receipts', /File 1 is not a photo/],
    [{}, [good, named(good.bytes.subarray(0, 3000))], 'receipts', /File 2 is damaged/],
    [{}, [named(Buffer.from('%PDF-1.7\n1 0 obj'))], 'receipts', /damaged/],
    [{}, [named(vast)], 'receipts', /megapixels/],
  ]) {
    const { status, body } = await family.tryFile(fields, files);
    assert.ok(status === 400 || status === 413, `${message}: ${status}`);
    assert.match(body.error.fields[field], message);
  }
  assert.deepEqual((await family.get('/claims')).items, []);
  assert.deepEqual(await storedReceipts(), before);
});

test('a claim needs bank details, an active policy, and an adult’s consent', async () => {
  const codeOf = async answer => (await answer).body.error.code;
  const family = await claimant(server);
  assert.equal(await codeOf(family.tryFile({ memberId: family.son.id })), 'consentRequired');
  await server.db.deleteFrom('bankAccounts').where('userId', '=', family.userId).execute();
  assert.equal(await codeOf(family.tryFile()), 'bankAccountRequired');
  const lapsed = await claimant(server, { endDate: addDays(server.today(), -1) });
  assert.equal(await codeOf(lapsed.tryFile()), 'noActivePolicy');
});

test('a claim from before a renewal counts against that period’s limit, whatever its policy number', async () => {
  for (const suffix of ['', '-OLD']) {
    const family = await claimant(server);
    const today = server.today();
    const number = family.principal.memberNo.replace('-1', '');
    const { nationalId, phone, sonPhone } = family;
    const policyNo = family.policyNo + suffix;
    const lastYear = { today, number, policyNo, nationalId, phone, sonPhone, ...period(today, 1) };
    await server.staff.post('/staff/imports/members', toCsv(familyRows(lastYear)));
    await server.staff.post('/staff/imports/benefits', toCsv(benefitRows(policyNo)));
    const serviceDate = addDays(today, -365);
    await move(server.staff, await family.file({ serviceDate }), 'approved');
    assert.equal((await family.benefit('Dental treatment', `date=${serviceDate}`)).used, 800);
    assert.equal((await family.benefit('Dental treatment')).used, 0);
  }
});

test('twenty simultaneous repeats make one claim, and their spare files are swept', async () => {
  const family = await claimant(server);
  const files = [await newReceipt(), await newReceipt()];
  for (const [fields, headers] of [
    [{}, { 'idempotency-key': 'once' }],
    [{ id: randomUUID() }, {}],
  ]) {
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => family.tryFile(fields, files, headers)),
    );
    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [201]);
    assert.equal(new Set(answers.map(({ body }) => body.id)).size, 1);
  }
  const before = (await storedReceipts()).length;
  await server.advance(61);
  assert.equal((await storedReceipts()).length, before - 76);
  const { items } = await family.get('/claims?detail=true');
  assert.deepEqual(
    items.map(({ attachments }) => attachments.length),
    [2, 2],
  );
  for (const path of items[0].attachments) assert.ok((await family.get(path)).length);
});

test('a look-alike is told to its own family and flagged to staff, never refused', async () => {
  const [family, stranger] = [await claimant(server), await claimant(server)];
  const receipt = await newReceipt();
  const first = await family.file({ providerName: 'مستشفى الأمل' }, [receipt]);
  const bill = { serviceDate: first.serviceDate, currency: 'SAR', amount: 1000 };
  const fileHashes = [createHash('sha256').update(receipt.bytes).digest('hex')];
  const seenBy = async (client, more) => {
    const body = { memberId: client.principal.id, ...bill, ...more };
    const { lookAlikes } = await client.post('/claims/preview', body);
    return lookAlikes.map(({ reference, matches }) => `${reference} ${matches}`);
  };
  assert.deepEqual(await seenBy(family, { providerName: 'مستشفي  الامل' }), [
    `${first.reference} details`,
  ]);
  assert.deepEqual(await seenBy(family, { fileHashes }), [`${first.reference} file`]);
  assert.deepEqual(await seenBy(stranger, { fileHashes }), []);

  const second = await stranger.file({}, [receipt]);
  assert.doesNotMatch(JSON.stringify(await stranger.claim(second)), new RegExp(first.reference));
  const flagged = await server.staff.get(`/staff/claims/${second.reference}`);
  assert.deepEqual(flagged.lookAlikes, [first.reference]);
});

test('a photo reaches its owner and claims staff upright and without metadata, and nobody else', async () => {
  const [family, stranger] = [await claimant(server), await claimant(server)];
  const sideways = await blank(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const long = await blank(900, 6000).png().toBuffer();
  const { attachments, receipts } = await family.claim(
    await family.file({}, [named(sideways), named(long)]),
  );
  const shapeOf = async bytes => {
    const { width, height, exif } = await sharp(await bytes).metadata();
    return [width, height, exif];
  };
  const [path] = attachments;
  assert.deepEqual(await shapeOf(family.get(path)), [200, 300, undefined]);
  assert.deepEqual(await shapeOf(family.get(attachments[1])), [900, 6000, undefined]);
  assert.deepEqual(await shapeOf(family.get(receipts[0].thumbnailUrl)), [240, 240, undefined]);
  const statuses = [
    await (await server.staffWith('claims')).request('GET', `/staff${path}`),
    await (await server.staffWith('support', 'care', 'admin')).request('GET', `/staff${path}`),
    await stranger.request('GET', path),
    await stranger.request('GET', path.replace(/(?<=claims\/)[^/]+/, (await stranger.file()).id)),
    await server.anonymous.request('GET', path),
  ].map(({ status }) => status);
  assert.deepEqual(statuses, [200, 403, 404, 404, 401]);
});

test(
  'every sample can be filed as receipt.jpg, HEIC included, and viewed',
  needsSamples,
  async () => {
    const family = await claimant(server);
    const portraits = ['orientation-6.jpg', 'receipt-sideways-gps.jpg', 'iphone-gps.heic'];
    const paths = ['receipts', 'camera']
      .flatMap(folder => readdirSync(samplePath('data', folder)).map(name => [folder, name]))
      .filter(([, name]) => name !== 'expected.csv');
    assert.equal(paths.length, 12);
    for (const [folder, name] of paths) {
      const bytes = readFileSync(samplePath('data', folder, name));
      const { id } = await family.file({}, [named(bytes)]);
      const { attachments } = await server.staff.get(`/staff/claims/${id}`);
      const seen = await server.staff.get(attachments[0]);
      if (name.endsWith('.pdf')) {
        assert.ok(seen.equals(bytes), name);
        continue;
      }
      const { format, exif, xmp, width, height } = await sharp(seen).metadata();
      assert.deepEqual([format, exif, xmp], ['jpeg', undefined, undefined], name);
      if (portraits.includes(name)) assert.ok(height > width, name);
    }
  },
);

test('a HEIC sent as receipt.jpg reaches staff as a JPEG without its position', async () => {
  // The demo's drawn receipt, with an invented position.
  const heic = readFileSync(new URL('../../testing/receipt.heic', import.meta.url));
  assert.ok((await sharp(heic).metadata()).exif);
  const family = await claimant(server);
  const { id } = await family.file({}, [named(heic)]);
  const [path] = (await server.staff.get(`/staff/claims/${id}`)).attachments;
  const { format, width, height, exif } = await sharp(await server.staff.get(path)).metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 400, 560, undefined]);
  const cut = await family.tryFile({}, [named(heic.subarray(0, 1200))]);
  assert.match(cut.body.error.fields.receipts, /damaged/);
});

test('a reply is taken only when asked for, and its repeat gets the first answer', async () => {
  const family = await claimant(server);
  const claim = await family.file();
  const files = [await newReceipt()];
  const send = key =>
    family.request(
      'POST',
      `/claims/${claim.id}/attachments`,
      formOf({ note: 'Here it is' }, 'receipts', files),
      { 'idempotency-key': key },
    );
  assert.equal((await send('early')).body.error.code, 'attachmentsClosed');
  await move(server.staff, claim, 'info_needed', { documents: ['dental_report'] });
  const first = await send('reply');
  assert.equal(first.body.status, 'in_review');
  assert.deepEqual((await send('reply')).body, first.body);
  assert.equal((await send('late')).status, 409);
  assert.equal((await family.claim(claim)).attachments.length, 2);
});

test('a list is one member’s, and can be searched, filtered and paged', async () => {
  const family = await claimant(server);
  const pharmacy = await family.file({ providerName: 'صيدلية الأمل 100%' });
  const child = await family.file({ memberId: family.child.id });
  const billed = await server.staff.post('/staff/claims', {
    memberId: family.principal.memberNo,
    providerName: 'Palm Grove',
    serviceDate: server.today(),
    amount: 50,
    currency: 'SAR',
  });
  await move(server.staff, billed, 'rejected', { reason: 'duplicate' });
  const own = `memberId=${family.principal.id}`;
  for (const [query, ...expected] of [
    [`memberId=${family.child.id}`, child],
    [`${own}&type=provider`, billed],
    [`${own}&stage=open`, pharmacy],
    [`status=rejected,paid`, billed],
    [`q=${encodeURIComponent('صيدليه الامل')}`, pharmacy],
    ['q=%25', pharmacy],
    [`q=${child.reference}`, child],
    [`limit=2`, billed, child],
    [`cursor=${(await family.get('/claims?limit=2')).nextCursor}`, pharmacy],
  ]) {
    const ids = claims => claims.map(({ id }) => id);
    assert.deepEqual(ids((await family.get(`/claims?${query}`)).items), ids(expected), query);
  }
});
