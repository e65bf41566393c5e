import { MARKUP_TYPES, MAX_MARKUP } from '@huoyuan/domain/markup';
import { MAX_PRICE } from '@huoyuan/domain/money';
import { MAX_SELECTION_ITEMS } from '@huoyuan/domain/selection';
import { z } from 'zod';
import { command, query } from '../endpoint';
import { cents, id, nothing, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { productCardSchema } from './catalogue';
import { MAX_TITLE_LENGTH } from './listing';

/** Enough to put back a whole selection, with every custom title. */
const MAX_ADD_BYTES = 2 * 1024 * 1024;

export const markupSchema = z
  .object({
    markupType: z.enum(MARKUP_TYPES),
    markupValue: z.int().min(0).max(MAX_PRICE).describe('Basis points for `pct`, else cents'),
  })
  .refine(({ markupType, markupValue }) => markupType === 'fixed' || markupValue <= MAX_MARKUP, {
    path: ['markupValue'],
    message: 'Above the highest percentage',
  });

/** Empty or null stands for the supplier's title. */
export const customTitle = text(MAX_TITLE_LENGTH)
  .nullable()
  .transform((title) => title || null);

/** A product as she resells it. */
export const selectionItemSchema = z.object({
  product: productCardSchema,
  onSale: z.boolean(),
  markup: markupSchema,
  customTitle: z.string().nullable(),
  lastForward: z.object({ time: timestamp, supplierPrice: cents }).nullable(),
});
export type SelectionItem = z.output<typeof selectionItemSchema>;

const itemList = z.object({ items: z.array(selectionItemSchema) });
const productIds = z.array(id).min(1).max(MAX_SELECTION_ITEMS);

export const selectionEndpoints = {
  getSelection: query({
    summary: 'Her whole selection at present prices, latest added first',
    access: 'reseller',
    input: nothing,
    output: itemList,
  }),

  addToSelection: command({
    summary:
      'Adds products, at her default markup unless given one. Those she has stay as they are',
    access: 'reseller',
    input: z.object({
      items: z
        .array(
          z.object({
            productId: id,
            markup: markupSchema.optional(),
            customTitle: customTitle.optional(),
          }),
        )
        .min(1)
        .max(MAX_SELECTION_ITEMS),
    }),
    output: itemList,
    maxBodyBytes: MAX_ADD_BYTES,
    refusals: {
      notFound,
      selectionFull: { message: `A selection holds at most ${MAX_SELECTION_ITEMS} products` },
    },
  }),

  updateSelection: command({
    summary: 'Sets the markup of products in her selection, and their title if one is given',
    access: 'reseller',
    input: z.object({ productIds, markup: markupSchema, customTitle: customTitle.optional() }),
    output: itemList,
    refusals: { notFound },
  }),

  removeFromSelection: command({
    summary: 'Removes products from her selection. Their forward history stays',
    access: 'reseller',
    input: z.object({ productIds }),
    output: nothing,
  }),
};
