import { idsOf } from '@huoyuan/domain/collections';
import { type CompiledQuery, type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import type { Statement } from './connection';
import type { Db } from './database';
import { type Slot, template } from './prepared';
import type { Tables } from './tables';

/** For `where(column, '=', anyOf(values))`: one parameter, and valid for an empty list too. */
export function anyOf<Value>(
  values: readonly Value[] | RawBuilder<readonly Value[]>,
): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}

/**
 * As `anyOf`, for the busiest statements. The subquery hides how few the ids are, for which
 * PostgreSQL would plan afresh at every run.
 */
export function anyIdOf(ids: RawBuilder<string[]>): RawBuilder<string> {
  return anyOf(sql<string[]>`(select ${ids}::uuid[])::uuid[]`);
}

/** For `where('state', 'in', literals(states))`. A parameter hides its value from a partial index. */
export function literals<const Value extends string>(
  values: readonly Value[],
): RawBuilder<Value>[] {
  return values.map((value) => sql.lit(value));
}

/**
 * Runs a write whose result nobody reads. In a transaction it travels with the next statement, or
 * with the commit, and that is where a failure of it is thrown. Name its `table` if it comes from a
 * template, names no other table and waits for no lock: it then shares a statement with its neighbours.
 */
export async function write(db: Db, query: CompiledQuery, table?: keyof Tables): Promise<void> {
  const statement: Statement = db.isTransaction ? { needsNoAnswer: true, table, ...query } : query;
  await db.executeQuery(statement);
}

interface Shape {
  table: keyof Tables;
  fields: string[];
}

const columnNames = new Map<string, string>();

function columnOf(field: string): string {
  const column = columnNames.get(field) ?? field.replace(/[A-Z]/g, '_$&').toLowerCase();
  columnNames.set(field, column);
  return column;
}

/** Rows go as one JSON parameter, so that the statement stays the same however many there are. */
function asRecords(fields: string[], rows: object[]): string {
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const field of fields) record[columnOf(field)] = Reflect.get(row, field);
    return record;
  });
  return JSON.stringify(records);
}

const insertion = template((_db, { table, fields }: Shape, slot: Slot<{ records: string }>) => {
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  return sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${slot('records')})
  `;
});

/** Inserts any number of rows in one statement. All have the fields of the first. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  await write(db, insertion(db, { table, fields }, { records: asRecords(fields, rows) }), table);
}

const update = template(
  (_db, { table, fields }: Shape, slot: Slot<{ records: string; ids: string[] }>) => {
    const assignments = fields
      .filter((field) => field !== 'id')
      .map((field) => sql`${sql.ref(field)} = ${sql.ref(`changed.${field}`)}`);
    return sql`
      update ${sql.table(table)} as stored set ${sql.join(assignments)}
      from json_populate_recordset(null::${sql.table(table)}, ${slot('records')}) as changed
      where stored.id = changed.id and stored.id = ${anyOf(slot('ids'))}
    `;
  },
);

/**
 * Gives each row, found by id, its own new values in one statement. Lock the rows first. All have
 * the fields of the first, and unlike Kysely's `set`, this stores `undefined` as null.
 */
export async function updateRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]);
  const args = { records: asRecords(fields, rows), ids: idsOf(rows) };
  await write(db, update(db, { table, fields }, args), table);
}
