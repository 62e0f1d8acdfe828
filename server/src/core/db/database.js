import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import { Connection } from './connection.js';
import { identifier } from './names.js';

/** Kysely's CamelCasePlugin would copy each query's tree and each row to do the same. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  visitIdentifier({ name }) {
    this.append(identifier(name));
  }
}

const compiler = new SnakeCaseCompiler();
const adapter = new PostgresAdapter();
const nothing = async () => {};

const configFor = driver => ({
  dialect: {
    createDriver: () => ({ init: nothing, destroy: nothing, ...driver }),
    createQueryCompiler: () => compiler,
    createAdapter: () => adapter,
    createIntrospector: db => new PostgresIntrospector(db),
  },
});

const borrow = async pool => new Connection(await pool.connect());

/** Kysely over a pg pool whose connections are in pipeline mode. */
export class Database extends Kysely {
  #pool;

  constructor(pool) {
    super(
      configFor({
        acquireConnection: () => borrow(pool),
        releaseConnection: connection => connection.release(),
        beginTransaction: (connection, { accessMode = '', isolationLevel }) =>
          connection.executeQuery({
            sql: `begin ${accessMode} ${isolationLevel ? `isolation level ${isolationLevel}` : ''}`,
          }),
        commitTransaction: connection => connection.commit(),
        rollbackTransaction: connection => connection.rollback(),
      }),
    );
    this.#pool = pool;
  }

  /**
   * Runs `work(db, send)` in a transaction with fewer round trips than Kysely's own. `begin` travels
   * with the first statement, and statements that are awaited together travel together. `send` takes
   * a query, or `{ sql, parameters }`, whose answer is not needed. It travels with whatever comes
   * next, and if it fails so does the transaction.
   */
  async pipelined(work) {
    const connection = await borrow(this.#pool);
    const db = new Kysely(
      configFor({ acquireConnection: () => connection, releaseConnection: nothing }),
    );
    const send = query => void connection.executeQuery(query.compile?.(db) ?? query).catch(nothing);
    try {
      send({ sql: 'begin' });
      const result = await work(db, send);
      await connection.commit();
      return result;
    } catch (error) {
      await connection.rollback();
      throw error;
    } finally {
      connection.release();
    }
  }
}
