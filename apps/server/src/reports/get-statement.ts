import type { StatementSums } from '@huoyuan/contract/endpoints/reports';
import { resolvePeriod } from '@huoyuan/domain/periods';
import { sql } from 'kysely';
import type { Handler } from '../kernel/handler';
import { inBeijing } from './beijing-time';
import { entriesOf, entrySums, isClosed, sumNotYetDue, totalOf } from './statement-entries';

export const getStatement: Handler<'getStatement'> = async (context, input) => {
  const { db, now, caller } = context;
  const period = resolvePeriod(input.period, now);
  const { rows: days } = await sql<StatementSums & { day: string }>`
    select ${inBeijing('time')}::date as day, ${entrySums}
    from ${entriesOf(caller.merchantId, period, now)}
    group by day order by day desc
  `.execute(db);
  return {
    period,
    isClosed: isClosed(period, now),
    totals: totalOf(days),
    days,
    notYetDue: await sumNotYetDue(context, caller.merchantId),
  };
};
