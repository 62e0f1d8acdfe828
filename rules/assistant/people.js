const RELATIVES = {
  wife: ({ relation }) => relation === 'spouse',
  son: ({ relation, gender }) => relation === 'child' && gender === 'male',
  daughter: ({ relation, gender }) => relation === 'child' && gender === 'female',
  children: ({ relation }) => relation === 'child',
  mother: ({ relation, gender }) => relation === 'parent' && gender === 'female',
  father: ({ relation, gender }) => relation === 'parent' && gender === 'male',
};

// Names keep their last letter as written: folded, منى and علي would read as "from me" and "on".
const nameWords = text =>
  text
    .toLowerCase()
    .replace(/[أإآ]/g, 'ا')
    .match(/\p{L}+/gu) ?? [];

/**
 * The family members that a question names, by first name or by relation. Undefined when it names
 * nobody, and empty when it names a relative who is not in the family.
 */
export function peopleIn({ text, concepts }, family) {
  const words = new Set(nameWords(text).flatMap(word => [word, word.replace(/^[ول]/, '')]));
  const named = family.filter(({ fullName, fullNameAr }) =>
    [fullName, fullNameAr].some(name => name && words.has(nameWords(name)[0])),
  );
  if (named.length) return named;
  const tests = Object.keys(RELATIVES).filter(relative => concepts.has(relative));
  if (!tests.length) return undefined;
  return family.filter(member => tests.some(relative => RELATIVES[relative](member)));
}
