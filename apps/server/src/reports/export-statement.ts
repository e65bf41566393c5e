import { MAX_STATEMENT_ROWS } from '@huoyuan/contract/endpoints/reports';
import { resolvePeriod } from '@huoyuan/domain/periods';
import { MINUTE } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import { inTransaction, type Tx } from '../database/database';
import { inTurn } from '../files/in-turn';
import { readInBatches } from '../files/read-in-batches';
import type { SpooledFile } from '../files/spool-file';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { isRefusal, refuse } from '../kernel/refusal';
import { inBeijing } from './beijing-time';
import { entriesOf } from './statement-entries';
import { type LabelledSums, writeStatement } from './statement-sheet';

/** A large file takes seconds of a processor. */
const EXPORTS: RateLimit = { name: 'statementExport', max: 20, windowMs: 10 * MINUTE };

export const exportStatement: Handler<'exportStatement'> = async (context, input) => {
  const { db, pool, clock, caller } = context;
  const now = clock.now();
  const limited = await spendAllowance({ db, now }, EXPORTS, caller.merchantId);
  if (limited) return limited;

  const period = resolvePeriod(input.period, now);
  const entries = entriesOf(caller.merchantId, period, now);
  const surplus = await sql`select from ${entries} offset ${MAX_STATEMENT_ROWS} limit 1`.execute(
    db,
  );
  if (surplus.rows.length > 0) return refuse('statementTooLong');

  const labelled = sql<LabelledSums>`
    select *, array[to_char(${inBeijing('time')}, 'YYYY-MM-DD HH24:MI'), number] as labels
    from ${entries} order by time, number
  `;
  const write = (tx: Tx): Promise<SpooledFile> =>
    writeStatement({
      period,
      now,
      language: input.language,
      headings: ['time', 'number'],
      rows: readInBatches(tx, labelled),
    });
  const file = await inTurn(caller.merchantId, () => inTransaction(pool, write));
  return isRefusal(file) ? file : { file };
};
