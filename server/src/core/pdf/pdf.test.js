import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdNumbers, readsRightToLeft, visualPieces } from './bidi.js';
import { renderPdf } from './index.js';

const leftToRight = (text, documentIsRtl = true) =>
  visualPieces(holdNumbers(text), readsRightToLeft(text, documentIsRtl)).filter(
    piece => piece !== ' ',
  );

const context = language => ({
  language,
  now: new Date('2026-03-02T07:00:00Z'),
  today: '2026-03-02',
  config: { insurerName: 'Insurer', insurerNameAr: 'شركة التأمين' },
});
const render = (language, blocks) =>
  renderPdf(context(language), { name: 'test.pdf', title: 'Title', blocks });
const pagesOf = ({ bytes }) => bytes.toString('latin1').match(/\/Type \/Page\n/g).length;

test('Arabic words run from the right while amounts, dates and phones keep their order', () => {
  assert.deepEqual(leftToRight('المبلغ 1,250.50 ريال'), ['ريال', '1,250.50', 'المبلغ']);
  assert.deepEqual(leftToRight('بتاريخ 2026-03-01'), ['2026-03-01', 'بتاريخ']);
  assert.deepEqual(leftToRight('اتصل +966 50 000 0001'), [
    '+966\u00a050\u00a0000\u00a00001',
    'اتصل',
  ]);
  assert.deepEqual(leftToRight('الحساب SA07 9900 1234'), ['SA07', '9900', '1234', 'الحساب']);
});

test('brackets face their content, and Arabic digits are handed over back to front', () => {
  assert.deepEqual(leftToRight('الضغط (mmHg)'), ['(', 'mmHg', ')', 'الضغط']);
  assert.deepEqual(leftToRight('رقم ١٢٣'), ['٣٢١', 'رقم']);
});

test('a text in the other language keeps its own direction', () => {
  assert.deepEqual(leftToRight('Paid in full.'), ['Paid', 'in', 'full.']);
  assert.deepEqual(leftToRight('عيادة Noor للأسنان', false), ['للأسنان', 'Noor', 'عيادة']);
  assert.deepEqual(leftToRight('For خالد النور', false), ['For', 'النور', 'خالد']);
});

test('a long table, and a row taller than a page, continue on further pages', async () => {
  const table = rows => [{ type: 'table', columns: [{ label: 'A' }, { label: 'B' }], rows }];
  assert.equal(pagesOf(await render('ar', table([['واحد', 1]]))), 1);
  assert.equal(pagesOf(await render('ar', table(Array(60).fill(['واحد', 1])))), 3);
  assert.equal(pagesOf(await render('en', table([['line\n'.repeat(100), 1]]))), 4);
});

test('any text, a lone point and an empty bar still make a document', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary', maxLength: 40 }), { seed: 7, numRuns: 60 });
  const document = await render('ar', [
    texts.map(text => ({ type: 'paragraph', text })),
    { type: 'pairs', pairs: texts.map(text => [text, text]) },
    { type: 'callout', value: texts[0] },
    { type: 'bar', parts: [{ label: 'None', value: 0, text: '0' }] },
    { type: 'chart', series: [{ points: [{ x: 1, y: 0 }] }] },
    { type: 'chart', series: [{ points: [] }] },
    { type: 'qr', value: 'rafiq://home' },
    false,
  ]);
  assert.equal(document.bytes.subarray(0, 5).toString(), '%PDF-');
});
