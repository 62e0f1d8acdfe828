import { readSync } from 'node:fs';
import { posix } from 'node:path';
import { Problem } from '@rafiq/rules/common/problem';
import { dateFromSerial, format, getFormatInfo } from 'numfmt';
import sax from 'sax';
import yauzl from 'yauzl';
import { MAX_UNPACKED_MEGABYTES } from '../limits.js';

const DAYS_FROM_1900_TO_1904 = 1462;
const MAX_PARTS = 5000;
const MAX_ELEMENT_LENGTH = 1024 * 1024;
const MAX_SHARED_STRINGS = 10_000_000;
const STRINGS_AT_ONCE = 1000;
const MAX_CELL_LENGTH = 32_767;
const MAX_COLUMNS = 16_384;

const local = name => name.slice(name.indexOf(':') + 1);
const childrenOf = (node, name) => node.children.filter(child => child.name === name);
const unescaped = text =>
  text.replace(/_x([0-9A-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** The text of a string item, through its formatted runs and without phonetic hints. */
const textOf = node =>
  node.name === 't'
    ? unescaped(node.text)
    : node.children.map(child => (child.name === 'rPh' ? '' : textOf(child))).join('');

/** Streams the elements of a part that have one of `names`, each as a small tree. */
async function* elementsOf(zip, entry, ...names) {
  if (!entry) return;
  const parser = sax.parser(true);
  const open = [];
  const found = [];
  let quietSince = 0;
  parser.onopentag = ({ name, attributes }) => {
    if (!open.length && !names.includes(local(name))) return;
    const node = { name: local(name), attributes, children: [], text: '' };
    open.at(-1)?.children.push(node);
    open.push(node);
  };
  parser.ontext = parser.oncdata = text => open.length && (open.at(-1).text += text);
  parser.onclosetag = () => {
    const node = open.pop();
    if (open.length) return;
    quietSince = parser.position;
    if (node) found.push({ ...node, share: parser.position / entry.uncompressedSize });
  };
  parser.onerror = error => {
    throw error;
  };
  for await (const text of (await zip.openReadStreamPromise(entry)).setEncoding('utf8')) {
    parser.write(text);
    if (parser.position - quietSince > MAX_ELEMENT_LENGTH) throw new Problem('importWorkbook');
    yield* found.splice(0);
  }
  parser.close();
}

async function listOf(elements) {
  const list = [];
  for await (const element of elements) {
    if (list.push(element) > MAX_PARTS) throw new Problem('importWorkbook');
  }
  return list;
}

/** A workbook keeps every distinct text in one list. It goes to disk; memory holds only offsets. */
async function spillStrings(items, file) {
  const offsets = [0];
  const unwritten = [];
  const flush = () => file.appendFile(unwritten.splice(0).join(''));
  for await (const item of items) {
    const text = textOf(item).toWellFormed();
    offsets.push(offsets.at(-1) + Buffer.byteLength(text));
    if (offsets.length > MAX_SHARED_STRINGS || text.length > MAX_CELL_LENGTH) {
      throw new Problem('importWorkbook');
    }
    if (unwritten.push(text) === STRINGS_AT_ONCE) await flush();
  }
  await flush();
  const recent = new Map();
  return index => {
    if (!recent.has(index)) {
      const bytes = Buffer.allocUnsafe(offsets[index + 1] - offsets[index]);
      readSync(file.fd, bytes, 0, bytes.length, offsets[index]);
      if (recent.size === STRINGS_AT_ONCE) recent.clear();
      recent.set(index, bytes.toString());
    }
    return recent.get(index);
  };
}

/** For each cell style, what a stored number means: a date, a percentage, a padded code or itself. */
async function numberReaders(elements, epoch) {
  const styles = await listOf(elements);
  const patterns = new Map(
    styles
      .filter(({ name }) => name === 'numFmts')
      .flatMap(({ children }) => children)
      .map(({ attributes }) => [Number(attributes.numFmtId), attributes.formatCode]),
  );
  const isBuiltInDate = id => (id >= 14 && id <= 17) || id === 22;
  return styles
    .find(({ name }) => name === 'cellXfs')
    ?.children.map(({ attributes }) => {
      const id = Number(attributes.numFmtId);
      const pattern = patterns.get(id) ?? 'General';
      const { isDate, isPercent } = getFormatInfo(pattern);
      if (isDate || isBuiltInDate(id)) {
        return serial =>
          dateFromSerial(serial + epoch)
            .slice(0, 3)
            .join('-');
      }
      if (isPercent || id === 9 || id === 10) return share => `${shown(share * 100)}%`;
      if (/^0{2,}$/.test(pattern)) return code => (code < 1e15 ? format(pattern, code) : code);
      return shown;
    });
}

/** Excel shows 15 digits, which hides the binary noise that its sums leave. */
const shown = number => Number(number.toPrecision(15));

function valueOf(cell, { stringAt, readers }) {
  const { t: type, s: style = 0 } = cell.attributes;
  if (type === 'inlineStr') return textOf(cell);
  const stored = childrenOf(cell, 'v')[0]?.text;
  if (!stored) return childrenOf(cell, 'f').length && type !== 'str' ? '#VALUE!' : '';
  if (type === 's') return stringAt(Number(stored));
  if (type === 'b') return stored === '1' ? 'true' : 'false';
  if (type && type !== 'n') return unescaped(stored);
  return (readers?.[style] ?? shown)(Number(stored));
}

const columnOf = reference =>
  [...reference.replace(/\d/g, '')].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);

/** Whatever goes wrong inside a workbook, other than the disk, is the file's fault. */
const asProblem = error =>
  error instanceof Problem || error.syscall ? error : new Problem('importWorkbook');

async function* rowsOf(elements, book) {
  let number = 0;
  try {
    for await (const row of elements) {
      number = Number(row.attributes.r) || number + 1;
      const cells = [];
      let column = 0;
      for (const cell of childrenOf(row, 'c')) {
        column = cell.attributes.r ? columnOf(cell.attributes.r) : column + 1;
        if (column > MAX_COLUMNS) throw new Problem('importWorkbook');
        const value = valueOf(cell, book);
        if (value !== '') cells[column - 1] = value;
      }
      yield { number, cells: Array.from(cells, cell => cell ?? ''), share: row.share };
    }
  } catch (error) {
    throw asProblem(error);
  }
}

async function sheetsOf(file, spill) {
  const zip = await yauzl.fromFdPromise(file.fd, { autoClose: false });
  const parts = new Map((await listOf(zip.eachEntry())).map(entry => [entry.fileName, entry]));
  const unpacked = [...parts.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw new Problem('importUnpacked', { megabytes: MAX_UNPACKED_MEGABYTES });
  }
  const read = (path, ...names) => elementsOf(zip, parts.get(path), ...names);
  const links = (await listOf(read('xl/_rels/workbook.xml.rels', 'Relationship'))).map(
    ({ attributes }) => ({ ...attributes, path: posix.resolve('/xl', attributes.Target).slice(1) }),
  );
  const pathOf = type => links.find(link => link.Type.endsWith(type))?.path;
  const outline = await listOf(read('xl/workbook.xml', 'sheet', 'workbookPr'));
  const from1904 = outline.some(({ attributes }) => ['1', 'true'].includes(attributes.date1904));
  const book = {
    stringAt: await spillStrings(read(pathOf('/sharedStrings'), 'si'), spill),
    readers: await numberReaders(
      read(pathOf('/styles'), 'numFmts', 'cellXfs'),
      from1904 ? DAYS_FROM_1900_TO_1904 : 0,
    ),
  };
  const sheets = outline
    .filter(({ name, attributes }) => name === 'sheet' && !/hidden/i.test(attributes.state))
    .map(({ attributes }) => {
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id'));
      const { path } = links.find(link => link.Id === id);
      return { name: attributes.name, rows: () => rowsOf(read(path, 'row'), book) };
    });
  if (!sheets.length) throw new Problem('importWorkbook');
  return sheets;
}

/** The visible sheets of an xlsx file. `spill` is a scratch file that must outlive the reading. */
export const workbookSheets = (file, spill) =>
  sheetsOf(file, spill).catch(error => {
    throw asProblem(error);
  });
