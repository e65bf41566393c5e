import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../database/database';

const BATCH_SIZE = 200;

/**
 * The rows of one statement, and so of one moment, without holding them all. A transaction reads
 * one such list at a time, and to its end.
 */
export async function* readInBatches<Row>(db: Tx, query: RawBuilder<Row>): AsyncGenerator<Row> {
  await sql`declare batches no scroll cursor for ${query}`.execute(db);
  let rows: Row[];
  do {
    ({ rows } = await sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from batches`.execute(db));
    yield* rows;
  } while (rows.length === BATCH_SIZE);
  await sql`close batches`.execute(db);
}
