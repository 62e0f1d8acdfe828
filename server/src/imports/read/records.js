import { Problem } from '@rafiq/rules/common/problem';
import { check } from '@rafiq/rules/common/schema';
import { MAX_ROWS } from '../limits.js';
import { contentOf } from './cells.js';
import { csvSheets } from './csv.js';
import { findHeader, isBlank } from './header.js';
import { openScratch } from './scratch.js';

const REMEMBERED_CELLS = 1000;
const ZIP = '504b0304';
const OLD_OR_LOCKED_WORKBOOK = 'd0cf11e0';

/** Reads a column's cells. Most columns repeat a few values, so the first of them are remembered. */
function columnReader(read = String, options) {
  const known = new Map();
  return cell => {
    if (known.has(cell)) return known.get(cell);
    const content = contentOf(cell);
    const value = content === undefined ? undefined : read(content, options);
    if (known.size < REMEMBERED_CELLS) known.set(cell, value);
    return value;
  };
}

function readRow({ kind, header, readers, options }, cells) {
  const raw = {};
  header.names.forEach((name, index) => name && (raw[name] = cells[index]));
  // A stray delimiter moves every later cell, so nothing else in the row can be believed.
  if (!isBlank(cells.slice(header.names.length))) {
    return { raw, problems: { '': new Problem('importExtraCells') } };
  }
  const record = {};
  const unread = {};
  for (const [name, cell] of Object.entries(raw)) {
    try {
      const value = readers[name](cell);
      if (value !== undefined) record[name] = value;
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      unread[name] = error;
    }
  }
  const { value, problems } = check(kind.row, record, options);
  for (const [name, { code }] of Object.entries(problems ?? {})) {
    if (code === 'currencyUnknown' && name !== 'currency') delete problems[name];
  }
  return problems || Object.keys(unread).length
    ? { raw, problems: { ...problems, ...unread } }
    : { value };
}

async function sheetsOf(file, spill) {
  const { buffer } = await file.read({ buffer: Buffer.alloc(4), position: 0 });
  const signature = buffer.toString('hex');
  if (signature === OLD_OR_LOCKED_WORKBOOK) throw new Problem('importWorkbook');
  if (signature !== ZIP) return csvSheets(file, (await file.stat()).size);
  return (await import('./workbook.js')).workbookSheets(file, spill);
}

/**
 * Streams a CSV or xlsx file as `{ row, share, value }`, or `{ row, raw, problems }` for a row that
 * is refused. Rows are numbered as a spreadsheet shows them. A fault of the whole file is thrown.
 */
export async function* readRecords(file, kind, options, onHeader) {
  const { keys } = kind.row.describe();
  const columns = Object.keys(keys);
  const required = columns.filter(name => keys[name].flags?.presence === 'required');
  const limit = kind.maxRows ?? MAX_ROWS;
  const spill = await openScratch();
  try {
    const header = await findHeader(await sheetsOf(file, spill), { ...options, columns, required });
    onHeader(header);
    const readers = Object.fromEntries(
      columns.map(name => [name, columnReader(kind.cells[name], options)]),
    );
    const repeatsHeader = cells => header.cells.every((heading, at) => heading === cells[at]);
    for await (const { number: row, cells, share } of header.sheet.rows()) {
      if (row <= header.number || isBlank(cells) || repeatsHeader(cells)) continue;
      if (row - header.number > limit) throw new Problem('importRows', { limit, row });
      yield { row, share, ...readRow({ kind, header, readers, options }, cells) };
    }
  } finally {
    await spill.close();
  }
}
