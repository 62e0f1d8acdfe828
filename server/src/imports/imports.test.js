import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import writeXlsx from 'write-excel-file/node';
import { needsSamples, samplePath, startTestServer } from '../../testing/server.js';
import { toCsv } from '../demo/insurer.js';

const server = await startTestServer();
after(server.close);
const { staff, db } = server;

const load = (kind, file, query = '') =>
  staff.post(`/staff/imports/${kind}?${query}`, Array.isArray(file) ? toCsv(file) : file);
const places = ({ errors }) => errors.map(({ row, column }) => `${row} ${column}`);
const counts = ({ created, updated, unchanged, errors }) => [
  created,
  updated,
  unchanged,
  ...errors,
];
const workbook = (...sheets) =>
  writeXlsx(sheets.map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' }))).toBuffer();

let serial = 0;
const principal = changes => ({
  policyNo: 'G-1',
  class: 'A',
  networkTier: 'Gold',
  startDate: '2026-01-01',
  endDate: '2026-12-31',
  memberNo: `N${(serial += 1)}`,
  nationalId: String(1200000000 + serial),
  principalMemberNo: '',
  relation: 'self',
  fullName: 'هدى الواحة',
  dateOfBirth: '1990-04-03',
  gender: 'female',
  phone: '+966501234567',
  ...changes,
});
const childOf = ({ memberNo }, changes) =>
  principal({ relation: 'child', principalMemberNo: memberNo, phone: '', ...changes });
const benefit = changes => ({
  policyNo: 'B-1',
  category: 'Dental',
  name: 'Fillings',
  limitAmount: '1250.50',
  currency: 'SAR',
  copayPct: 12.5,
  needsPreApproval: true,
  ...changes,
});

test('a file as people save it holds the same members as a clean one', async () => {
  const clean = principal({ memberNo: '00731', nationalId: '1234567890' });
  assert.deepEqual(counts(await load('members', [clean])), [1, 0, 0]);
  const header = Object.keys(clean);
  const spaced = header.map(name => name.replace(/[A-Z]/g, ' $&').toUpperCase()).join(';');
  const line = changes => Object.values({ ...clean, ...changes }).join(';');
  const day = text => new Date(text);
  const typed = Object.values({
    ...clean,
    startDate: day('2026-01-01'),
    dateOfBirth: day('1990-04-03'),
    memberNo: { value: 731, type: Number, format: '00000' },
    nationalId: 1234567890,
    phone: 501234567,
  });
  const files = [
    `\ufeffMembers, March\r\n\r\n${spaced}\r\n;;;\r\n${line({ gender: 'F', relation: 'Employee' })}\r\n`,
    `${spaced}\n${line({ nationalId: '١٢٣٤٥٦٧٨٩٠', dateOfBirth: '١٩٩٠/٤/٣', phone: '٠٥٠١٢٣٤٥٦٧' })}`,
    `${spaced}\n${line({ dateOfBirth: 32966, endDate: '31/12/2026', phone: '966501234567' })}`,
    `${spaced}\n${line({ dateOfBirth: '3-Apr-1990', memberNo: '="00731"', nationalId: '1234567890.0' })}`,
    Buffer.from(`\ufeff${header.join('\t')}\n${Object.values(clean).join('\t')}`, 'utf16le'),
    await workbook(['Notes', [['Read me']]], ['Members', [['Census'], [], header, typed]]),
  ];
  for (const file of files) assert.deepEqual(counts(await load('members', file)), [0, 0, 1]);
});

test('what is ambiguous or lost is refused with its row, column and cure', async () => {
  const rows = [
    principal({ dateOfBirth: '03/04/1990' }),
    principal({ nationalId: '1.23E+15' }),
    principal({ dateOfBirth: '1410-09-08' }),
    principal({ dateOfBirth: '25/04/90' }),
    principal({ fullName: '#REF!' }),
    principal({ fullName: 'PLACE' }),
    principal(),
  ];
  const [before, rest] = toCsv(rows).split('PLACE');
  const windowsArabic = Buffer.of(0xe5, 0xcf, 0xec);
  const answer = await load(
    'members',
    Buffer.concat([before, windowsArabic, rest].map(Buffer.from)),
  );
  assert.deepEqual(places(answer), [
    '2 dateOfBirth',
    '3 nationalId',
    '4 dateOfBirth',
    '5 dateOfBirth',
    '6 fullName',
    '7 fullName',
  ]);
  [/dateOrder/, /as Text/, /Hijri/, /four digits/, /spreadsheet error/, /UTF-8/].forEach(
    (cure, at) => assert.match(answer.errors[at].message, cure),
  );
  assert.deepEqual(counts(await load('members', [rows.at(-1)])), [1, 0, 0]);

  await load('members', [rows[0]], 'dateOrder=mdy');
  const stored = db.selectFrom('members').selectAll().where('memberNo', '=', rows[0].memberNo);
  assert.equal((await stored.executeTakeFirst()).dateOfBirth, '1990-03-04');
});

test('a file that cannot be read says why', async () => {
  const text = toCsv([principal()]);
  const sheet = parse(text);
  const cases = [
    ['', /lacks these columns/],
    [text.replace('gender', 'colour'), /lacks these columns: gender\./],
    [text.replace('nationalId', 'PHONE'), /Two columns/],
    [text.split('\n')[0], /no rows/],
    [`${text}"G-1,A`, /never closed/],
    [text.replace('Gold', 'Gold, plus'), /more cells/],
    [(await workbook(['One', sheet])).subarray(0, 900), /damaged/],
    [await workbook(['One', sheet], ['Two', sheet]), /"sheet": One, Two/],
  ];
  for (const [file, message] of cases) {
    assert.match((await load('members', file)).errors[0].message, message);
  }
  assert.equal((await staff.request('POST', '/staff/imports/members', { a: 1 })).status, 415);
  const headers = { 'content-length': String(101 * 1024 * 1024) };
  assert.equal((await staff.request('POST', '/staff/imports/members', text, headers)).status, 413);
});

test('rows that contradict one another or what is stored change nothing', async () => {
  const [one, two] = [principal(), principal()];
  const child = childOf(one);
  assert.deepEqual(counts(await load('members', [child, one, two, two])), [3, 0, 0]);
  const fresh = principal();
  const answer = await load('members', [
    fresh,
    { ...fresh, fullName: 'Someone else' },
    childOf({ memberNo: 'NOBODY' }),
    { ...child, principalMemberNo: two.memberNo },
    principal({ nationalId: one.nationalId }),
    { ...two, startDate: '2026-06-01' },
    principal({ endDate: '2025-01-01' }),
  ]);
  assert.deepEqual(places(answer), [
    '3 fullName',
    '4 principalMemberNo',
    '5 principalMemberNo',
    '6 nationalId',
    '7 startDate',
    '8 endDate',
  ]);
  assert.deepEqual(counts(await load('members', [fresh])), [1, 0, 0]);
});

test('a renewal, a leaver and a new phone are imported again; absence ends nothing', async () => {
  const [renewing, leaving, absent] = [principal(), principal(), principal()];
  await load('members', [renewing, { ...leaving, status: 'suspended' }, absent]);
  const again = [
    { ...renewing, startDate: '2027-01-01', endDate: '2027-12-31', phone: '0507654321' },
    { ...leaving, endDate: '2026-02-28', nationalId: '' },
  ];
  const dry = await load('members', again, 'dryRun=true');
  assert.deepEqual(
    dry.changes.map(({ row, action, fields }) => [row, action, ...fields]),
    [
      [2, 'update', 'phone', 'startDate'],
      [3, 'update', 'endDate'],
    ],
  );
  assert.deepEqual(counts(await load('members', again)), [0, 2, 0]);
  const covers = await db
    .selectFrom('covers')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['endDate', 'suspended'])
    .where('memberNo', 'in', [renewing.memberNo, leaving.memberNo, absent.memberNo])
    .orderBy('endDate')
    .execute();
  assert.deepEqual(covers.map(Object.values), [
    ['2026-02-28', true],
    ['2026-12-31', false],
    ['2026-12-31', false],
    ['2027-12-31', false],
  ]);
  await server.anonymous.post('/auth/otp/request', { identifier: renewing.nationalId });
  assert.ok((await server.latestSms('+966507654321')).code);
});

