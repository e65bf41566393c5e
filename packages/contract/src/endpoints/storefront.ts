import { z } from 'zod';
import { command, query } from '../endpoint';
import { cents, id, nothing } from '../fields';

/** Null where her price would be her cost. */
const herPrice = cents.nullable();

/** All that a customer may learn of a product. The id is the selection item's, not the product's. */
export const storefrontItemSchema = z.object({
  id,
  title: z.string(),
  price: herPrice,
  pricesDiffer: z.boolean(),
  soldOut: z.boolean(),
  freeShipping: z.boolean(),
  returnsAllowed: z.boolean(),
  imageCount: z.int(),
});
export type StorefrontItem = z.output<typeof storefrontItemSchema>;

export const storefrontVariantSchema = z.object({
  variant: z.string(),
  price: herPrice,
  soldOut: z.boolean(),
});
export type StorefrontVariant = z.output<typeof storefrontVariantSchema>;

const storefrontSchema = z.object({ link: z.string().nullable().describe('Null while it is off') });

export const storefrontEndpoints = {
  getStorefront: query({
    summary: 'The link to the public page of her selection',
    access: 'reseller',
    input: nothing,
    output: storefrontSchema,
  }),

  openStorefront: command({
    summary: 'Switches her storefront on. One that is on already keeps its link',
    access: 'reseller',
    input: nothing,
    output: storefrontSchema,
  }),

  closeStorefront: command({
    summary: 'Switches her storefront off. Its link never works again',
    access: 'reseller',
    input: nothing,
    output: storefrontSchema,
  }),
};
