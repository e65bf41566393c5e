import { Readable } from 'node:stream';
import { EXPORT_ROWS_PER_FILE, type ExportPlace } from '@huoyuan/contract/endpoints/privacy';
import { beijingDay } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { spoolFile } from '../files/spool-file';
import type { Handler } from '../kernel/handler';
import { type Section, sectionsOf } from './export-sections';

type Row = Record<string, unknown>;

const ROWS_PER_READ = 250;

/** A large account comes as several files, so that each stays small for the server and the phone. */
export const exportAccount: Handler<'exportAccount'> = async ({ db, now, caller }, { from }) => {
  const start = from ?? { part: 1, section: 0, cursor: null };
  let next: ExportPlace | null = null;

  /** JSON with a line for each row. Once the file is full, it sets `next` and ends. */
  async function* writeJson(): AsyncGenerator<string> {
    let room = EXPORT_ROWS_PER_FILE;
    yield `{\n"exportedAt": "${now.toISOString()}",\n"amountsIn": "CNY cents"`;
    for (const [index, section] of sectionsOf(caller).entries()) {
      if (index < start.section || next) continue;
      let cursor = index === start.section ? start.cursor : null;
      let comma = '';
      yield `,\n"${section.table}": [`;
      for await (const row of rowsAfter(db, section, cursor)) {
        if (room-- === 0) {
          next = { part: start.part + 1, section: index, cursor };
          break;
        }
        yield `${comma}\n  ${JSON.stringify(row)}`;
        comma = ',';
        cursor = row[section.key] as string;
      }
      yield '\n]';
    }
    yield '\n}\n';
  }

  const name = `huoyuan-${beijingDay(now)}-${start.part}.json`;
  // A stream of bytes joins the lines into fewer writes.
  const json = Readable.from(writeJson(), { objectMode: false });
  const file = await spoolFile(name, 'application/json', json);
  return { file, next };
};

async function* rowsAfter(
  db: Db,
  { table, isHers, fields, key }: Section,
  cursor: unknown,
): AsyncGenerator<Row> {
  let rows: Row[];
  do {
    ({ rows } = await sql<Row>`
      select ${fields} from ${sql.table(table)} as owned
      where ${isHers} and ${cursor ? sql`${sql.ref(key)} > ${cursor}` : sql`true`}
      order by ${sql.ref(key)} limit ${sql.lit(ROWS_PER_READ)}
    `.execute(db));
    yield* rows;
    cursor = rows.at(-1)?.[key];
  } while (rows.length === ROWS_PER_READ);
}