test('benefits without a period change the current one and leave past terms alone', async () => {
  const family = await server.family({ startDate: '2026-01-01', endDate: '2026-12-31' });
  const { policyNo, nationalId, phone } = family;
  const { memberNo } = family.principal;
  const lastYear = { startDate: '2025-01-01', endDate: '2025-12-31' };
  await load('members', [principal({ policyNo, memberNo, nationalId, phone, ...lastYear })]);
  const dental = benefit({ policyNo, name: 'Dental treatment' });
  const limits = async date =>
    (await family.get(`/benefits?date=${date}`)).items
      .filter(({ category }) => category === 'Dental')
      .map(({ limitAmount }) => limitAmount);

  assert.deepEqual(counts(await load('benefits', [dental, benefit({ policyNo })])), [1, 1, 0]);
  assert.deepEqual(await limits('2026-03-01'), [1250.5, 1250.5]);
  assert.deepEqual(await limits('2025-06-01'), [2000]);
  await load('benefits', [{ ...dental, periodStart: '2025-01-01', limitAmount: 900 }]);
  assert.deepEqual(await limits('2026-03-01'), [1250.5, 1250.5]);
  assert.deepEqual(await limits('2025-06-01'), [900]);
});

test('amounts and percentages are read as spreadsheets write them', async () => {
  await load('benefits', [
    benefit(),
    benefit({ name: 'Crowns', currency: 'KWD', limitAmount: 1.25 }),
  ]);
  for (const changes of [
    { limitAmount: '1.250,50', copayPct: '12,5', needsPreApproval: 'Yes' },
    { limitAmount: 'SAR 1,250.50', copayPct: '12.5%', needsPreApproval: 'نعم' },
    { limitAmount: '١٬٢٥٠٫٥', copayPct: '١٢٫٥٪', needsPreApproval: 1 },
  ]) {
    assert.deepEqual(counts(await load('benefits', [benefit(changes)])), [0, 0, 1]);
  }
  const copayPct = { value: 0.125, type: Number, format: '0.0%' };
  const typed = Object.values(benefit({ limitAmount: 1250.4 + 0.1, copayPct }));
  const file = await workbook(['Table', [Object.keys(benefit()), typed]]);
  assert.deepEqual(counts(await load('benefits', file)), [0, 0, 1]);

  const dinars = [benefit({ name: 'Crowns', currency: 'KWD', limitAmount: '1,250' })];
  assert.deepEqual(places(await load('benefits', dinars)), ['2 limitAmount']);
  assert.deepEqual(counts(await load('benefits', dinars, 'decimalMark=comma')), [0, 0, 1]);
  assert.deepEqual(places(await load('benefits', [benefit({ copayPct: 0.2 })])), ['2 copayPct']);
});

