import { userInfo } from 'node:os';
import { MINUTE } from '@huoyuan/domain/time';
import {
  CamelCasePlugin,
  type ConnectionProvider,
  DefaultQueryExecutor,
  Kysely,
  type KyselyConfig,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  Transaction,
} from 'kysely';
import pg from 'pg';
import { Connection } from './connection';
import { poolDriver } from './driver';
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
    pipeline: true,
    // A connection takes its prepared statements with it.
    idleTimeoutMillis: 10 * MINUTE,
    // Compiling a plan takes longer than any of our queries runs, and the disks do not spin.
    options: '-c jit=off -c random_page_cost=1.1',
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

/**
 * Names are snake_case in SQL and camelCase here. Keys inside JSON are left alone, since some are
 * users' words: nest rows with `jsonBuildObject`, which keeps the keys that it is given.
 */
export const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });

function configFor(pool: pg.Pool): KyselyConfig {
  return {
    dialect: {
      createDriver: () => poolDriver(pool),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    plugins: [camelCase],
  };
}

export function createDb(pool: pg.Pool): Db {
  return new Kysely<Tables>(configFor(pool));
}

function transactionOn(pool: pg.Pool, connections: ConnectionProvider): Tx {
  const config = configFor(pool);
  const { dialect, plugins } = config;
  const executor = new DefaultQueryExecutor(
    dialect.createQueryCompiler(),
    dialect.createAdapter(),
    connections,
    plugins,
  );
  return new Transaction({ config, dialect, driver: dialect.createDriver(), executor });
}

/**
 * `db.transaction()` awaits each answer before it sends the next statement. In this transaction,
 * statements begun together travel together, and each still sees what those before it did or locked.
 */
export async function inTransaction<Result>(
  pool: pg.Pool,
  perform: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const connection = new Connection(await pool.connect());
  let isOpen = true;
  const tx = transactionOn(pool, {
    // A statement that comes too late fails, as the connection may by then serve another.
    provideConnection: (use) =>
      isOpen ? use(connection) : Promise.reject(new Error('The transaction has ended')),
  });
  try {
    connection.begin();
    const result = await perform(tx).finally(() => (isOpen = false));
    await connection.commit();
    return result;
  } catch (error) {
    await connection.rollBack();
    throw error;
  } finally {
    connection.release();
  }
}
