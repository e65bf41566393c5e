import { type CompiledQuery, createQueryId, PostgresQueryCompiler, RawNode } from 'kysely';

/** Writes come from templates, so there are few combinations. */
const joinedStatements = new Map<string, CompiledQuery>();

/** `with write_0 as (…), write_1 as (…) select` */
function compileTogether(writes: CompiledQuery[]): CompiledQuery {
  const openings = writes.map((_, place) => `${place === 0 ? 'with' : '),'} write_${place} as (`);
  const node = RawNode.create(
    [...openings, ') select where false'],
    writes.map(({ query }) => query),
  );
  return new PostgresQueryCompiler().compileQuery(node, createQueryId());
}

/**
 * Makes one statement of writes to different tables. They run in no fixed order and do not see each
 * other's rows, but foreign keys are checked once all have run.
 */
export function joinWrites(writes: CompiledQuery[]): CompiledQuery {
  const key = writes.map(({ queryId }) => queryId.queryId).join();
  const joined = joinedStatements.get(key) ?? compileTogether(writes);
  joinedStatements.set(key, joined);
  return { ...joined, parameters: writes.flatMap(({ parameters }) => parameters) };
}
