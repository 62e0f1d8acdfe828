import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findBenefits } from './lookup.js';

const TABLE = [
  ['visit', 'Outpatient', 'Doctor consultation', 'استشارة الطبيب'],
  ['lab', 'Outpatient', 'Laboratory tests', 'التحاليل المخبرية'],
  ['scan', 'Outpatient', 'MRI and CT scans', 'الرنين المغناطيسي والأشعة المقطعية'],
  ['physio', 'Outpatient', 'Physiotherapy', 'العلاج الطبيعي'],
  ['needles', 'Outpatient', 'Acupuncture', 'الوخز بالإبر'],
  ['drugs', 'Pharmacy', 'Prescribed medicines', 'الأدوية الموصوفة'],
  ['dental', 'Dental', 'Routine treatment'],
  ['optical', 'Optical', 'Glasses and lenses', 'النظارات والعدسات'],
  ['stay', 'Inpatient', 'Room and board', 'التنويم'],
  ['birth', 'Maternity', 'Pregnancy and delivery', 'الحمل والولادة'],
].map(([id, category, name, nameAr]) => ({ id, category, name, nameAr }));

const found = (text, table = TABLE) => findBenefits(table, text).map(({ id }) => id);

const CASES = {
  dental: ['teeth', 'أسنان', 'للاسنان', 'ضرسي يعورني', 'هل يغطي دكتور الأسنان؟', 'two fillings'],
  optical: [
    'contact lenses',
    'prescription glasses',
    'glasses',
    'Is an eye test covered?',
    'نظارتي انكسرت',
    'أبي كشمة',
  ],
  scan: ['MRI', 'Knee MRI', 'do I need approval for a CT scan', 'اشعه مقطعيه', 'بالرنين'],
  physio: ['physio', 'physiotheraphy', 'علاج طبيعي', 'Physiotherapy session'],
  drugs: ['medicines', 'medecine', 'الدوا', 'صيدليه'],
  lab: ['blood tests', 'تحليل دم'],
  visit: ['see a doctor', 'كشفية', 'الدختر'],
  stay: ['surgery', 'عمليه', 'ترقيد'],
  birth: ['I am pregnant', 'قيصرية'],
  needles: ['acupuncture', 'وخز بالابر'],
};
for (const [id, texts] of Object.entries(CASES)) {
  test(`everyday words find the ${id} benefit alone`, () => {
    for (const text of texts) assert.deepEqual(found(text), [id], text);
  });
}

test('care that the table does not name finds nothing, not its neighbour', () => {
  const texts = [
    'teeth whitening',
    'عملية تجميل',
    'تقويم اسنان',
    'lasik surgery',
    'x-ray',
    'how do I contact you',
    'surgery for my cat',
    'أخصائي تغذية',
    '',
  ];
  for (const text of [...texts, 'filing a claim', 'what is my treatment limit', 'كم سنة التغطية']) {
    assert.deepEqual(found(text), [], text);
  }
});

test('a table with its own line for a narrower kind gives that line', () => {
  const table = [...TABLE, { id: 'braces', category: 'Dental', name: 'Orthodontics' }];
  assert.deepEqual(found('braces for my teeth', table), ['braces']);
  assert.deepEqual(found('teeth', table), ['dental']);
});

test('any text gives distinct benefits of the table', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(...Object.values(CASES).flat()),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const benefits = findBenefits(TABLE, words.join(' '));
      return new Set(benefits).size === benefits.length && benefits.every(b => TABLE.includes(b));
    }),
    { seed: 4 },
  );
});
