import {
  groupOfferSchema,
  type MerchantProduct,
  productInput,
  type SkuInput,
} from '@huoyuan/contract/endpoints/listing';
import { gridOf, optionsOf, variantOf, type VariantOption } from '@huoyuan/domain/variants';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** A number field holds null while it is empty. */
const typedNumber = z.number().nullable();

/** What the editor holds while it is half filled in. */
export const productFormShape = z.object({
  title: z.string(),
  description: z.string(),
  itemCode: z.string(),
  category: productInput.shape.category.nullable(),
  section: productInput.shape.section,
  originalPrice: typedNumber,
  suggestedPrice: typedNumber,
  freeShipExcludedRegions: z.array(z.string()),
  returnsAllowed: z.boolean(),
  dispatchHours: typedNumber,
  forwardAllowed: z.boolean(),
  options: z.array(z.object({ name: z.string(), values: z.array(z.string()) })),
  /** Text that is typed but not added yet: values for an option or, under null, a new one's name. */
  unadded: z.array(z.object({ option: z.string().nullable(), text: z.string() })),
  skus: z.array(
    z.object({
      attrs: z.record(z.string(), z.string()),
      price: typedNumber,
      stock: typedNumber,
      stockSeen: z.number(),
      groupOffer: groupOfferSchema.nullable(),
    }),
  ),
});
export type ProductValues = z.output<typeof productFormShape>;
export type SkuValues = ProductValues['skus'][number];

/** The contract's rules, for all but the files, which the upload lists hold. */
export const productRules = z.preprocess(
  (values: ProductValues) => values,
  productInput.omit({ imageKeys: true, videoKey: true }),
);
type CheckedProduct = z.output<typeof productRules>;

export type ProductForm = UseFormReturn<ProductValues, unknown, CheckedProduct>;

export const blankSku: SkuValues = {
  attrs: {},
  price: null,
  stock: null,
  stockSeen: 0,
  groupOffer: null,
};

export function isUnsaved(product: MerchantProduct): boolean {
  return product.title === '';
}

export function savedSkus({ skus }: MerchantProduct): SkuInput[] {
  return skus.map(({ attrs, price, stock, groupOffer }) => ({
    attrs,
    price,
    stock,
    stockSeen: stock,
    groupOffer,
  }));
}

/** A new product starts with the usual options named, and with no category or price chosen. */
export function valuesOf(product: MerchantProduct, usualOptions: string[]): ProductValues {
  const blanks = isUnsaved(product) && {
    category: null,
    originalPrice: null,
    suggestedPrice: null,
    options: usualOptions.map((name) => ({ name, values: [] })),
    skus: [blankSku],
  };
  const grid = { options: optionsOf(product.skus), skus: savedSkus(product), unadded: [] };
  return productFormShape.parse({ ...product, ...grid, ...blanks });
}

/**
 * A row for each combination of the options. A variant that is on screen or saved keeps its
 * figures. A new one takes the price of its nearest relative, and never a stock that is not its own.
 */
export function regrid(
  options: VariantOption[],
  shown: SkuValues[],
  saved: SkuValues[],
): SkuValues[] {
  const known = new Map([...saved, ...shown].map((sku) => [variantOf(sku.attrs), sku]));
  return gridOf(options).map((attrs) => {
    const same = known.get(variantOf(attrs));
    if (same) return { ...same, attrs };
    const relative = shown.find((sku) =>
      Object.entries(attrs).some(([name, value]) => sku.attrs[name] === value),
    );
    return { ...blankSku, attrs, price: (relative ?? shown[0])?.price ?? null };
  });
}

/** "红色，蓝色、 黑色" is three values. Spaces and slashes can be part of one: "175/96A". */
export function splitValues(typed: string): string[] {
  return typed
    .split(/[,，、;；\n]/)
    .map((value) => value.trim())
    .filter(Boolean);
}
