import { type CompiledQuery, type Expression, type RawBuilder, sql, type UnknownRow } from 'kysely';
import { camelCase, type Db } from './database';

// For the busiest statements, which take less time to run than Kysely takes to build them.

/** Stands in a statement for one of the arguments that it is later run with. */
export type Slot<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

type Build<Shape, Args, Built> = (db: Db, shape: Shape, slot: Slot<Args>) => Built;

interface Compilable<Row> {
  compile(db: Db): CompiledQuery<Row>;
}

/** Builds each shape of a statement once, so there must be few, and fills in its arguments. */
export function template<Shape, Args, Row>(
  build: Build<Shape, Args, Compilable<Row>>,
): (db: Db, shape: Shape, args: Args) => CompiledQuery<Row> {
  const statements = new Map<string, CompiledQuery<Row>>();
  const slot: Slot<Args> = (name) => sql`${new Placeholder(name)}`;

  return (db, shape, args) => {
    const key = JSON.stringify(shape);
    const statement = statements.get(key) ?? build(db, shape, slot).compile(db);
    statements.set(key, statement);
    const parameters = statement.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return { sql: statement.sql, query: statement.query, queryId: statement.queryId, parameters };
  };
}

/** A statement of a few shapes, as a function that gives its rows. */
export function prepareShapes<Shape, Args, Row>(
  build: Build<Shape, Args, Compilable<Row>>,
): (db: Db, shape: Shape, args: Args) => Promise<Row[]> {
  const fill = template(build);
  return async (db, shape, args) => (await db.executeQuery(fill(db, shape, args))).rows;
}

/** A statement of one shape, as a function that gives its rows. */
export function prepare<Args, Row>(
  build: (db: Db, slot: Slot<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const run = prepareShapes((db, _shape: null, slot: Slot<Args>) => build(db, slot));
  return (db, args) => run(db, null, args);
}

type Lists<Rows> = { [Name in keyof Rows]: Rows[Name][] };

/**
 * Several lists in one statement, and so from one moment. Each travels as one JSON value, which is
 * quicker to read than rows. Times in it are text. A list may read an earlier one by its name,
 * so none may be named like a table.
 */
export function prepareLists<Shape, Args, Rows extends object>(
  build: Build<Shape, Args, { [Name in keyof Rows]: Expression<Rows[Name]> }>,
): (db: Db, shape: Shape, args: Args) => Promise<Lists<Rows>> {
  const fill = template<Shape, Args, Record<string, UnknownRow[] | null>>((...parts) => {
    const lists = Object.entries(build(...parts));
    const definitions = lists.map(([name, list]) => sql`${sql.ref(name)} as ${list}`);
    const columns = lists.map(
      ([name]) => sql`(select json_agg(found) from ${sql.ref(name)} as found) as ${sql.ref(name)}`,
    );
    return sql`with ${sql.join(definitions)} select ${sql.join(columns)}`;
  });

  return async (db, shape, args) => {
    const statement = fill(db, shape, args);
    const { queryId } = statement;
    const [lists = {}] = (await db.executeQuery(statement)).rows;
    for (const [name, rows] of Object.entries(lists)) {
      const result = { rows: rows ?? [] };
      lists[name] = (await camelCase.transformResult({ result, queryId })).rows;
    }
    return lists as Lists<Rows>;
  };
}

export function prepareList<Shape, Args, Row>(
  build: Build<Shape, Args, Expression<Row>>,
): (db: Db, shape: Shape, args: Args) => Promise<Row[]> {
  const find = prepareLists<Shape, Args, { list: Row }>((...parts) => ({ list: build(...parts) }));
  return async (db, shape, args) => (await find(db, shape, args)).list;
}
