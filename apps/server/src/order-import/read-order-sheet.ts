import { goodsReader } from '@huoyuan/address/goods/code-and-title';
import { indexOrderables } from '@huoyuan/contract/order-draft';
import type { Db } from '../database/database';
import type { Handler } from '../kernel/handler';
import { isRefusal, refuse } from '../kernel/refusal';
import { describeColumn } from '../sheets/find-columns';
import { readWholeSheet } from '../sheets/read-sheet';
import { loadHerProductIds, loadOrderables } from './load-orderables';
import { orderLayout } from './order-columns';
import type { Products } from './read-order-row';
import { readOrderRows } from './read-order-rows';
import { columnsToAsk, withAnsweredColumns, withOptionColumns } from './unknown-columns';

async function loadProducts(db: Db, userId: string, chosenId?: string): Promise<Products> {
  const hers = await loadHerProductIds(db, userId);
  const orderables = await loadOrderables(db, userId, chosenId ? [chosenId, ...hers] : hers);
  const all = indexOrderables(orderables);
  const chosen = orderables.filter(({ id }) => id === chosenId);
  const meant = chosenId ? indexOrderables(chosen) : all;
  return { all, meant, readGoods: goodsReader(meant, all) };
}

export const readOrderSheet: Handler<'readOrderSheet'> = async (
  { db, caller: { userId } },
  { source, productId, columns: answers = {} },
) => {
  const read = await readWholeSheet(source, orderLayout);
  if (isRefusal(read)) return read;
  const products = await loadProducts(db, userId, productId);
  const sheet = withOptionColumns(withAnsweredColumns(read, answers), products.meant);
  const asked = columnsToAsk(sheet, answers, products.all).map(({ name, candidates }) => ({
    candidates,
    ...describeColumn(name, orderLayout),
  }));
  if (asked.length > 0) return refuse('sheetLacksColumns', { columns: asked });

  const { orders, unread } = await readOrderRows(sheet, products);
  if (orders.length === 0) return refuse('sheetEmpty');

  // These two may be part of the address cell, so only now is it known whether they are missing.
  const columns = (['name', 'phone'] as const)
    .filter((name) => !sheet.rows.some(({ cells }) => cells[name]))
    .filter((name) => !orders.some(({ recipient }) => recipient.fields[name]))
    .map((name) => describeColumn(name, orderLayout));
  if (columns.length > 0) return refuse('sheetLacksColumns', { columns });

  return { orders, unread };
};
