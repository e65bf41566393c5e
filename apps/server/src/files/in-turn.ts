import type { RateLimited } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';

/** So many of the largest files take about the minute after which a silent connection is dropped. */
export const MAX_FILES_IN_LINE = 8;

/** Enough for its labels, its export and its statement at once. */
export const MAX_FILES_OF_A_SHOP = 3;

const RETRY_AFTER_SECONDS = 10;

const shopsInLine: string[] = [];
let lastTurn: Promise<unknown> = Promise.resolve();

/**
 * Writes large files one at a time: they share one thread, so side by side they would only hold
 * more at once. Load nothing before the turn, and then waiting or being refused costs nothing.
 */
export async function inTurn<Result>(
  merchantId: string,
  write: () => Promise<Result>,
): Promise<Result | RateLimited> {
  const own = shopsInLine.filter((id) => id === merchantId);
  if (own.length >= MAX_FILES_OF_A_SHOP || shopsInLine.length >= MAX_FILES_IN_LINE) {
    return refuse('rateLimited', { retryAfterSeconds: RETRY_AFTER_SECONDS });
  }

  shopsInLine.push(merchantId);
  const turn = lastTurn.then(write);
  const leave = (): unknown => shopsInLine.shift();
  lastTurn = turn.then(leave, leave);
  return turn;
}
