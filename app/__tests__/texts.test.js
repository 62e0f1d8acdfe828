import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { faultsInTexts, i18nOptions } from '@rafiq/rules/common/translations';
import { texts } from '../src/features';
import { contributions } from '../src/registry';

const SOURCE = join(__dirname, '../src');
const code = readdirSync(SOURCE, { recursive: true })
  .filter(file => /\.jsx?$/.test(file) && !file.includes('.test.'))
  .map(file => readFileSync(join(SOURCE, file), 'utf8'))
  .join('\n');
const found = pattern => [...new Set([...code.matchAll(pattern)].map(([, match]) => match))];

test('every text is whole in both languages', () => {
  expect(faultsInTexts(texts)).toEqual([]);
});

test('every text that the code names exists', () => {
  const known = i18nOptions(texts).resources.en.translation;
  const named = [
    ...found(/\bt\(\s*'([\w.]+)'/g),
    ...found(/\bsubmit\(\{\s*kind: '(\w+)'/g).map(kind => `writes.${kind}`),
    ...contributions('menu').flatMap(({ title, hint }) => [title, hint ?? title]),
  ];
  expect(named.filter(key => !(key in known || `${key}_other` in known))).toEqual([]);
});

test('every icon that the code names exists', () => {
  const named = found(/(?:\bicon(?:=|: )|<Icon name=)['"]([\w-]+)['"]/g);
  expect(named.filter(name => !(name in glyphs))).toEqual([]);
});

test('Arabic has its six plural forms on an engine without Intl.PluralRules', () => {
  const builtIn = Intl.PluralRules;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      require('intl-pluralrules');
      const { i18n, loadTexts } = require('../src/i18n');
      const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
      const named = Object.fromEntries(forms.map(form => [form, form]));
      loadTexts([{ form: { en: named, ar: named } }]);
      expect([0, 1, 2, 3, 11, 100].map(count => i18n.t('form', { count, lng: 'ar' }))).toEqual(
        forms,
      );
    });
  } finally {
    Intl.PluralRules = builtIn;
  }
});