test('a provider keeps what a later file leaves out', async () => {
  const clinic = { code: 'C1', type: 'Clinic', name: 'Palm', lat: '24,71', lng: '46,68' };
  await load('providers', [{ ...clinic, specialties: 'Cardiology; dentistry', tier: 'Gold' }]);
  assert.deepEqual(counts(await load('providers', [{ ...clinic, nameAr: 'النخيل' }])), [0, 1, 0]);
  const family = await server.family();
  const { items } = await family.get(`/providers?q=${encodeURIComponent('النخيل')}&tier=Gold`);
  assert.deepEqual(items[0].specialties, ['cardiology', 'dentistry']);
  assert.equal(items[0].city, 'Riyadh');
});

test('a class or tier in another letter case is the same one', async () => {
  const member = principal();
  await load('members', [member]);
  const shouted = { ...member, class: 'a', networkTier: 'GOLD' };
  assert.deepEqual(counts(await load('members', [shouted])), [0, 0, 1]);

  const clinic = tier => ({
    code: `T${(serial += 1)}`,
    type: 'clinic',
    name: tier,
    lat: 24,
    lng: 46,
    tier,
  });
  await load('providers', ['Pearl', 'pearl'].map(clinic));
  const family = await server.family();
  const { tiers } = await family.get('/providers/filters');
  assert.equal(tiers.filter(tier => /pearl/i.test(tier)).length, 1);
  assert.equal((await family.get('/providers?tier=Pearl')).items.length, 2);
});

test('a public list of facilities imports with only its headers mapped', needsSamples, async () => {
  const file = await readFile(samplePath('data', 'facilities.csv'));
  const answer = await load('providers', file, 'columns=code=id,name=name_en');
  assert.deepEqual(counts(answer), [110, 0, 0]);
  assert.deepEqual(answer.ignoredColumns, ['country', 'licence']);
});

test('the office imports a file of several batches, and its run is listed', async () => {
  const rows = Array.from({ length: 600 }, () => principal()).flatMap(row => [childOf(row), row]);
  const path = join(server.services.config.dataDir, 'members.csv');
  await writeFile(path, toCsv(rows));
  assert.match(await server.office('import', 'members', path), /created\W+1200/);
  const [run] = JSON.parse(await server.office('import', 'runs', '--json')).items;
  assert.deepEqual([run.status, run.rows, run.percentRead], ['done', 1200, 100]);
  assert.deepEqual(await db.selectFrom('importBatches').selectAll().execute(), []);
});

test('a repeated request gives its first answer, and its key fits no other file', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const send = file => staff.request('POST', '/staff/imports/members', file, headers);
  const file = toCsv([principal()]);
  assert.equal((await send(file)).body.created, 1);
  assert.equal((await send(file)).body.created, 1);
  assert.equal((await send(toCsv([principal()]))).status, 409);
});
