import { tmpdir } from 'node:os';
import { audit } from '@huoyuan/server/audit/audit';
import { connect } from '@huoyuan/server/database/database';
import { runCommand } from '@huoyuan/server/production/run-command';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from '../../../dev/server/databases';
import { loopbackSettings } from '../../support/server-process';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const auditWith = (settings) => runCommand(settings, ({ db }) => audit(db));
const auditAt = (databaseUrl: string) => auditWith(loopbackSettings(databaseUrl, tmpdir()));

test("a command needs the server's settings", async () => {
  await expect(auditWith({})).rejects.toThrow('DATABASE_URL is not set\nSECRET is not set');
});

test('the empty database that a failed restore leaves is refused, and stays empty', async () => {
  const databaseUrl = scratchDatabaseUrl();
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(auditAt(databaseUrl)).rejects.toThrow('empty or older than this release');

  const database = await connect(databaseUrl);
  const tables = await database.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  await database.end();
  expect(tables.rows).toEqual([]);
});

test("a command runs on this release's database, and not on a later one's", async () => {
  const { pool, settings } = world.services;
  expect(await auditAt(settings.databaseUrl)).not.toEqual([]);

  await pool.query(`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00Z')`);
  await expect(auditAt(settings.databaseUrl)).rejects.toThrow('9999-later');
});
