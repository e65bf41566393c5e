import { randomBytes } from 'node:crypto';
import { connect } from '@huoyuan/server/database/database';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';
const UNKNOWN_DATABASE = '3D000';

/** The development database. Tests and benchmarks make their own on the same server. */
export const devDatabaseUrl = process.env.DATABASE_URL ?? 'postgres://localhost/huoyuan_dev';

/** The address of another database on the same server. */
function siblingDatabaseUrl(name: string, databaseUrl = devDatabaseUrl): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** An address at which there is no database yet. */
export function scratchDatabaseUrl(): string {
  return siblingDatabaseUrl(`huoyuan_scratch_${randomBytes(6).toString('hex')}`);
}

/** Creates the database unless it is there. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await (await connect(databaseUrl)).end();
  } catch (error) {
    if (!hasCode(error, UNKNOWN_DATABASE)) throw error;
    await administer(databaseUrl, (name) => `create database ${name}`).catch((raced: unknown) => {
      if (!hasCode(raced, DUPLICATE_DATABASE)) throw raced;
    });
  }
}

/** Nobody may be connected to the original. */
export function copyDatabase(originalUrl: string, copyUrl: string): Promise<void> {
  return administer(copyUrl, (name) => `create database ${name} template ${nameOf(originalUrl)}`);
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}

function hasCode(error: unknown, code: string): boolean {
  return error instanceof pg.DatabaseError && error.code === code;
}

function nameOf(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function administer(databaseUrl: string, statement: (name: string) => string): Promise<void> {
  const client = await connect(siblingDatabaseUrl('postgres', databaseUrl));
  try {
    await client.query(statement(nameOf(databaseUrl)));
  } finally {
    await client.end();
  }
}
