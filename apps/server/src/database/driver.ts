import type { Driver } from 'kysely';
import type pg from 'pg';
import { Connection } from './connection';

/** Kysely's link to a pool. */
export function poolDriver(pool: pg.Pool): Driver {
  return {
    init: () => Promise.resolve(),
    acquireConnection: async () => new Connection(await pool.connect()),
    beginTransaction: (connection: Connection, settings) =>
      Promise.resolve(connection.begin(settings)),
    commitTransaction: (connection: Connection) => connection.commit(),
    rollbackTransaction: (connection: Connection) => connection.rollBack(),
    releaseConnection: (connection: Connection) => Promise.resolve(connection.release()),
    destroy: () => pool.end(),
  };
}
