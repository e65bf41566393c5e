import { MAX_STATEMENT_ROWS } from '@huoyuan/contract/endpoints/reports';
import { resolvePeriod } from '@huoyuan/domain/periods';
import { MINUTE } from '@huoyuan/domain/time';
import { sql } from 'kysely';
import type { Handler } from '../kernel/handler';
import { type RateLimit, spendAllowance } from '../kernel/rate-limit';
import { refuse } from '../kernel/refusal';
import { inBeijing } from './beijing-time';
import { entriesOf } from './statement-entries';
import { type LabelledSums, writeStatement } from './statement-sheet';

/** A large file takes seconds of a processor. */
const EXPORTS: RateLimit = { name: 'statementExport', max: 20, windowMs: 10 * MINUTE };

export const exportStatement: Handler<'exportStatement'> = async ({ db, clock, caller }, input) => {
  const now = clock.now();
  const limited = await spendAllowance({ db, now }, EXPORTS, caller.merchantId);
  if (limited) return limited;

  const period = resolvePeriod(input.period, now);
  const { rows } = await sql<LabelledSums>`
    select *, array[to_char(${inBeijing('time')}, 'YYYY-MM-DD HH24:MI'), number] as labels
    from ${entriesOf(caller.merchantId, period, now)}
    order by time, number limit ${MAX_STATEMENT_ROWS + 1}
  `.execute(db);
  if (rows.length > MAX_STATEMENT_ROWS) return refuse('statementTooLong');

  const { language } = input;
  return {
    file: await writeStatement({ period, now, language, headings: ['time', 'number'], rows }),
  };
};
