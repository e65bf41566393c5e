import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';

/** A statement that may wait, inside a transaction, to travel with the next one. */
export interface Statement extends CompiledQuery {
  needsNoAnswer?: boolean;
}

/** The server has some 300 statements. Any beyond this limit are planned each time. */
const MAX_NAMED_STATEMENTS = 1000;

/** PostgreSQL's code for a prepared statement whose table a migration has since changed. */
const STALE_STATEMENT = '0A000';

const statementNames = new Map<string, string>();

/** PostgreSQL parses a named statement once per connection, and keeps its plan when it is good. */
function nameOf({ sql, parameters }: Statement): string | undefined {
  // Without parameters it may be a script, which cannot be prepared.
  if (parameters.length === 0) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_NAMED_STATEMENTS) {
    statementNames.set(sql, `huoyuan_${statementNames.size}`);
  }
  return statementNames.get(sql);
}

class Connection implements DatabaseConnection {
  /** Null outside a transaction. */
  waiting: Statement[] | null = null;
  isSpoiled = false;

  constructor(readonly client: pg.PoolClient) {}

  async executeQuery<Row>(statement: Statement): Promise<QueryResult<Row>> {
    if (statement.needsNoAnswer && this.waiting) {
      this.waiting.push(statement);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.send(statement);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  /** Sends whatever is waiting and this statement in one packet. The first failure is thrown. */
  async send(statement: Statement): Promise<pg.QueryResult> {
    const { stream } = this.client.connection;
    stream.cork();
    const earlier = (this.waiting?.splice(0) ?? []).map((each) => this.submit(each));
    const last = this.submit(statement);
    stream.uncork();

    try {
      await Promise.all([...earlier, last]);
      return await last;
    } catch (error) {
      if (error instanceof pg.DatabaseError) {
        this.isSpoiled ||= error.code === STALE_STATEMENT;
        // pg's own trace ends in its socket, and does not say who asked.
        Error.captureStackTrace(error);
      }
      throw error;
    }
  }

  streamQuery(): never {
    throw new Error('A pipelined connection has no cursors');
  }

  private submit(statement: Statement): Promise<pg.QueryResult> {
    const { sql: text, parameters } = statement;
    return this.client.query({ name: nameOf(statement), text, values: [...parameters] });
  }
}

/**
 * Kysely's link to a pool in pg's pipeline mode. Planning and round trips cost a short statement
 * more than running it does, so statements are prepared, and those that need no answer share a
 * packet with the next. They still run in order, and a failure still aborts the transaction.
 */
export function createDriver(pool: pg.Pool): Driver {
  return {
    init: () => Promise.resolve(),
    acquireConnection: async () => new Connection(await pool.connect()),

    beginTransaction(connection: Connection, { isolationLevel, accessMode }: TransactionSettings) {
      const words = ['begin', isolationLevel && `isolation level ${isolationLevel}`, accessMode];
      connection.waiting = [CompiledQuery.raw(words.filter(Boolean).join(' '))];
      return Promise.resolve();
    },

    async commitTransaction(connection: Connection) {
      const { command } = await connection.send(CompiledQuery.raw('commit'));
      if (command !== 'COMMIT') throw new Error('An earlier failure had aborted the transaction');
      connection.waiting = null;
    },

    async rollbackTransaction(connection: Connection) {
      connection.waiting = null;
      // Closing the connection rolls back too, and leaves the first failure to be reported.
      await connection.send(CompiledQuery.raw('rollback')).catch(() => {
        connection.isSpoiled = true;
      });
    },

    releaseConnection: ({ client, isSpoiled }: Connection) =>
      Promise.resolve(client.release(isSpoiled)),
    destroy: () => pool.end(),
  };
}
