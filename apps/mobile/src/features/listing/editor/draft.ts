import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { variantOf } from '@huoyuan/domain/variants';
import { z } from 'zod';
import { savedUpload } from '../../media/upload-list';
import { blankSku, productFormShape, valuesOf } from './product-form';

const contentShape = productFormShape.extend({
  images: z.array(savedUpload),
  video: z.array(savedUpload),
});

/** All that the editor shows. */
type Content = z.output<typeof contentShape>;

/** Only the fields that she changed are kept, so the others follow edits made on another phone. */
export const draftShape = z.object({ title: z.string(), changes: contentShape.partial() });
export type Draft = z.output<typeof draftShape>;

export function contentOf(product: MerchantProduct, usualOptions: string[]): Content {
  const { imageKeys, thumbnails, videoKey } = product;
  return {
    ...valuesOf(product, usualOptions),
    images: imageKeys.map((key, index) => ({ key, previewPath: thumbnails[index] })),
    video: videoKey ? [{ key: videoKey }] : [],
  };
}

/** Undefined when nothing differs from what is saved. */
export function draftOf(saved: Content, shown: Content): Draft | undefined {
  const changed = contentShape
    .keyof()
    .options.filter((field) => JSON.stringify(saved[field]) !== JSON.stringify(shown[field]));
  if (changed.length === 0) return undefined;
  // Rows make sense only under the options that they were made from.
  const kept = changed.includes('skus') ? [...changed, 'options' as const] : changed;
  const changes = Object.fromEntries(kept.map((field) => [field, shown[field]]));
  return { title: shown.title, changes };
}

/** What a shop's goods tend to share. Words, pictures, stock and group offers are each one's own. */
export function draftLike(model: MerchantProduct): Draft {
  const values = valuesOf(model, []);
  const skus = values.skus.map(({ attrs, price }) => ({ ...blankSku, attrs, price }));
  return { title: '', changes: { ...values, title: '', description: '', itemCode: '', skus } };
}

/** Her changes over what is saved now. Stock that she did not touch follows the sales since. */
export function withDraft(saved: Content, draft: Draft | undefined): Content {
  const content = { ...saved, ...draft?.changes };
  const stockNow = new Map(saved.skus.map((sku) => [variantOf(sku.attrs), sku.stockSeen]));
  const skus = content.skus.map((sku) => {
    const stock = stockNow.get(variantOf(sku.attrs));
    const follows = stock !== undefined && sku.stock === sku.stockSeen;
    return follows ? { ...sku, stock, stockSeen: stock } : sku;
  });
  return { ...content, skus };
}
