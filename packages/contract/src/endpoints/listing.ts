import { listProvinces } from '@huoyuan/address/regions';
import { CATEGORIES } from '@huoyuan/domain/categories';
import { MAX_PRICE } from '@huoyuan/domain/money';
import { LISTED_SECTIONS } from '@huoyuan/domain/sections';
import { CONTACT_KINDS } from '@huoyuan/domain/supplier-contact';
import { variantOf } from '@huoyuan/domain/variants';
import { z } from 'zod';
import { postalAddressSchema } from '../address';
import { command, query } from '../endpoint';
import { cents, id, nothing, pageOf, price, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { addressInput } from './addresses';
import { imageKey, uploadsMissing, videoKey } from './media';

export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_ITEM_CODE_LENGTH = 30;
export const MAX_IMAGES = 9;
export const MAX_OPTIONS = 3;
export const MAX_OPTION_LENGTH = 30;
export const MAX_SKUS = 200;
export const MAX_STOCK = 10_000_000;
export const MAX_DISPATCH_HOURS = 30 * 24;
export const MAX_GROUP_SIZE = 100;
export const MAX_GROUP_HOURS = 7 * 24;

export const PRODUCT_STATUSES = ['published', 'draft', 'unpublished'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const groupOfferSchema = z.object({
  price,
  size: z.int().min(2).max(MAX_GROUP_SIZE),
  hours: z.int().min(1).max(MAX_GROUP_HOURS),
});
export type GroupOffer = z.output<typeof groupOfferSchema>;

const optionText = text(MAX_OPTION_LENGTH).min(1);

export const skuInput = z.object({
  attrs: z
    .record(optionText, optionText)
    .refine((attrs) => Object.keys(attrs).length <= MAX_OPTIONS, 'Too many options'),
  price,
  stock: z.int().min(0).max(MAX_STOCK),
  stockSeen: z.int().min(0).describe('The stock that this edit started from; 0 for a new SKU'),
  groupOffer: groupOfferSchema.nullable(),
});
export type SkuInput = z.output<typeof skuInput>;

const provinceCode = z
  .string()
  .refine((code) => listProvinces().some((province) => province.code === code), 'No province code');

/** Everything that a merchant sets on a product. */
export const productInput = z.object({
  title: text(MAX_TITLE_LENGTH).min(1),
  description: text(MAX_DESCRIPTION_LENGTH),
  itemCode: text(MAX_ITEM_CODE_LENGTH),
  category: z.enum(CATEGORIES),
  section: z.enum(LISTED_SECTIONS),
  imageKeys: z.array(imageKey).max(MAX_IMAGES).refine(allDiffer, 'An image is given twice'),
  videoKey: videoKey.nullable(),
  originalPrice: price,
  suggestedPrice: price,
  freeShipExcludedRegions: z.array(provinceCode).refine(allDiffer, 'A province is given twice'),
  returnsAllowed: z.boolean(),
  dispatchHours: z.int().min(1).max(MAX_DISPATCH_HOURS),
  forwardAllowed: z.boolean(),
  skus: z
    .array(skuInput)
    .min(1)
    .max(MAX_SKUS)
    .refine(
      (skus) => allDiffer(skus.map((sku) => variantOf(sku.attrs))),
      'A variant is given twice',
    )
    .refine(
      (skus) => new Set(skus.map((sku) => JSON.stringify(Object.keys(sku.attrs)))).size <= 1,
      'All SKUs need the same options, in the same order',
    ),
});
export type ProductInput = z.output<typeof productInput>;

const standing = {
  id,
  title: z.string(),
  itemCode: z.string(),
  status: z.enum(PRODUCT_STATUSES),
  isTakenDown: z.boolean(),
  isBrand: z.boolean(),
  dealDays: z.array(z.string()).describe('Today and later days in Beijing on which it is a deal'),
};

const merchantProductSchema = productInput.extend({
  ...standing,
  originalPrice: cents,
  suggestedPrice: cents,
  publishedAt: timestamp.nullable(),
  thumbnails: z.array(z.string()).describe('Paths on this server, in the order of `imageKeys`'),
  skus: z.array(
    skuInput.omit({ stockSeen: true }).extend({ id, variant: z.string(), stock: z.int() }),
  ),
});
export type MerchantProduct = z.output<typeof merchantProductSchema>;

const merchantProductRow = z.object({
  ...standing,
  thumbnail: z.string().nullable(),
  lowestPrice: cents,
  highestPrice: cents,
  stock: z.int(),
  soldOutSkus: z.int(),
});
export type MerchantProductRow = z.output<typeof merchantProductRow>;

const offendingSku = z.object({ skuId: id, variant: z.string() });
const offendingSkus = z.object({ skus: z.array(offendingSku) });
const contactKind = z.enum(CONTACT_KINDS);

/** What keeps a product off sale. An edit of a published product is held to the same. */
const publishingRefusals = {
  dealPriceTooHigh: { message: 'Deal price exceeds 60%', details: offendingSkus },
  brandPriceTooLow: { message: 'Brand price is below 10%', details: offendingSkus },
  groupPriceNotLower: { message: "Group price must be below the SKU's", details: offendingSkus },
  groupPriceTooLow: { message: 'Group price of a brand is below 10%', details: offendingSkus },
  revealsSupplier: {
    message: "A title or variant holds the shop's name, a phone number, a WeChat id or a link",
    details: z.object({
      title: contactKind.nullable(),
      skus: z.array(offendingSku.extend({ kind: contactKind })),
    }),
  },
  imageMissing: { message: 'A product needs an image' },
  returnAddressMissing: { message: 'The shop needs a return address' },
  remoteFeeMissing: { message: 'A product with excluded regions needs the remote fee' },
  takenDown: { message: 'The operator has taken this product down' },
  shopSuspended: { message: 'This shop is suspended' },
};

const shopSchema = z.object({
  shopName: z.string(),
  remoteFee: cents.nullable(),
  returnAddress: postalAddressSchema.nullable(),
  rating: z.number().nullable(),
  isSuspended: z.boolean(),
});
export type Shop = z.output<typeof shopSchema>;

export const remoteFee = z.int().min(0).max(MAX_PRICE);

const oneProduct = z.object({ productId: id });

export const listingEndpoints = {
  listMerchantProducts: query({
    summary: "The shop's own products, newest first",
    access: 'merchant',
    input: z.object({
      status: z.enum(PRODUCT_STATUSES).optional(),
      search: text(MAX_TITLE_LENGTH).optional().describe('Part of a title or an item code'),
      cursor: id.optional(),
    }),
    output: pageOf(merchantProductRow),
  }),
  getMerchantProduct: query({
    summary: 'A product as its merchant edits it',
    access: 'merchant',
    input: oneProduct,
    output: merchantProductSchema,
    refusals: { notFound },
  }),
  createProduct: command({
    summary: 'Starts an empty draft to upload files to. It is listed once it has been saved',
    access: 'merchant',
    input: nothing,
    output: oneProduct,
  }),
  saveProduct: command({
    summary: 'Saves a product. SKUs are matched by variant, and those left out are archived',
    access: 'merchant',
    input: productInput.extend(oneProduct.shape),
    output: merchantProductSchema,
    refusals: {
      notFound,
      uploadsMissing,
      stockChanged: {
        message: 'Stock has changed since it was read',
        details: z.object({ skus: z.array(offendingSku.extend({ stock: z.int() })) }),
      },
      ...publishingRefusals,
    },
  }),
  deleteDraft: command({
    summary: 'Deletes a product that was never on sale. Saving the reply within a week undoes it',
    access: 'merchant',
    input: oneProduct,
    output: merchantProductSchema,
    refusals: {
      notFound,
      notADraft: { message: 'A product that has been on sale can only be unpublished' },
    },
  }),
  publishProduct: command({
    summary: 'Puts a product on sale',
    access: 'merchant',
    input: oneProduct,
    output: merchantProductSchema,
    refusals: { notFound, ...publishingRefusals },
  }),
  unpublishProduct: command({
    summary: 'Takes a product off sale. Its orders go on',
    access: 'merchant',
    input: oneProduct,
    output: merchantProductSchema,
    refusals: { notFound },
  }),
  getShop: query({
    summary: "The shop's settings and rating",
    access: 'merchant',
    input: nothing,
    output: shopSchema,
  }),
  updateShop: command({
    summary: 'Sets the remote fee, the return address, or both',
    access: 'merchant',
    input: z.object({ remoteFee, returnAddress: addressInput }).partial(),
    output: shopSchema,
  }),
};
