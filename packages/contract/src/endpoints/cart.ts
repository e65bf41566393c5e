import { MAX_CART_LINES } from '@huoyuan/domain/cart';
import { z } from 'zod';
import { addressSchema } from '../address';
import { command, query } from '../endpoint';
import { cents, id, MAX_QUANTITY, nothing, quantity, text } from '../fields';
import { notFound } from '../problems';

/** Enough for an input that names every line of a full cart. */
export const WHOLE_CART_BYTES = 8 * 1024 * 1024;

export const MAX_NOTE_LENGTH = 200;
export const buyerNote = text(MAX_NOTE_LENGTH);

export const lineIds = z.array(id).min(1).max(MAX_CART_LINES);

/** A SKU with the price and terms under which it is sold now. */
export const cartSkuSchema = z.object({
  id,
  productId: id,
  merchantId: id,
  shopName: z.string(),
  title: z.string(),
  variant: z.string(),
  thumbnailPath: z.string(),
  price: cents,
  /** At her markup for this product, or else her default one. */
  resalePrice: cents,
  stock: z.int(),
  isOnSale: z.boolean(),
  remoteFee: cents,
  freeShipExcludedRegions: z.array(z.string()),
  returnsAllowed: z.boolean(),
  dispatchHours: z.int(),
});
export type CartSku = z.output<typeof cartSkuSchema>;

const cartLineSchema = z.object({
  id,
  skuId: id,
  qty: z.int(),
  addressId: id.nullable(),
  note: z.string(),
});

const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  skus: z.array(cartSkuSchema),
  addresses: z.array(addressSchema),
});
export type Cart = z.output<typeof cartSchema>;

const newLineSchema = z.object({
  skuId: id,
  qty: quantity,
  addressId: id.nullable().default(null),
  note: buyerNote.default(''),
});

const quantityTooHigh = { message: `One line holds at most ${MAX_QUANTITY} units` };

/** What adding to the cart can be refused with, wherever the lines come from. */
export const addLinesRefusals = {
  notFound,
  quantityTooHigh,
  cartFull: { message: `A cart holds at most ${MAX_CART_LINES} lines` },
};

export const cartEndpoints = {
  getCart: query({
    summary: 'Her cart lines, oldest first, with the SKUs and recipients that they name',
    access: 'reseller',
    input: nothing,
    output: cartSchema,
  }),

  addCartLines: command({
    summary: 'Add lines; one with the SKU, recipient and note of another adds to its quantity',
    access: 'reseller',
    input: z.object({ lines: z.array(newLineSchema).min(1).max(MAX_CART_LINES) }),
    output: nothing,
    refusals: addLinesRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  changeCartLine: command({
    summary:
      "Change a line's SKU, quantity or note, or split it across recipients, at least one unit each",
    access: 'reseller',
    input: z.object({
      lineId: id,
      skuId: id.optional(),
      qty: quantity.optional(),
      note: buyerNote.optional(),
      addressIds: z.array(id).min(1).max(MAX_CART_LINES).optional(),
    }),
    output: nothing,
    refusals: addLinesRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  changeCartVariant: command({
    summary: 'Give some lines another SKU, keeping their recipients, quantities and notes',
    access: 'reseller',
    input: z.object({ lineIds, skuId: id }),
    output: nothing,
    refusals: addLinesRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  removeCartLines: command({
    summary: 'Remove lines',
    access: 'reseller',
    input: z.object({ lineIds }),
    output: nothing,
    refusals: { notFound },
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  restoreCartLines: command({
    summary: 'Add removed lines again, under new ids, at the places that their former ids had',
    access: 'reseller',
    input: z.object({
      lines: z
        .array(newLineSchema.extend({ id: z.uuidv7() }))
        .min(1)
        .max(MAX_CART_LINES),
    }),
    output: nothing,
    refusals: addLinesRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
  }),
};
