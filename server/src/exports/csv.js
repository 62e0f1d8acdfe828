import { stringify } from 'csv-stringify/sync';
import { Download } from '../core/http/download.js';

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** Text that a spreadsheet would run gets an apostrophe in front. Numbers stay numbers. */
const asText = text => (FORMULA.test(text) ? `'${text}` : text);

/** Rows as CSV that Excel opens as UTF-8, in which no cell is a formula. */
export const toSafeCsv = (rows, columns = [...new Set(rows.flatMap(Object.keys))]) =>
  stringify(rows, {
    bom: true,
    header: true,
    columns,
    record_delimiter: 'windows',
    // Excel splits at semicolons in some regions, and at a bare line break in all.
    quoted_match: /[;\t\r\n]/,
    cast: { string: asText, boolean: String, date: date => date.toISOString() },
  });

export const csvDownload = (name, rows, columns) =>
  new Download({
    name,
    type: 'text/csv; charset=utf-8',
    bytes: Buffer.from(toSafeCsv(rows, columns)),
  });
