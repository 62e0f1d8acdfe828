import { formatDate } from '@rafiq/rules/common/dates';
import { formatMoney } from '@rafiq/rules/common/money';
import { leftToRight } from '@rafiq/rules/common/input';
import { localized } from '@rafiq/rules/common/translations';
import { createContext, createElement, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { now } from '../api/clock';

function spanOf(milliseconds) {
  const minutes = Math.max(0, Math.round(milliseconds / 60_000));
  if (minutes < 60) return ['minutes', minutes];
  if (minutes < 48 * 60) return ['hours', Math.round(minutes / 60)];
  return ['days', Math.round(minutes / (24 * 60))];
}

function writersFor(t, language) {
  const relative = (key, milliseconds) => {
    const [unit, count] = spanOf(milliseconds);
    return count ? t(key, { span: t(`time.${unit}`, { count }) }) : t('time.now');
  };
  return {
    t,
    language,
    isRtl: language === 'ar',
    /** A calendar date or an instant, in one of the styles of rules/common/dates. */
    date: (value, style) => formatDate(value, language, style),
    money: (amount, currency) => formatMoney(amount, currency, language),
    /** `record.nameAr` in Arabic where there is one, else `record.name`. */
    local: (record, field = 'name') => localized(record, field, language),
    list: items => items.join(language === 'ar' ? '، ' : ', '),
    percent: number => leftToRight(`${number}%`),
    ago: instant => relative('time.ago', now() - new Date(instant)),
    within: instant => relative('time.in', new Date(instant) - now()),
  };
}

const Writers = createContext();

/** Follows the language once, for all that it holds. */
export function TextProvider({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const value = useMemo(() => writersFor(t, language), [t, language]);
  return createElement(Writers, { value }, children);
}

/** Translation, and the ways to write dates, money and records in the current language. */
export const useText = () => use(Writers);
