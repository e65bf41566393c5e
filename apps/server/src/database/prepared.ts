import { CamelCasePlugin, type CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type pg from 'pg';
import { type Db, poolOf } from './database';

/** Stands in a query for one of the arguments that it is later run with. */
export type Slot<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });
let statementCount = 0;

/**
 * For the busiest reads, which take less time to run than to build and plan. Each shape of the
 * query is built once and planned once per connection, so there must be few shapes. Rows travel as
 * one JSON value, in which times are text. It cannot run inside a transaction.
 */
export function prepare<Shape, Args, Row>(
  build: (db: Db, shape: Shape, slot: Slot<Args>) => Expression<Row>,
): (db: Db, shape: Shape, args: Args) => Promise<Row[]> {
  const statements = new Map<string, CompiledQuery & { name: string }>();
  const slot: Slot<Args> = (name) => sql`${new Placeholder(name)}`;

  return async (db, shape, args) => {
    const key = JSON.stringify(shape);
    let statement = statements.get(key);
    if (!statement) {
      const query = sql`select json_agg(found) as found from ${build(db, shape, slot)} as found`;
      statement = { ...query.compile(db), name: `prepared_${++statementCount}` };
      statements.set(key, statement);
    }

    const { name, sql: text, parameters, queryId } = statement;
    const values = parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    const reply = await poolOf(db).query<{ found: pg.QueryResultRow[] | null }>({
      name,
      text,
      values,
    });
    const result = { rows: reply.rows[0]?.found ?? [] };
    return (await camelCase.transformResult({ result, queryId })).rows as Row[];
  };
}
