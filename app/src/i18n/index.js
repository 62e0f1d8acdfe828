import { i18nOptions } from '@rafiq/rules/common/translations';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const i18n = createInstance().use(initReactI18next);

export const loadTexts = trees => i18n.init(i18nOptions(trees));
export const setLanguage = language => i18n.changeLanguage(language);
