import { foldSearch } from '../common/input.js';
import { toBase } from '../vitals/kinds.js';
import { HOME_METER_LIMIT } from '../vitals/reading.js';
import { THRESHOLD_RULES } from '../vitals/thresholds.js';

const NOT_A_DURATION = String.raw`(?!\d|\s*(?:hour|day|week|month|year|time|ساع|ايام|يوم|اسب|اساب|شه|سن|مر))`;
const after = (words, number) =>
  new RegExp(String.raw`(?:${words})\D{0,20}?(?<!type |نوع )${number}${NOT_A_DURATION}`);

const PATTERNS = {
  bp: after('pressure|bp|ضغط', String.raw`(\d{2,3})(?:\s*(?:/|over|علي)\s*(\d{2,3}))?`),
  glucose: after('sugar|glucose|سكر|جلوكوز', String.raw`(\d{1,3}(?:\.\d)?)`),
  spo2: after('oxygen|spo2|كسجين', String.raw`(\d{2,3})`),
};

/** Whether a text quotes a reading that would raise an urgent alert, such as "my bp is 190/110". */
export function quotesUrgentReading(text) {
  const folded = foldSearch(text);
  return Object.entries(PATTERNS).some(([vital, pattern]) => {
    const [, value, value2] = (pattern.exec(folded) ?? []).map(Number);
    const inMgDl = vital === 'glucose' && value > HOME_METER_LIMIT;
    const reading = { value: inMgDl ? toBase(value, 'mg/dL') : value, value2 };
    return THRESHOLD_RULES.some(
      rule => rule.vital === vital && rule.judge(reading, []) === 'urgent',
    );
  });
}
