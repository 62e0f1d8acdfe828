import { pipeline } from 'node:stream';
import { Problem } from '@rafiq/rules/common/problem';
import { CsvError, parse } from 'csv-parse';
import { chunksOf } from './scratch.js';

const DELIMITERS = [',', ';', '\t', '|'];

async function* rowsOf(file, size, delimiter) {
  const parser = parse({
    delimiter,
    bom: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: 64 * 1024,
  });
  let number = 0;
  try {
    for await (const cells of pipeline(chunksOf(file), parser, () => {})) {
      yield { number: (number += 1), cells, share: parser.info.bytes / size };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Problem('importQuote', { row: error.records + 1 });
  }
}

/** The file as read with each usual delimiter. Only one of these readings will have the header. */
export const csvSheets = (file, size) =>
  DELIMITERS.map(delimiter => ({ rows: () => rowsOf(file, size, delimiter) }));
