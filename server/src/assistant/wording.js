import { TZDate } from '@date-fns/tz';
import { formatDate } from '@rafiq/rules/common/dates';
import { leftToRight } from '@rafiq/rules/common/input';
import { formatMoney, toMajor } from '@rafiq/rules/common/money';
import { localized } from '@rafiq/rules/common/translations';

/** What an answer is written with, in the language of its question. */
export function wordingIn(language, { translate, config }, member, family) {
  const say = (key, params) => translate[language](`assistant.${key}`, params);
  // A link names its member only when that is not the one whom the app is already showing.
  const link = (key, path, { memberId = member.id, ...params } = {}) => ({
    label: say(`links.${key}`, params),
    url: `rafiq://${path}${memberId === member.id ? '' : `?memberId=${memberId}`}`,
  });
  return {
    say,
    link,
    callMe: topic => link('callback', `callbacks/new?topic=${topic}`),
    local: (record, field) => localized(record, field, language),
    major: (amount, currency) => formatMoney(amount, currency, language),
    money: (minor, currency) => formatMoney(toMajor(minor, currency), currency, language),
    date: date => formatDate(date, language),
    instant: (at, style) => formatDate(new TZDate(at, config.timeZone), language, style),
    /** A name in either script, which leaves the direction of its line alone. */
    name: text => (language === 'ar' ? `\u200f\u2068${text}\u2069` : text),
    /** Says whose a record is, unless it is the active member's. */
    whose: id =>
      id !== member.id &&
      say('whose', {
        name: localized(
          family.find(one => one.id === id),
          'fullName',
          language,
        ),
      }),
    code: text => (language === 'ar' ? leftToRight(text) : text),
  };
}

/** Several answers as one: a paragraph each, and each link once. */
export function joined(answers) {
  const parts = answers.filter(Boolean);
  const links = new Map(parts.flatMap(part => part.links ?? []).map(link => [link.url, link]));
  return { text: parts.flatMap(({ text }) => text ?? []).join('\n\n'), links: [...links.values()] };
}

export const sentences = (...parts) => parts.filter(Boolean).join(' ');
export const lines = (...parts) => parts.flat().filter(Boolean).join('\n');
