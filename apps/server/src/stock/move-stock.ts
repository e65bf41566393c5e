import { lookUpById } from '@huoyuan/domain/collections';
import {
  findShortages,
  type Shortage,
  STOCK_EFFECTS,
  type StockMove,
  sumBySku,
  type Units,
} from '@huoyuan/domain/stock';
import { prepare, type Slot } from '../database/prepared';
import { anyIdOf, insertRows, updateRows } from '../database/rows';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';

/** Units, and the order, group place or exchange that moves them. */
export interface MovedUnits extends Units {
  causeId: string | null;
}

export type OutOfStock = Refusal<'outOfStock', { shortages: Shortage[] }>;

type LevelOf = (skuId: string) => { stock: number; reserved: number };

/** Takes units off sale, or none of them, naming every SKU that is short. */
export async function reserveStock(work: Work, lines: MovedUnits[]): Promise<OutOfStock | null> {
  const levelOf = await lockLevels(work, lines);
  const shortages = findShortages(lines, (skuId) => levelOf(skuId).stock);
  if (shortages.length > 0) return refuse('outOfStock', { shortages });

  await writeMove(work, 'reserve', lines, levelOf);
  return null;
}

/** Ends a reservation: the units go back on sale, leave in a parcel, or turn out not to exist. */
export async function settleStock(
  work: Work,
  move: 'release' | 'consume' | 'write_off',
  lines: MovedUnits[],
): Promise<void> {
  await writeMove(work, move, lines, await lockLevels(work, lines));
}

export interface StockCount {
  skuId: string;
  /** The stock that the merchant was looking at: 0 for a new SKU. */
  seen: number;
  stock: number;
}

/**
 * Sets stock by compare-and-set, so that a stale editor never undoes sales. A count that she left
 * alone changes nothing. If one that she changed is stale, none is set.
 */
export async function setStock(
  work: Work,
  counts: StockCount[],
): Promise<Refusal<'stockChanged', { skus: { skuId: string; stock: number }[] }> | null> {
  const levelOf = await lockLevels(work, counts);
  const changed = counts.filter(({ seen, stock }) => stock !== seen);
  const stale = changed.filter(({ skuId, seen }) => levelOf(skuId).stock !== seen);
  if (stale.length > 0) {
    const skus = stale.map(({ skuId }) => ({ skuId, stock: levelOf(skuId).stock }));
    return refuse('stockChanged', { skus });
  }

  const lines = changed.map(({ skuId, seen, stock }) => ({
    skuId,
    qty: stock - seen,
    causeId: null,
  }));
  await writeMove(work, 'set', lines, levelOf);
  return null;
}

const selectLevels = prepare((db, slot: Slot<{ skuIds: string[] }>) =>
  db
    .selectFrom('skus')
    .select(['id', 'stock', 'reserved'])
    .where('id', '=', anyIdOf(slot('skuIds')))
    .orderBy('id')
    .forNoKeyUpdate(),
);

/**
 * SKUs are a transaction's last locks, taken in id order so that overlapping batches cannot
 * deadlock. `no key update` leaves other transactions free to insert rows that point at them.
 */
export async function lockLevels({ db }: Work, lines: { skuId: string }[]): Promise<LevelOf> {
  return lookUpById(await selectLevels(db, { skuIds: lines.map((line) => line.skuId) }));
}

async function writeMove(
  { db, now }: Work,
  kind: StockMove,
  lines: MovedUnits[],
  levelOf: LevelOf,
): Promise<void> {
  const effect = STOCK_EFFECTS[kind];
  await updateRows(
    db,
    'skus',
    sumBySku(lines).map(({ skuId, qty }) => ({
      id: skuId,
      stock: levelOf(skuId).stock + effect.stock * qty,
      reserved: levelOf(skuId).reserved + effect.reserved * qty,
    })),
  );
  await insertRows(
    db,
    'stockMovements',
    lines.map(({ skuId, qty, causeId }) => ({
      skuId,
      kind,
      stockChange: effect.stock * qty,
      reservedChange: effect.reserved * qty,
      causeId,
      createdAt: now,
    })),
  );
}
