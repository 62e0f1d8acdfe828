import ruleTexts from '@rafiq/rules/common/texts';
import { i18nOptions, LANGUAGES } from '@rafiq/rules/common/translations';
import i18next from 'i18next';
import coreTexts from './texts.js';

export const textsOf = features => [ruleTexts, coreTexts, ...features.flatMap(f => f.texts ?? [])];

/** One translate function per language: `translate.ar('errors.required')`. */
export function createTranslators(features) {
  const i18n = i18next.createInstance();
  i18n.init(i18nOptions(textsOf(features)));
  return Object.fromEntries(LANGUAGES.map(language => [language, i18n.getFixedT(language)]));
}

/** The first of our languages that an Accept-Language header names. */
export const languageOf = header => /\b(ar|en)\b/i.exec(header)?.[1].toLowerCase() ?? 'en';
