import { CATEGORIES } from '@huoyuan/domain/categories';
import { MAX_PRICE } from '@huoyuan/domain/money';
import type { Section } from '@huoyuan/domain/sections';
import { z } from 'zod';
import { query } from '../endpoint';
import { cents, id, pageOf, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { groupOfferSchema } from './listing';
import { imagePathsSchema } from './media';

export const MAX_KEYWORD_LENGTH = 100;
export const MAX_COUNTED_ARRIVALS = 99;

/** Home's tabs, in order. */
export const SECTIONS = ['new', 'deal', 'brand', 'factory'] as const satisfies Section[];

/** A product in any list. It is the same for every user; her margin is worked out on the phone. */
export const productCardSchema = z.object({
  id,
  title: z.string(),
  thumbnailPath: z.string(),
  section: z.enum(SECTIONS),
  price: cents.describe('Of the cheapest SKU in stock, or of the cheapest when all are sold out'),
  pricesDiffer: z.boolean(),
  originalPrice: cents,
  soldOut: z.boolean(),
  freeShipping: z.boolean().describe('To every region, with none excluded'),
  returnsAllowed: z.boolean(),
  dispatchHours: z.int(),
  forwardAllowed: z.boolean(),
});
export type ProductCard = z.output<typeof productCardSchema>;

const productSchema = productCardSchema.extend({
  description: z.string(),
  itemCode: z.string(),
  category: z.enum(CATEGORIES),
  images: z.array(imagePathsSchema),
  videoPath: z.string().nullable(),
  suggestedPrice: cents,
  freeShipExcludedRegions: z.array(z.string()).describe('Province codes'),
  remoteFee: cents.describe('Charged once per order to an excluded region'),
  shopName: z.string(),
  shopRating: z.number().nullable(),
  skus: z.array(
    z.object({
      id,
      attrs: z.record(z.string(), z.string()),
      variant: z.string(),
      price: cents,
      stock: z.int(),
      groupOffer: groupOfferSchema.nullable(),
    }),
  ),
  dealEndsAt: timestamp.nullable(),
  now: timestamp,
});
export type Product = z.output<typeof productSchema>;

export const priceRangeSchema = z
  .object({
    minPrice: z.int().min(0).max(MAX_PRICE).nullish(),
    maxPrice: z.int().min(1).max(MAX_PRICE).nullish(),
  })
  .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? MAX_PRICE), {
    path: ['maxPrice'],
    message: 'Below the lowest price',
  });

export const catalogueEndpoints = {
  listFeed: query({
    summary: 'A section of Home, newest first. `new` lists everything on sale',
    access: 'reseller',
    input: z.object({ section: z.enum(SECTIONS), cursor: id.optional() }),
    output: pageOf(productCardSchema).extend({
      now: timestamp,
      dayEndsAt: timestamp.describe('The next midnight in Beijing, when the deals change'),
    }),
  }),
  countNewArrivals: query({
    summary: `How many products, up to ${MAX_COUNTED_ARRIVALS}, are newer than the newest one seen`,
    access: 'reseller',
    input: z.object({ newestId: id.optional() }),
    output: z.object({ count: z.int() }),
  }),
  getProduct: query({
    summary: 'A product that is on sale, with its variants and terms',
    access: 'reseller',
    input: z.object({ productId: id }),
    output: productSchema,
    refusals: { notFound },
  }),
  searchProducts: query({
    summary: 'Products whose title or item code holds every word of the keyword, newest first',
    access: 'reseller',
    input: priceRangeSchema.safeExtend({
      keyword: text(MAX_KEYWORD_LENGTH).default(''),
      category: z.enum(CATEGORIES).optional(),
      freeShipping: z
        .boolean()
        .optional()
        .describe('True keeps only those with no excluded region'),
      returnsAllowed: z.boolean().optional().describe('True keeps only those that can be returned'),
      cursor: z
        .string()
        .regex(/^\d{1,9}$/)
        .optional(),
    }),
    output: pageOf(productCardSchema),
  }),
};
