import type { DatabaseConnection, Driver } from 'kysely';
import type pg from 'pg';
import { Connection } from './connection';

const nothingToDo = (): Promise<void> => Promise.resolve();

/** Kysely's link to a pool. */
export function poolDriver(pool: pg.Pool): Driver {
  return {
    init: nothingToDo,
    acquireConnection: async () => new Connection(await pool.connect()),
    beginTransaction: (connection: Connection, settings) =>
      Promise.resolve(connection.begin(settings)),
    commitTransaction: (connection: Connection) => connection.commit(),
    rollbackTransaction: (connection: Connection) => connection.rollBack(),
    releaseConnection: (connection: Connection) => Promise.resolve(connection.release()),
    destroy: () => pool.end(),
  };
}

/**
 * Kysely's link to a transaction that somebody else begins and ends. A statement that comes too
 * late fails, as the connection may by then serve another.
 */
export function transactionDriver(connection: Connection, isOpen: () => boolean): Driver {
  const refuseToNest = (): Promise<never> => Promise.reject(new Error('Transactions do not nest'));
  const guarded: DatabaseConnection = {
    executeQuery: (statement) =>
      isOpen()
        ? connection.executeQuery(statement)
        : Promise.reject(new Error('The transaction has ended')),
    streamQuery: () => connection.streamQuery(),
  };
  return {
    init: nothingToDo,
    acquireConnection: () => Promise.resolve(guarded),
    beginTransaction: refuseToNest,
    commitTransaction: refuseToNest,
    rollbackTransaction: refuseToNest,
    releaseConnection: nothingToDo,
    destroy: nothingToDo,
  };
}
