import Fuse from 'fuse.js';
import { formsOf, keywordsOf, slipBetween } from '../words/words.js';

const WEIGHTS = { title: 3, keywords: 2, body: 1 };
const MAX_WORDS = 12;
const LINK_ADDRESS = /\]\(\S*\)/g;

/** Each form of each word, with the articles that hold it and how prominently. */
function indexOf(articles) {
  const index = new Map();
  for (const article of articles) {
    for (const [field, weight] of Object.entries(WEIGHTS)) {
      const words = new Set(keywordsOf((article[field] ?? '').replace(LINK_ADDRESS, '')));
      for (const form of [...words].flatMap(formsOf)) {
        const holders = index.get(form) ?? index.set(form, new Map()).get(form);
        if (!holders.has(article)) holders.set(article, weight);
      }
    }
  }
  return index;
}

/**
 * Gives a search over articles that forgives typing errors and Arabic spelling variants. Its results
 * are `{ article, share }`, best first; `share` is the part of the query's words that were found.
 */
export function searchOver(articles) {
  const index = indexOf(articles);
  const terms = [...index.keys()];
  const fuzzy = new Fuse(terms, { threshold: 0.26, distance: 4 });
  const readings = [
    word => formsOf(word).filter(form => index.has(form)),
    word => terms.filter(term => term.startsWith(word)),
    word => terms.filter(term => slipBetween(word, term) === 'swap'),
    word => fuzzy.search(word, { limit: 3 }).map(({ item }) => item),
  ];
  const termsFor = word =>
    readings.reduce((found, read) => (found.length ? found : read(word)), []);

  return query => {
    const words = [...new Set(keywordsOf(query))].slice(0, MAX_WORDS);
    const results = new Map();
    for (const word of words) {
      const held = termsFor(word).flatMap(term => [...index.get(term)]);
      const holders = new Map(held.sort(([, a], [, b]) => a - b));
      const rarity = Math.log(1 + articles.length / holders.size);
      for (const [article, weight] of holders) {
        const { score = 0, share = 0 } = results.get(article) ?? {};
        results.set(article, {
          article,
          score: score + weight * rarity,
          share: share + 1 / words.length,
        });
      }
    }
    return [...results.values()].sort((a, b) => b.score - a.score);
  };
}
