import { foldDigits, foldSearch } from './input.js';
import { Problem } from './problem.js';

/** ISO 4217 codes by their number of decimals. */
const CODES = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
      CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ
      GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL
      MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR
      PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT
      TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};
const EXPONENTS = Object.fromEntries(
  Object.entries(CODES).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map(code => [code, Number(decimals)]),
  ),
);
const MAX_WHOLE_DIGITS = 11;
/** By a currency's decimals, the amounts whose one mark reads both ways: 1.500 riyals, 1,250 dinars. */
const THOUSANDS_OR_DECIMALS = { 2: /^[1-9]\d{0,2}\.\d\d0$/, 3: /^[1-9]\d{0,2},\d{3}$/ };

/** What receipts call the region's currencies, beside their codes. The Arabic symbol is first. */
const NAMES = {
  AED: ['د.إ', 'درهم', 'درهم إماراتي', 'dirham', 'Dh'],
  BHD: ['د.ب', 'دينار', 'دينار بحريني', 'dinar', 'BD'],
  EGP: ['ج.م', 'جنيه', 'جنيه مصري', 'LE'],
  JOD: ['د.أ', 'دينار', 'دينار أردني', 'dinar', 'JD'],
  KWD: ['د.ك', 'دينار', 'دينار كويتي', 'dinar', 'KD'],
  OMR: ['ر.ع', 'ريال', 'ريال عماني', 'rial', 'RO'],
  QAR: ['ر.ق', 'ريال', 'ريال قطري', 'riyal', 'QR'],
  SAR: ['ر.س', 'ريال', 'ريال سعودي', 'riyal', 'Saudi riyal', 'SR', '\u20c1'],
};
const SIGNS = { EUR: '€', GBP: '£', INR: '₹', USD: '$' };
/** Words or a sign before or after a number. "SR.50" may be 50 or a half, so it is left as it is. */
const LABEL = /^[^\d.,-][^\d,-]*(?<!\.)(?=[\d-])|\s*[^\d\s.,-][^\d,-]*$/;

export const CURRENCIES = Object.keys(EXPONENTS).sort();
export const exponentOf = currency => EXPONENTS[currency];

/** Drops the name of an amount's own currency, and refuses the code or sign of another. */
function withoutLabel(text, currency) {
  const key = name => foldSearch(name).replace(/[.\s]|s$/g, '');
  const [label] = LABEL.exec(text) ?? [];
  if (!label) return text;
  const written = key(label);
  const isNamed = code =>
    [code, SIGNS[code], ...(NAMES[code] ?? [])].some(name => name && key(name) === written);
  if (isNamed(currency)) return text.replace(LABEL, '');
  if (CURRENCIES.some(isNamed)) throw new Problem('amountOtherCurrency', { currency });
  return text;
}

/** Rewrites grouped digits and a decimal comma as plain `1234.5`. */
function plainDecimal(text, exponent) {
  if (THOUSANDS_OR_DECIMALS[exponent]?.test(text)) {
    throw new Problem('amountAmbiguous', {
      large: text.replace(/[.,]/, ''),
      small: String(Number(text.replace(',', '.'))),
    });
  }
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(text)) return text.replace(/,/g, '');
  if (/^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/.test(text)) {
    return text.replace(/\s/g, '').replace(',', '.');
  }
  if (/^[1-9]\d{0,2}((\.\d{3})+,\d*|(\.\d{3}){2,})$/.test(text)) {
    return text.replace(/\./g, '').replace(',', '.');
  }
  return text.replace(',', '.');
}

/** Reads an amount in major units, as a number or as typed, into integer minor units. */
export function toMinor(amount, currency) {
  const exponent = exponentOf(currency);
  if (exponent === undefined) throw new Problem('currencyUnknown');
  const text = withoutLabel(foldDigits(amount), currency);
  if (/^-\s*[\d.]/.test(text)) throw new Problem('amountNegative');
  const parts = /^(?=\.?\d)0*(\d*)(?:\.(\d*))?$/.exec(plainDecimal(text, exponent));
  if (!parts) throw new Problem('amountInvalid');
  const [, whole, written = ''] = parts;
  // "1500.00" yen is exact, but "1.000" may be a thousand.
  const fraction = written.length === 3 ? written : written.replace(/0+$/, '');
  if (fraction.length > exponent) {
    throw new Problem('amountDecimals', { currency, count: exponent });
  }
  if (whole.length > MAX_WHOLE_DIGITS) throw new Problem('amountTooLarge');
  return Number(whole + fraction.padEnd(exponent, '0'));
}

/** Minor units as the number in major units that the API gives out. */
export const toMajor = (minor, currency) =>
  minor == null ? null : minor / 10 ** exponentOf(currency);

/** An amount in major units, grouped and with its currency's decimals: `1,250.50`. */
export function formatAmount(major, currency) {
  const [whole, fraction] = major.toFixed(exponentOf(currency)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** `SAR 1,250.50` in English, `1,250.50 ر.س` in Arabic. */
export const formatMoney = (major, currency, language) =>
  language === 'ar'
    ? `${formatAmount(major, currency)}\u00a0${NAMES[currency]?.[0] ?? currency}`
    : `${currency}\u00a0${formatAmount(major, currency)}`;
