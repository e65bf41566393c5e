import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { formatYuan } from '@huoyuan/domain/money';
import { sql } from 'kysely';
import { z } from 'zod';
import { defineCommand, OperatorError } from '../operator/command';
import { entriesOf, entrySums, isClosed, totalOf } from './statement-entries';
import { type LabelledSums, writeStatement } from './statement-sheet';

export const exportStatements = defineCommand({
  usage: 'DAY DAY FILE.xlsx',
  summary: 'Write what each shop is due, from the first day through the second',
  args: z.tuple([z.iso.date(), z.iso.date(), z.string().endsWith('.xlsx')]),
  async run({ db, now }, [from, to, path]) {
    if (from > to) throw new OperatorError('The period ends before it begins');
    const period = { from, to };
    const { rows } = await sql<LabelledSums>`
      select array[shop_name, merchants.user_id::text] as labels, sums.*
      from merchants, lateral (
        select ${entrySums} from ${entriesOf(sql.ref('merchants.id'), period, now)}
        having count(*) > 0
      ) as sums
      order by merchants.id
    `.execute(db);

    const file = await writeStatement({
      period,
      now,
      language: 'zh',
      headings: ['shop', 'userId'],
      rows,
    });
    // Shops may have been paid by the file that is there, so none is overwritten.
    await writeFile(path, file.content, { flag: 'wx' }).catch((error: NodeJS.ErrnoException) => {
      file.content.destroy();
      throw new OperatorError(
        error.code === 'EEXIST'
          ? `${resolve(path)} already exists. Choose another name`
          : `Cannot write the file (${error.message})`,
      );
    });
    return [
      `Wrote ${resolve(path)}`,
      `Shops: ${rows.length}. Due in all: ${formatYuan(totalOf(rows).due)}`,
      isClosed(period, now)
        ? 'The period is closed'
        : 'The period is still open: amounts can change',
    ].join('\n');
  },
});
