import {
  CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import pg from 'pg';
import { joinWrites } from './join-writes';

/** A statement that may wait, inside a transaction, to travel with the next one. */
export interface Statement extends CompiledQuery {
  needsNoAnswer?: boolean;
  /** The only table that such a write names, where it may be joined with writes to others. */
  table?: string;
}

/** The server has some 300 statements. Any beyond this limit are planned each time. */
const MAX_NAMED_STATEMENTS = 1000;

/** PostgreSQL's code for a prepared statement whose table a migration has since changed. */
const STALE_STATEMENT = '0A000';

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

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

/**
 * One loan of a client in pg's pipeline mode. Planning and round trips cost a short statement more
 * than running it does, so statements are prepared, and share a packet where they can. They still
 * run in the order in which they were begun, and a failure still aborts the transaction.
 */
export class Connection implements DatabaseConnection {
  private waiting: Statement[] = [];
  /** The latest writes, each to another table. They wait behind the other statements. */
  private joinable: Statement[] = [];
  /** The answers to the waiting statements, once one of them has been asked for. */
  private answers: Promise<pg.QueryResult[]> | null = null;
  private isSpoiled = false;

  constructor(private readonly client: pg.PoolClient) {}

  async executeQuery<Row>(statement: Statement): Promise<QueryResult<Row>> {
    if (statement.needsNoAnswer) {
      this.queue(statement);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.send(statement);
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection has no cursors');
  }

  begin({ isolationLevel, accessMode }: TransactionSettings = {}): void {
    const words = ['begin', isolationLevel && `isolation level ${isolationLevel}`, accessMode];
    this.waiting.push(CompiledQuery.raw(words.filter(Boolean).join(' ')));
  }

  async commit(): Promise<void> {
    const { command } = await this.send(COMMIT);
    if (command !== 'COMMIT') throw new Error('An earlier failure had aborted the transaction');
  }

  async rollBack(): Promise<void> {
    this.joinable = [];
    if (!this.answers) this.waiting = [];
    // Closing the connection rolls back too, and leaves the first failure to be reported.
    await this.send(ROLLBACK).catch(() => {
      this.isSpoiled = true;
    });
  }

  release(): void {
    this.client.release(this.isSpoiled);
  }

  private queue(statement: Statement): void {
    const { table } = statement;
    if (!table || this.joinable.some((write) => write.table === table)) {
      const writes = this.joinable.splice(0);
      this.waiting.push(...(writes.length > 1 ? [joinWrites(writes)] : writes));
    }
    (table ? this.joinable : this.waiting).push(statement);
  }

  /** Throws the first failure in the statement's packet, since that causes all later ones. */
  private async send(statement: Statement): Promise<pg.QueryResult> {
    this.queue(statement);
    const place = this.waiting.length - 1;
    this.answers ??= this.sendWaiting();
    try {
      return (await this.answers)[place] as pg.QueryResult;
    } catch (error) {
      if (error instanceof pg.DatabaseError) {
        this.isSpoiled ||= error.code === STALE_STATEMENT;
        // pg's own trace ends in its socket, and does not say who asked.
        Error.captureStackTrace(error);
      }
      throw error;
    }
  }

  private async sendWaiting(): Promise<pg.QueryResult[]> {
    // By the next tick, the other statements of a `Promise.all` have joined this one.
    await new Promise((resolve) => process.nextTick(resolve));
    this.answers = null;

    const { stream } = this.client.connection;
    stream.cork();
    const answers = this.waiting.splice(0).map((statement) => this.submit(statement));
    stream.uncork();
    return Promise.all(answers);
  }

  /**
   * pg's own promise hangs on a function that V8 makes in its old generation. Through it, every row
   * ever read would stay in memory until the next full collection.
   */
  private submit(statement: Statement): Promise<pg.QueryResult> {
    const { sql: text, parameters } = statement;
    return new Promise((resolve, reject) => {
      const query = new pg.Query(text, [...parameters], (error, result) =>
        error ? reject(error) : resolve(result),
      );
      // Given a config object instead, pg copies it by descriptors, which is slower than sending it.
      this.client.query(Object.assign(query, { name: nameOf(statement) }));
    });
  }
}
