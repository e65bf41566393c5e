import type { SkuInput } from '@huoyuan/contract/endpoints/listing';
import { idsOf, lookUpById } from '@huoyuan/domain/collections';
import { variantOf } from '@huoyuan/domain/variants';
import { newId } from '../database/ids';
import { insertRows, updateRows } from '../database/rows';
import type { RefusalOf } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { setStock } from '../stock/move-stock';

/**
 * Makes a locked product's SKUs those of `inputs`. A SKU is its variant: were it matched by id, an
 * edit could turn the red dress in somebody's cart into a blue one.
 */
export async function saveSkus(
  work: Work,
  productId: string,
  inputs: SkuInput[],
): Promise<RefusalOf<'saveProduct'> | null> {
  const { db, now } = work;
  const stored = await db
    .selectFrom('skus')
    .select(['id', 'variant', 'stock', 'archivedAt'])
    .where('productId', '=', productId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const storedByVariant = new Map(stored.map((sku) => [sku.variant, sku]));

  const edits = inputs.map(({ attrs, price, stock, stockSeen, groupOffer }, position) => {
    const variant = variantOf(attrs);
    const match = storedByVariant.get(variant);
    const row = {
      id: match?.id ?? newId(),
      productId,
      position,
      attrs,
      variant,
      price,
      groupPrice: groupOffer?.price ?? null,
      groupSize: groupOffer?.size ?? null,
      groupHours: groupOffer?.hours ?? null,
      archivedAt: null,
    };
    return { row, isNew: !match, count: { skuId: row.id, stock, seen: seenOf(match, stockSeen) } };
  });
  const rows = edits.map((edit) => edit.row);
  const listed = new Set(idsOf(rows));
  const dropped = stored.filter((sku) => !sku.archivedAt && !listed.has(sku.id));

  await insertRows(
    db,
    'skus',
    edits.filter((edit) => edit.isNew).map((edit) => edit.row),
  );
  await updateRows(
    db,
    'skus',
    edits.filter((edit) => !edit.isNew).map((edit) => edit.row),
  );
  await updateRows(
    db,
    'skus',
    dropped.map(({ id }) => ({ id, archivedAt: now })),
  );

  const stale = await setStock(
    work,
    edits.map((edit) => edit.count),
  );
  if (!stale) return null;
  const rowOf = lookUpById(rows);
  return refuse('stockChanged', {
    skus: stale.details.skus.map((sku) => ({ ...sku, variant: rowOf(sku.skuId).variant })),
  });
}

/** A variant that is added again starts from her new count, whatever it held when archived. */
function seenOf(
  stored: { stock: number; archivedAt: Date | null } | undefined,
  stockSeen: number,
): number {
  if (!stored) return 0;
  return stored.archivedAt && stockSeen === 0 ? stored.stock : stockSeen;
}
