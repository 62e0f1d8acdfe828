import pg from 'pg';
import utils from 'pg/lib/utils.js';
import { camelCase } from './names.js';

const MAX_PREPARED = 1000;
const MAX_PREPARED_LENGTH = 4000;
const CHANGES_ROWS = new Set(['INSERT', 'UPDATE', 'DELETE', 'MERGE']);

const names = new Map();

function nameOf(text) {
  if (!names.has(text) && names.size < MAX_PREPARED && text.length < MAX_PREPARED_LENGTH) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}

function shapeOf(fields) {
  const keys = fields.map(({ name }) => camelCase(name));
  return {
    keys,
    parsers: fields.map(({ dataTypeID }) => pg.types.getTypeParser(dataTypeID)),
    blank: Object.fromEntries(keys.map(key => [key, null])),
  };
}

const NO_ROWS = shapeOf([]);

/**
 * A pg query that is parsed and described only once on each connection, and that makes its rows in
 * camelCase. `shapes` is that connection's record of the statements that it has run.
 */
export class Statement extends pg.Query {
  #shapes;
  #shape = NO_ROWS;
  #rows = [];

  constructor(text, values, shapes) {
    super(
      text,
      values.map(value => utils.prepareValue(value)),
    );
    this.#shapes = shapes;
    if (values.length) this.name = nameOf(text);
  }

  /** Gives the result as Kysely takes it. */
  runOn(client) {
    return new Promise((resolve, reject) => {
      client.query(this, (error, { command, rowCount } = {}) => {
        if (error) return reject(error);
        if (this.name) this.#shapes.set(this.name, this.#shape);
        const numAffectedRows = CHANGES_ROWS.has(command) ? BigInt(rowCount) : undefined;
        return resolve({ command, numAffectedRows, rows: this.#rows });
      });
    });
  }

  prepare(connection) {
    if (!this.#shapes.has(this.name)) return super.prepare(connection);
    this.#shape = this.#shapes.get(this.name);
    connection.bind({ statement: this.name, values: this.values });
    connection.execute();
    return connection.sync();
  }

  handleRowDescription({ fields }) {
    this.#shape = shapeOf(fields);
  }

  handleDataRow({ fields }) {
    const { keys, parsers, blank } = this.#shape;
    const row = { ...blank };
    for (let column = 0; column < keys.length; column += 1) {
      const text = fields[column];
      row[keys[column]] = text === null ? null : parsers[column](text);
    }
    this.#rows.push(row);
  }
}
