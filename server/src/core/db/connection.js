import { Statement } from './statement.js';

/** What a prepared statement answers once a newer release has added a column to its table. */
const STALE_STATEMENT = '0A000';
const AFTER_A_FAILURE = '25P02';

const shapesByClient = new WeakMap();

/**
 * A connection that is on loan from the pool, as Kysely takes it. Statements do not wait for one
 * another's answers, and those sent together leave in one packet. They still run in order.
 */
export class Connection {
  #client;
  #failure;
  #spoiled = false;

  constructor(client) {
    this.#client = client;
    if (!shapesByClient.has(client)) shapesByClient.set(client, new Map());
  }

  /** Throws at once if the statement cannot be sent, so that no `commit` can follow without it. */
  executeQuery({ sql, parameters = [] }) {
    const client = this.#client;
    if (!client) throw new Error('A statement came after its transaction had ended');
    const statement = new Statement(sql, parameters, shapesByClient.get(client));
    const { stream } = client.connection;
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    return statement.runOn(client).catch(error => {
      if (error.code === AFTER_A_FAILURE) throw this.#failure;
      if (error.code === STALE_STATEMENT) this.#spoiled = true;
      // Its own stack leads only to the socket. This one leads to the caller.
      Error.captureStackTrace(error);
      throw (this.#failure = error);
    });
  }

  async commit() {
    const { command } = await this.executeQuery({ sql: 'commit' });
    // PostgreSQL answers the commit of a failed transaction with a quiet rollback.
    if (command !== 'COMMIT') throw this.#failure;
  }

  /** If this fails, so has the connection, and the transaction has ended with it. */
  rollback() {
    return this.executeQuery({ sql: 'rollback' }).catch(() => (this.#spoiled = true));
  }

  release() {
    this.#client.release(this.#spoiled);
    this.#client = undefined;
  }
}
