import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findBenefits } from '../benefits/lookup.js';
import { languageOfText } from '../words/words.js';
import { peopleIn } from './people.js';
import { understand } from './understand.js';

const TABLE = ['Dental treatment', 'Glasses and lenses', 'MRI scans', 'Surgery', 'Medicines'].map(
  name => ({ name, category: name }),
);
const read = text => understand(text, words => findBenefits(TABLE, words).length > 0);
const split = list => list.split(/;\s+/);

const MEANINGS = {
  benefit: `teeth; أسنان; dentel limit; how much is left on my glases; will you reimburse my glasses;
    does an mri need approval; النضارات كم حدها; كم تعوضوني عن النظارات`,
  notListed: `is acupuncture covered; are braces covered; is my dog's surgery covered;
    what's the limit for a chiropractor; الحجامه مغطاه؟; هل يغطي زراعه الاسنان`,
  plan: 'who is my insurance provider; when does my policy renew; ايش الكلاس حقي; متى يخلص تأميني',
  benefits: "what is my copay; i'd like to learn about my medical benefits; شو بيغطي التأمين تبعي",
  change: 'i gotta change my health insurance; i want to add my wife; ودي ارفع فئة التامين',
  claims: 'calim staus; why did i only get 400 back; للحين ما نزلت الفلوس; مطالبتى اترفضت ليه',
  newClaim: 'how do i claim; where do i upload bills; كيف اطالب بفلوسي',
  preApprovals: 'is my mri approved; وافقتوا على العمليه؟',
  needsApproval: 'what needs a pre-approval?; ما الذي يحتاج موافقة مسبقة؟',
  callbacks: 'nobody called me; ليش ما اتصلتوا',
  support: 'how do i contact my insurance; حولني لموظف',
  cards: 'proof of coverage please; ضاع الكرت',
  providers: 'which clinics accept my insurance; ابي دكتور اسنان قريب',
  medications: 'remind me to take my pills; ابي توصيل الدواء',
  medical: 'what is tendonitis; my knee hurts; can antibiotics cure a cold; وش سبب الدوخه',
};
for (const [intent, questions] of Object.entries(MEANINGS)) {
  test(`${intent} is understood through word forms, dialect and typing errors`, () => {
    for (const question of split(questions)) {
      const { intents, isEmergency } = read(question);
      assert.deepEqual(
        [intents.find(one => one !== 'faq'), isEmergency],
        [intent, false],
        question,
      );
    }
  });
}

const EMERGENCIES =
  split(`my dad is clutching his chest; he stopped breathing; cant breath; hart attack;
  baby fell and is not moving; I swallowed too many sleeping pills; I don't want to be alive anymore;
  there's blood everywhere; my bp is 180/95; pressure 150 over 120; sugar is 53; glucose 2.9; oxygen 89;
  حاله طارئه; ابوي طاح وما يتنفس; مش قادر اتنفس; ولدي غص بلقمه; بنتي بلعت عمله; نفسي مقطوع;
  امي طاحت وما ترد; ضغطي ١٩٠ على ١١٠; السكر ٤٥`);

test('an emergency is seen whatever is written around it', () => {
  const filler = fc.constantFrom('', 'hello, please', 'my claim', 'لو سمحت', 'x '.repeat(200));
  fc.assert(
    fc.property(
      filler,
      fc.constantFrom(...EMERGENCIES.filter(text => !/chest|hart/.test(text))),
      (before, text) => assert.ok(read(`${before}. ${text}`).isEmergency, text),
    ),
    { seed: 8, numRuns: 200 },
  );
  for (const text of EMERGENCIES) assert.ok(read(text).isEmergency, text);
});

test('a reading short of the urgent line, or a number that is no reading, is no emergency', () => {
  const calm = `my bp is 179/119; sugar is 54; glucose 3.0; oxygen 90; sugar high for 2 weeks; سكري نوع 2;
    I took my pills; is a chest x-ray covered`;
  for (const text of split(calm)) assert.equal(read(text).isEmergency, false, text);
});

test('the language is that of most words', () => {
  assert.deepEqual(['هل MRI مغطى', 'Is مستشفى الأمل in my network?', '١٢٣ ?'].map(languageOfText), [
    'ar',
    'en',
    undefined,
  ]);
});

test('relatives are found by name or relation, and “from me” is not Mona', () => {
  const family = [
    { relation: 'spouse', gender: 'female', fullName: 'Mona A', fullNameAr: 'منى أ' },
    { relation: 'child', gender: 'male', fullName: 'Omar A' },
  ];
  const found = text => peopleIn(read(text), family)?.map(({ fullName }) => fullName);
  assert.deepEqual(found("Omar's claims"), ['Omar A']);
  assert.deepEqual(found('كم باقي لزوجتي'), ['Mona A']);
  assert.deepEqual(found('is my mother covered'), []);
  assert.equal(found('كم تخصمون مني'), undefined);
});

test('any text is read without a fault', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => Array.isArray(read(text).intents)),
    { seed: 8 },
  );
});
