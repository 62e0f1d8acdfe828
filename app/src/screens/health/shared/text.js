export const text = (en, ar) => ({ en, ar });

/** A counted noun. Arabic has its own words for one and two, and three forms after a number. */
export const counted = ([singular, plural], [one, two, few, many, other]) => ({
  en: { one: `{{count}} ${singular}`, other: `{{count}} ${plural}` },
  ar: {
    zero: `{{count}} ${other}`,
    one,
    two,
    few: `{{count}} ${few}`,
    many: `{{count}} ${many}`,
    other: `{{count}} ${other}`,
  },
});
