import { createDb, createPool } from '@huoyuan/server/database/database';
import { migrate } from '@huoyuan/server/database/migrate';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../dev/server/databases';

/** Migrates one database for a run's worlds to copy, and gives the function that drops it again. */
export default async function makeTemplateDatabase() {
  const databaseUrl = scratchDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const db = createDb(createPool(databaseUrl));
  await migrate(db).finally(() => db.destroy());
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
