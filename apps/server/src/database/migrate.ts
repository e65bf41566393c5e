import { type Migration, type MigrationProvider, Migrator, sql } from 'kysely';
import type { Db } from './database';
import { kernel } from './migrations/0001-kernel';
import { accounts } from './migrations/0002-accounts';
import { media } from './migrations/0003-media';
import { listing } from './migrations/0004-listing';
import { catalogue } from './migrations/0005-catalogue';
import { addresses } from './migrations/0006-addresses';
import { selection } from './migrations/0007-selection';
import { checkout } from './migrations/0008-checkout';
import { orders } from './migrations/0009-orders';
import { payments } from './migrations/0010-payments';
import { inbox } from './migrations/0011-inbox';
import { shipping } from './migrations/0012-shipping';
import { live } from './migrations/0013-live';
import { forwarding } from './migrations/0014-forwarding';
import { returns } from './migrations/0015-returns';
import { groups } from './migrations/0016-groups';
import { dealIndex } from './migrations/0017-deal-index';
import { ownOrders } from './migrations/0018-own-orders';

/** Run in the order of their names. A released script never changes: add another. */
const scripts: Record<string, string> = {
  '0001-kernel': kernel,
  '0002-accounts': accounts,
  '0003-media': media,
  '0004-listing': listing,
  '0005-catalogue': catalogue,
  '0006-addresses': addresses,
  '0007-selection': selection,
  '0008-checkout': checkout,
  '0009-orders': orders,
  '0010-payments': payments,
  '0011-inbox': inbox,
  '0012-shipping': shipping,
  '0013-live': live,
  '0014-forwarding': forwarding,
  '0015-returns': returns,
  '0016-groups': groups,
  '0017-deal-index': dealIndex,
  '0018-own-orders': ownOrders,
};

function toMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}

/**
 * Makes processes take turns at changing the schema. The migrators' own locks begin only once they
 * have inspected it and made their bookkeeping tables.
 */
export function withSchemaLock<Result>(db: Db, change: () => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (holder) => {
    await sql`select pg_advisory_xact_lock(hashtext('huoyuan schema'))`.execute(holder);
    return change();
  });
}

export function migratorOf(db: Db): Migrator {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, toMigration(script)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) } satisfies MigrationProvider;
  return new Migrator({ db, provider });
}

/** Brings the database up to date, in one transaction. */
export async function migrate(db: Db): Promise<void> {
  const { error } = await withSchemaLock(db, () => migratorOf(db).migrateToLatest());
  if (error) throw new Error('The database could not be migrated', { cause: error });
}

/** Refuses a database that is not exactly this release's, and changes nothing in it. */
export async function requireMigrated(db: Db): Promise<void> {
  const migrations = await migratorOf(db).getMigrations();
  if (migrations.some(({ executedAt }) => !executedAt)) {
    throw new Error(
      "It is empty or older than this release, and only the server's start migrates it",
    );
  }
  // With nothing to run, this only refuses a database that a later release has migrated.
  await migrate(db);
}
