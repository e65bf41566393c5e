import { EXPORT_ROWS_PER_FILE, type ExportPlace } from '@huoyuan/contract/endpoints/privacy';
import { beijingDay } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Handler } from '../kernel/handler';
import { type Section, sectionsOf } from './export-sections';

type Row = Record<string, unknown>;

/** A large account comes as several files, so that each stays small for the server and the phone. */
export const exportAccount: Handler<'exportAccount'> = async ({ db, now, caller }, { from }) => {
  const start = from ?? { part: 1, section: 0, cursor: null };
  const lists: Record<string, Row[]> = {};
  let room = EXPORT_ROWS_PER_FILE;
  let next: ExportPlace | null = null;

  for (const [index, section] of sectionsOf(caller).entries()) {
    if (index < start.section) continue;
    const cursor = index === start.section ? start.cursor : null;
    const found = await readRows(db, section, cursor, room + 1);
    const rows = found.slice(0, room);
    lists[section.table] = rows;
    if (found.length > room) {
      const lastKey = rows.at(-1)?.[section.key] as string | undefined;
      next = { part: start.part + 1, section: index, cursor: lastKey ?? null };
      break;
    }
    room -= rows.length;
  }

  const json = JSON.stringify({ exportedAt: now, amountsIn: 'CNY cents', ...lists }, null, 1);
  const name = `huoyuan-${beijingDay(now)}-${start.part}.json`;
  const base64 = Buffer.from(json).toString('base64');
  return { file: { name, mediaType: 'application/json', base64 }, next };
};

async function readRows(
  db: Db,
  { table, isHers, fields, key }: Section,
  cursor: string | null,
  limit: number,
): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select ${fields} from ${sql.table(table)} as owned
    where ${isHers} and ${cursor ? sql`${sql.ref(key)} > ${cursor}` : sql`true`}
    order by ${sql.ref(key)} limit ${limit}
  `.execute(db);
  return rows;
}
