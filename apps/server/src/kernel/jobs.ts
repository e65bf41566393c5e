import pMap from 'p-map';
import type { Services } from './services';

/**
 * Work that falls due with time. A job finds its rows by a deadline column and checks each again
 * under its lock, so it can run late, twice, or in two processes at once.
 */
export interface Job {
  /** A cron pattern, in UTC. */
  schedule: string;
  run: (services: Services) => Promise<void>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/** Leaves most of the pool's connections to requests. */
const ROWS_AT_ONCE = 3;

/** Handles each due row by itself, so that one bad row never stops the rest. */
export async function forEachDue<Row>(
  { report }: Services,
  source: string,
  rows: Row[],
  handle: (row: Row) => Promise<unknown>,
): Promise<void> {
  await pMap(rows, (row) => handle(row).catch((error: unknown) => report(error, { source })), {
    concurrency: ROWS_AT_ONCE,
  });
}
