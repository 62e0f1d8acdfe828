import { foldSearch } from '@rafiq/rules/common/input';
import { Problem } from '@rafiq/rules/common/problem';

const ROWS_ABOVE_HEADER = 30;

export const isBlank = cells => cells.every(cell => String(cell).trim() === '');

/** `Member No.`, `member_number` and `memberNo` are one heading. */
export const headingKey = text =>
  foldSearch(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/number$/, 'no');

/** Our column for each heading that the file may use. A stated mapping displaces the usual one. */
function namesByHeading(columns, mapping) {
  return new Map([
    ...columns.filter(name => !(name in mapping)).map(name => [headingKey(name), name]),
    ...Object.entries(mapping).map(([name, heading]) => [headingKey(heading), name]),
  ]);
}

/** The row near the top of a sheet that names the most columns. */
async function bestHeader(sheet, known, required) {
  let best = { sheet, found: 0, missing: required, cells: [] };
  let seen = 0;
  try {
    for await (const { number, cells } of sheet.rows()) {
      if (isBlank(cells)) continue;
      best.garbled ||= /[\0\ufffd]/.test(cells.join(''));
      const names = cells.map(cell => known.get(headingKey(cell)));
      const found = names.filter(Boolean).length;
      const missing = required.filter(name => !names.includes(name));
      if (found > best.found) best = { sheet, number, cells, names, found, missing };
      if (!missing.length || (seen += 1) > ROWS_ABOVE_HEADER) break;
    }
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    best.problem = error;
  }
  return best;
}

/** Finds the one sheet and row that hold the header: `{ sheet, number, cells, names }`. */
export async function findHeader(sheets, { columns, required, mapping, sheetName }) {
  const sheetNames = sheets.map(({ name }) => name);
  const wanted = sheets.filter(({ name }) => !name || !sheetName || name === sheetName);
  if (!wanted.length) throw new Problem('importSheet', { sheets: sheetNames.join(', ') });
  const known = namesByHeading(columns, mapping);
  const headers = [];
  for (const sheet of wanted) {
    headers.push(await bestHeader(sheet, known, [...required, ...Object.keys(mapping)]));
  }

  const whole = headers.filter(({ missing }) => !missing.length);
  if (whole.length > 1 && whole[0].sheet.name) {
    throw new Problem('importSheet', { sheets: whole.map(({ sheet }) => sheet.name).join(', ') });
  }
  const [header] = whole.length ? whole : headers.sort((a, b) => b.found - a.found);
  const row = header.number ?? null;
  if (header.missing.length) {
    if (header.garbled) throw new Problem('importEncoding', { row });
    const missing = [...new Set(header.missing)];
    throw (
      header.problem ??
      new Problem('importColumns', { row, column: missing[0], columns: missing.join(', ') })
    );
  }
  const column = header.names.find((name, index) => name && header.names.indexOf(name) < index);
  if (column) throw new Problem('importColumnTwice', { row, column });
  return header;
}
