import type pg from 'pg';
import { createDb, createPool, type Db } from '../database/database';
import { migrate } from '../database/migrate';
import type { Ports } from '../ports/ports';
import type { Settings } from '../settings';
import { type Events, openEvents } from './events';
import { createReport, type Report } from './report';
import { createTokens, type Tokens } from './tokens';

/** What one process works with: the server, or a command of the operator's. */
export interface Services extends Ports {
  settings: Settings;
  pool: pg.Pool;
  db: Db;
  events: Events;
  tokens: Tokens;
  report: Report;
}

/** Connects to the database and, unless told otherwise, brings it up to date. */
export async function openServices(
  settings: Settings,
  ports: Ports,
  prepareSchema = migrate,
): Promise<Services> {
  const pool = createPool(settings.databaseUrl);
  const db = createDb(pool);
  const report = createReport(ports);
  const tokens = createTokens(settings.secret, ports.clock);
  await prepareSchema(db);
  const events = await openEvents(settings.databaseUrl, pool, report);
  return { ...ports, settings, pool, db, events, tokens, report };
}

export async function closeServices({ events, db }: Services): Promise<void> {
  await events.close();
  await db.destroy();
}
