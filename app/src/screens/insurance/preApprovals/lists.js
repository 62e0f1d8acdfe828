/** The two lists' queries. Their first pages are kept on the phone for each family member. */
export const LISTS = { active: { view: 'active', limit: 100 }, past: { view: 'past' } };
