import { writeFile } from 'node:fs/promises';
import Table from 'cli-table3';

const PLAIN = { style: { head: [], border: [], compact: true } };
const isRecord = value => value?.constructor === Object;
const isTable = value => Array.isArray(value) && isRecord(value[0]);

/** Members write some of this text, so control characters never reach the terminal. */
function cell(value) {
  if (Array.isArray(value)) return value.map(cell).join(', ');
  if (isRecord(value))
    return Object.entries(value)
      .map(([name, part]) => `${name}: ${cell(part)}`)
      .join('\n');
  return String(value ?? '').replace(/\p{Cc}/gu, ' ');
}

function rowsTable(items, columns = [...new Set(items.flatMap(Object.keys))]) {
  const table = new Table({ ...PLAIN, head: columns });
  table.push(...items.map(item => columns.map(column => cell(item[column]))));
  return table.toString();
}

function recordTables(record) {
  const entries = Object.entries(record).filter(([, value]) => cell(value) !== '');
  const table = new Table(PLAIN);
  table.push(
    ...entries.filter(([, value]) => !isTable(value)).map(([name, value]) => [name, cell(value)]),
  );
  const lists = entries
    .filter(([, value]) => isTable(value))
    .map(([name, value]) => `${name}\n${rowsTable(value)}`);
  return [table.length ? table.toString() : 'Done.', ...lists].join('\n\n');
}

export async function print(answer, { columns, json, out }) {
  if (answer.errors?.length) process.exitCode = 1;
  if (answer instanceof Blob) {
    if (out) await writeFile(out, answer.stream());
    else if (process.stdout.isTTY && !answer.type.startsWith('text/'))
      throw new Error('The answer is a file. Name a place for it with --out.');
    else process.stdout.write(Buffer.from(await answer.arrayBuffer()));
  } else if (out) {
    await writeFile(out, JSON.stringify(answer, null, 2));
  } else if (json) {
    console.log(JSON.stringify(answer));
  } else if (answer.items) {
    console.log(answer.items.length ? rowsTable(answer.items, columns) : 'Nothing found.');
    if (answer.nextCursor) console.log(`More: --cursor ${answer.nextCursor}`);
  } else {
    console.log(recordTables(answer));
  }
}
