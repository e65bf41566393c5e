import type { Orderable } from '@huoyuan/contract/order-draft';

type OrderableSku = Orderable['skus'][number];

/** The products that orders can be for. A look-up finds nothing for what is no longer on sale. */
export interface Shelf {
  products: Orderable[];
  product: (id: string | null | undefined) => Orderable | undefined;
  sku: (id: string | null) => OrderableSku | undefined;
  /** Takes in a product that she has found among all goods. */
  add: (product: Orderable) => void;
}

export function createShelf(products: Orderable[], add: Shelf['add']): Shelf {
  const byId = new Map(products.map((product) => [product.id, product]));
  const skus = new Map(products.flatMap((product) => product.skus.map((sku) => [sku.id, sku])));
  return { products, add, product: (id) => byId.get(id ?? ''), sku: (id) => skus.get(id ?? '') };
}

const SHORT_TITLE_LENGTH = 12;

/** Short enough for a chip, with the item code that tells like titles apart. */
export function shortTitle({ itemCode, title, customTitle }: Orderable): string {
  const characters = [...(customTitle ?? title)];
  const cut = characters.length > SHORT_TITLE_LENGTH ? '…' : '';
  return `${itemCode} ${characters.slice(0, SHORT_TITLE_LENGTH).join('').trim()}${cut}`.trim();
}
