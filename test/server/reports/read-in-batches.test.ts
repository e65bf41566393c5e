import { inTransaction } from '@huoyuan/server/database/database';
import { readInBatches } from '@huoyuan/server/files/read-in-batches';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test.each([0, 400, 401])(
  '%i rows come as they were, whatever is written meanwhile',
  async (count) => {
    const { pool } = world.services;
    const table = `amounts${count}`;
    await pool.query(`create table ${table} as select generate_series(0, ${count - 1}) as amount`);

    const amounts = [];
    await inTransaction(pool, async (tx) => {
      for await (const { amount } of readInBatches(
        tx,
        sql`select amount from ${sql.table(table)}`,
      )) {
        if (amounts.push(amount) === 1) await pool.query(`update ${table} set amount = -1`);
      }
    });
    expect(amounts).toEqual([...Array(count).keys()]);
  },
);
