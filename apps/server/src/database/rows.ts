import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import { v7 } from 'uuid';
import type { Db } from './database';
import type { Tables } from './tables';

/** Ids ascend with time, so "newest first" is an order by id and inserts append to the index. */
export function newId(): string {
  return v7();
}

/** For `where(column, '=', anyOf(values))`: one parameter, and valid for an empty list too. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** Rows as one JSON parameter, so that the statement stays the same however many there are. */
function asRecords(table: keyof Tables, fields: string[], rows: object[]): RawBuilder<unknown> {
  const columns = fields.map((field) => [field, snakeCase(field)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(([field, column]) => [column, Reflect.get(row, field)])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

/** Inserts any number of rows in one statement. All have the fields of the first. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from ${asRecords(table, fields, rows)}
  `.execute(db);
}

/** Gives each row, found by id, its own new values in one statement. Lock the rows first. */
export async function updateRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const assignments = fields
    .filter((field) => field !== 'id')
    .map((field) => sql`${sql.ref(field)} = ${sql.ref(`changed.${field}`)}`);
  await sql`
    update ${sql.table(table)} as stored set ${sql.join(assignments)}
    from ${asRecords(table, fields, rows)} as changed
    where stored.id = changed.id and stored.id = ${anyOf(rows.map((row) => row.id))}
  `.execute(db);
}
