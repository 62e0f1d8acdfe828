import { stringify } from 'csv-stringify/sync';
import { Download } from '../core/http/download.js';

/** Rows as CSV that Excel opens as UTF-8, in which no cell is a formula. */
export const toSafeCsv = (rows, columns = [...new Set(rows.flatMap(Object.keys))]) =>
  stringify(rows, {
    bom: true,
    header: true,
    escape_formulas: true,
    columns,
    record_delimiter: 'windows',
    // Excel splits at semicolons in some regions, and at a bare line break in all.
    quoted_match: /[;\t\r\n]/,
    cast: { boolean: String, date: date => date.toISOString() },
  });

export const csvDownload = (name, rows, columns) =>
  new Download({
    name,
    type: 'text/csv; charset=utf-8',
    bytes: Buffer.from(toSafeCsv(rows, columns)),
  });
