import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as calendar from './calendar.js';
import { formatDate } from './dates.js';
import { foldIdentifier, foldSearch, leftToRight } from './input.js';
import { formatAmount, formatMoney, toMajor, toMinor } from './money.js';
import { toE164 } from './phone.js';
import { check, field, joi } from './schema.js';
import { faultsInTexts } from './translations.js';

fc.configureGlobal({ seed: 1 });
const riyadh = { timeZone: 'Asia/Riyadh', weekend: [5, 6], holidays: ['2026-02-22'] };

test('Arabic-Indic and Persian digits become ASCII', () => {
  assert.equal(foldIdentifier('١٢٣٤٥٦'), '123456');
  assert.equal(foldIdentifier('۱۲۳ ۴۵۶'), '123456');
});

test('a phone number is read in any usual spelling', () => {
  const spellings = [
    '٠٥٠٠٠٠٠٠٠١',
    '\u202d+966500000001\u202c',
    '00966 50 000 0001',
    '500000001',
    '966500000001',
    '(050) 000-0001',
  ];
  for (const spelling of spellings) assert.equal(toE164(spelling, 'SA'), '+966500000001');
  assert.equal(toE164('971501234567', 'SA'), '+971501234567');
  assert.throws(() => toE164('0500', 'SA'), { code: 'phoneInvalid' });
});

test('a number isolated for display folds back without its marks', () => {
  assert.equal(leftToRight('+966 50'), '\u2066+966 50\u2069');
  assert.equal(foldIdentifier(leftToRight('SA03 8000')), 'SA038000');
});

test('search ignores Arabic spelling variants and diacritics', () => {
  assert.equal(foldSearch('مستشفي الامل'), foldSearch('مُستشفى الأمل'));
  assert.equal(foldSearch('صيدليه'), foldSearch('صيدلية'));
});

test('amounts are read as people type them', () => {
  const cases = [
    ['١٬٢٥٠٫٥٠', 'SAR', 125050],
    ['1,250.50', 'SAR', 125050],
    ['1.250,50', 'SAR', 125050],
    ['1 250,5', 'SAR', 125050],
    ['1,250', 'SAR', 125000],
    ['12,5', 'SAR', 1250],
    ['.5', 'SAR', 50],
    [1.15, 'SAR', 115],
    ['0', 'SAR', 0],
    ['18.600', 'KWD', 18600],
    ['2.755', 'KWD', 2755],
    ['١٬٢٥٠', 'KWD', 1250000],
    ['1500.00', 'JPY', 1500],
    ['SAR 1,250.50', 'SAR', 125050],
    ['sr120', 'SAR', 12000],
    ['S.R. 120', 'SAR', 12000],
    ['120 riyals', 'SAR', 12000],
    ['١٢٠٫٥ ر.س.', 'SAR', 12050],
    ['120 ريال سعودي', 'SAR', 12000],
    ['18.600 دينار', 'KWD', 18600],
    ['$15', 'USD', 1500],
  ];
  for (const [text, currency, minor] of cases) assert.equal(toMinor(text, currency), minor, text);
  assert.equal(formatMoney(toMajor(115, 'SAR'), 'SAR', 'en'), 'SAR\u00a01.15');
});

test('an amount is refused, never rounded or guessed', () => {
  const cases = [
    ['2.755', 'SAR', 'amountDecimals'],
    ['1.500', 'SAR', 'amountAmbiguous'],
    ['1.000', 'JPY', 'amountDecimals'],
    ['1,250', 'KWD', 'amountAmbiguous'],
    ['-5', 'SAR', 'amountNegative'],
    ['1e3', 'SAR', 'amountInvalid'],
    ['.', 'SAR', 'amountInvalid'],
    ['SAR', 'SAR', 'amountInvalid'],
    ['SR.50', 'SAR', 'amountInvalid'],
    ['5k', 'SAR', 'amountInvalid'],
    ['SAR -5', 'SAR', 'amountNegative'],
    ['$15', 'SAR', 'amountOtherCurrency'],
    ['120 درهم', 'SAR', 'amountOtherCurrency'],
    ['AED 120', 'SAR', 'amountOtherCurrency'],
    ['1,2,3', 'SAR', 'amountInvalid'],
    ['9'.repeat(15), 'SAR', 'amountTooLarge'],
    ['5', 'XYZ', 'currencyUnknown'],
  ];
  for (const [text, currency, code] of cases)
    assert.throws(() => toMinor(text, currency), { code });
});

test('every amount survives the trip through JSON and through its printed form', () => {
  const amounts = fc.integer({ min: 0, max: 99_999_999_999 });
  fc.assert(
    fc.property(amounts, fc.constantFrom('JPY', 'SAR', 'KWD'), (minor, currency) => {
      const major = toMajor(minor, currency);
      assert.equal(toMinor(major, currency), minor);
      assert.equal(toMinor(formatAmount(major, currency), currency), minor);
      for (const language of ['en', 'ar'])
        assert.equal(toMinor(formatMoney(major, currency, language), currency), minor);
    }),
  );
});

test('half past midnight in Riyadh is already the new day', () => {
  assert.equal(calendar.dateIn('2025-12-31T21:30:00Z', 'Asia/Riyadh'), '2026-01-01');
  assert.deepEqual(calendar.endOfDate('2025-12-31', 'Asia/Riyadh'), new Date('2025-12-31T21:00Z'));
});

test('working days skip the weekend and holidays', () => {
  assert.equal(calendar.addWorkingDays('2026-02-19', 1, riyadh), '2026-02-23');
  fc.assert(
    fc.property(fc.nat(700), fc.nat(40), (offset, count) => {
      const from = calendar.addDays('2026-01-01', offset);
      const to = calendar.addWorkingDays(from, count, riyadh);
      assert.equal(calendar.workingDaysBetween(from, to, riyadh), count);
    }),
  );
});

test('age turns on the birthday', () => {
  assert.equal(calendar.ageOn('2008-03-01', '2026-02-28'), 17);
  assert.equal(calendar.ageOn('2008-03-01', '2026-03-01'), 18);
});

test('dates are Gregorian in Arabic too', () => {
  assert.equal(formatDate('2026-03-01', 'ar'), '1 مارس 2026');
  assert.equal(formatDate('2026-03-01', 'en'), '1 March 2026');
});

test('check names each field’s problem', () => {
  const schema = joi.object({
    name: field.text().required(),
    note: field.text(),
    date: field.date(),
    amount: field.money(),
    currency: field.currency(),
    qty: joi.number().max(5),
  });
  const { problems } = check(schema, {
    note: 'a\0',
    date: '2026-02-30',
    amount: '0',
    currency: 'sar',
    qty: '٦',
  });
  assert.deepEqual(
    Object.fromEntries(Object.entries(problems).map(([name, { code }]) => [name, code])),
    {
      name: 'required',
      note: 'invalid',
      date: 'dateInvalid',
      amount: 'amountZero',
      qty: 'tooLarge',
    },
  );
  assert.deepEqual(check(schema, { name: ' 😀 ', amount: 1.15, currency: 'sar' }).value, {
    name: '😀',
    amount: 115,
    currency: 'SAR',
  });
});

test('a text that lacks a language or an Arabic plural form is found', () => {
  const days = { en: { one: 'a', other: 'b' }, ar: { one: 'a', other: 'b' } };
  assert.deepEqual(faultsInTexts([{ title: { en: 'Claims' }, days }]), [
    'title is incomplete in ar',
    'days is incomplete in ar',
  ]);
});
