export const LANGUAGES = ['en', 'ar'];

const PLURAL_FORMS = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};

// Texts are trees whose leaves hold both languages: `{ en: 'Claims', ar: 'المطالبات' }`. A leaf
// that depends on `count` holds each language's plural forms in place of a string.

function* leaves(tree, path = []) {
  for (const [name, node] of Object.entries(tree)) {
    const isLeaf = typeof node === 'string' || 'en' in node || 'ar' in node;
    if (isLeaf) yield [[...path, name].join('.'), node];
    else yield* leaves(node, [...path, name]);
  }
}

/** The i18next options that both the app and the server use. */
export function i18nOptions(trees) {
  const resources = { en: { translation: {} }, ar: { translation: {} } };
  for (const [key, leaf] of trees.flatMap(tree => [...leaves(tree)])) {
    for (const language of LANGUAGES) {
      const { translation } = resources[language];
      const text = leaf[language];
      if (typeof text === 'string') translation[key] = text;
      else for (const form in text) translation[`${key}_${form}`] = text[form];
    }
  }
  return {
    resources,
    lng: 'en',
    fallbackLng: false,
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  };
}

const placeholders = text =>
  [...new Set(JSON.stringify(text).match(/{{(?!count}})\w+/g))].sort().join();

/** Lists each text that lacks a language, a plural form or a placeholder, or is defined twice. */
export function faultsInTexts(trees) {
  const seen = new Set();
  return [...new Set(trees)]
    .flatMap(tree => [...leaves(tree)])
    .flatMap(([key, leaf]) => {
      const faults = seen.has(key) ? [`${key} is defined twice`] : [];
      seen.add(key);
      const plural = LANGUAGES.some(language => typeof leaf[language] === 'object');
      for (const language of LANGUAGES) {
        const texts = plural
          ? PLURAL_FORMS[language].map(form => leaf[language]?.[form])
          : [leaf[language]];
        if (!texts.every(Boolean)) faults.push(`${key} is incomplete in ${language}`);
      }
      if (!faults.length && placeholders(leaf.en) !== placeholders(leaf.ar)) {
        faults.push(`${key} has other placeholders in Arabic`);
      }
      return faults;
    });
}

/** A record's field in a language: `nameAr` for Arabic where the insurer gave one, else `name`. */
export const localized = (record, name, language) =>
  (language === 'ar' && record[`${name}Ar`]) || record[name];
