import type { Orderable } from '@huoyuan/contract/order-draft';
import { groupBy, idsOf } from '@huoyuan/domain/collections';
import type { Db } from '../database/database';
import { anyOf } from '../database/rows';
import { thumbnailPath } from '../media/media-paths';

/** Nearly two weeks' worth, at 40 a day. */
const LATEST_FORWARDS = 500;

/** What her customers may ask for: the products in her cart, her selection and her latest forwards. */
export async function loadHerProductIds(db: Db, userId: string): Promise<string[]> {
  const forwards = db
    .selectFrom('forwardRecords')
    .select('productId')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(LATEST_FORWARDS);
  const rows = await db
    .selectFrom('cartLines')
    .innerJoin('skus', 'skus.id', 'cartLines.skuId')
    .select('productId')
    .where('userId', '=', userId)
    .union(db.selectFrom('selectionItems').select('productId').where('userId', '=', userId))
    .union(db.selectFrom(forwards.as('forwards')).select('productId'))
    .execute();
  return rows.map(({ productId }) => productId);
}

/** Those of the products that are on sale, with their present SKUs. */
export async function loadOrderables(
  db: Db,
  userId: string,
  productIds: string[],
): Promise<Orderable[]> {
  const products = await db
    .selectFrom('products')
    .leftJoin('selectionItems as item', (join) =>
      join.on('item.userId', '=', userId).onRef('item.productId', '=', 'products.id'),
    )
    .select(['products.id', 'title', 'customTitle', 'itemCode', 'imageKeys'])
    .where('products.id', '=', anyOf(productIds))
    .where('status', '=', 'published')
    .orderBy('products.id', 'desc')
    .execute();
  const skus = await db
    .selectFrom('skus')
    .select(['id', 'productId', 'attrs', 'variant', 'stock'])
    .where('productId', '=', anyOf(idsOf(products)))
    .where('archivedAt', 'is', null)
    .orderBy('position')
    .execute();

  const skusByProduct = groupBy(skus, (sku) => sku.productId);
  return products.map(({ imageKeys: [imageKey = ''], ...product }) => ({
    ...product,
    thumbnailPath: thumbnailPath(imageKey),
    skus: skusByProduct.get(product.id) ?? [],
  }));
}
