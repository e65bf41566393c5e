import type { GoodsItem } from '@huoyuan/address/goods/match-wish';
import { indexProducts, type ProductIndex } from '@huoyuan/address/goods/product-index';
import { z } from 'zod';
import { addressDraftSchema } from './address-draft';
import { id } from './fields';

/** A product on sale that a paste or a spreadsheet may mean. */
export const orderableSchema = z.object({
  id,
  title: z.string(),
  /** What she calls it in My Selection, and so what her customers call it. */
  customTitle: z.string().nullable(),
  itemCode: z.string(),
  thumbnailPath: z.string(),
  skus: z.array(
    z.object({ id, attrs: z.record(z.string(), z.string()), variant: z.string(), stock: z.int() }),
  ),
});
export type Orderable = z.output<typeof orderableSchema>;

/** One thing that a customer asks for. What is unclear is null. */
const itemDraftSchema = z.object({
  productId: id.nullable(),
  skuId: id.nullable(),
  qty: z.int().nullable(),
  /** The products that it could be or, once that is known, the SKUs. Empty means any. */
  candidates: z.array(id),
});
export type ItemDraft = z.output<typeof itemDraftSchema>;

/** One customer's order as it was read, before she has checked it. */
export const orderDraftSchema = z.object({
  recipient: addressDraftSchema,
  items: z.array(itemDraftSchema),
  note: z.string(),
  /** Null for an order from a paste. */
  sheet: z
    .object({
      /** The row's number as the spreadsheet shows it. */
      line: z.int(),
      cells: z.object({ goods: z.string(), variant: z.string(), quantity: z.string() }),
      /** For a row that names nobody, as under a merged cell: the last recipient above it. */
      above: addressDraftSchema.shape.fields.nullable(),
      /** Its own words, where the sheet calls the order refunded, cancelled, unpaid or shipped. */
      status: z.string().optional(),
    })
    .nullable(),
});
export type OrderDraft = z.output<typeof orderDraftSchema>;

/** More than these narrow nothing down, and would be stored for each of thousands of rows. */
export const MAX_GOODS_CANDIDATES = 12;

export function itemDraft(item: GoodsItem): ItemDraft {
  const candidates = item.productId ? item.skuCandidates : item.productCandidates;
  return {
    productId: item.productId,
    skuId: item.skuId,
    qty: item.quantity,
    candidates: candidates.length > MAX_GOODS_CANDIDATES ? [] : candidates,
  };
}

export function indexOrderables(products: readonly Orderable[]): ProductIndex {
  return indexProducts(
    products.map((product) => ({
      ...product,
      title: `${product.title} ${product.customTitle ?? ''}`,
    })),
  );
}
