import { foldSearch } from '../common/input.js';

const group = (name, points, code, words) => ({
  name,
  points,
  code,
  words: new RegExp(foldSearch(words)),
});

// The first match wins, so the narrower groups come first. Codes are ICD-10.
const GROUPS = [
  group(
    'heart_failure',
    25,
    /^I(50|110|13[02])/,
    '(heart|cardiac) failure|\\b(chf|hfref|hfpef)\\b|(فشل|قصور|هبوط|ضعف) (في )?(عضلة )?(ال)?قلب',
  ),
  group(
    'cardiovascular',
    18,
    /^I(2[0-5]|48|6\d|7[03])/,
    'coronary|angina|heart (attack|disease)|infarction|fibrillation|(?<!heat |sun )\\bstroke|تاجي|ذبحة|جلطة|سكتة|رجفان|(مرض|أمراض) القلب',
  ),
  group(
    'kidney',
    15,
    /^N1[89]/,
    '(kidney|renal) (disease|failure)|\\bckd\\b|dialysis|(فشل|قصور|مرض|غسيل) (ال)?كل(وي|ى)',
  ),
  group('prediabetes', 5, /^R73/, 'pre.?diabet|(قبل|مقدمات) (ال)?سكري'),
  group('diabetes', 15, /^E1[0-4]/, 'diabet(?!es insipidus)|سكري|(^| )(ال)?سكر$'),
  group('lung', 12, /^J4[34]/, '\\bcopd\\b|emphysema|obstructive pulmonary|انسداد (ال)?رئوي'),
  group(
    'hypertension',
    10,
    /^I1[0-5]/,
    'hypertension|high blood pressure|(ارتفاع|فرط) (في )?(ال)?ضغط|^(ال)?ضغط( الدم)?$',
  ),
  group('asthma', 6, /^J45/, 'asthma|(^| )(ال)?ربو'),
  group('obesity', 6, /^E66/, 'obes|سمنة'),
  group('cholesterol', 5, /^E78/, 'cholesterol|lipid|كول[ي]?ست[ي]?رول|دهون الدم'),
];
const OTHER = { name: 'other', points: 3 };

/**
 * The risk group of a condition, by its ICD-10 code or else its English or Arabic name.
 *
 * @param {{ name: string, code?: string|null }} condition
 * @returns {{ name: string, points: number }}
 */
export function conditionGroup({ name, code }) {
  const icd = (code ?? '').toUpperCase().replace(/[.\s]/g, '');
  const words = foldSearch(name ?? '');
  const found =
    GROUPS.find(each => each.code.test(icd)) ??
    GROUPS.find(each => each.words.test(words)) ??
    OTHER;
  return { name: found.name, points: found.points };
}

export const isActive = condition => condition.status !== 'resolved';

export const hasHeartFailure = conditions =>
  conditions.some(each => isActive(each) && conditionGroup(each).name === 'heart_failure');
