import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

// As psql does. pg reads $USER, which services and containers often leave unset.
pg.defaults.user ??= userInfo().username;

// Our sums and counts stay far below 2^53, and a calendar day has no time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const POOL_SIZE = 10;

/** Keep-alive probes find a database that went away without closing its connections. */
const TIMING = {
  connectionTimeoutMillis: 20_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** A connection that breaks also fails its next query, which is where the failure is handled. */
function ignoreBrokenConnection(): void {}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    ...TIMING,
    // Compiling a plan takes longer than any of our queries runs.
    options: '-c jit=off',
  });
  pool.on('error', ignoreBrokenConnection);
  pool.on('connect', (client) => client.on('error', ignoreBrokenConnection));
  return pool;
}

/** A connection outside the pool. */
export async function connect(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    ...TIMING,
  });
  client.on('error', ignoreBrokenConnection);
  await client.connect();
  return client;
}

const pools = new WeakMap<Db, pg.Pool>();

/**
 * Names are snake_case in SQL and camelCase here. Keys inside JSON are left alone, since some are
 * users' words: nest rows with `jsonBuildObject`, which keeps the keys that it is given.
 */
export function createDb(pool: pg.Pool): Db {
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  pools.set(db, pool);
  return db;
}

/** For what Kysely cannot send itself. */
export function poolOf(db: Db): pg.Pool {
  const pool = pools.get(db);
  if (!pool) throw new Error('A transaction has no pool');
  return pool;
}
