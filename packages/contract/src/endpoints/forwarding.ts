import { MAX_QUEUE_LENGTH } from '@huoyuan/domain/forward-queue';
import { z } from 'zod';
import { command, query } from '../endpoint';
import { cents, id, pageOf, price, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { imagePathsSchema } from './media';
import { selectionItemSchema } from './selection';

export const MAX_CAPTION_LENGTH = 2000;

export const FORWARD_MODES = ['nine', 'merged'] as const;
export type ForwardMode = (typeof FORWARD_MODES)[number];

const forwardItemSchema = selectionItemSchema.extend({
  isSelected: z.boolean().describe('If not, the markup is her default'),
  images: z.array(imagePathsSchema).describe('Empty for a product that cannot be forwarded'),
});
export type ForwardItem = z.output<typeof forwardItemSchema>;

/** What she handed over, at the prices that she saw. */
export const forwardSchema = z.object({
  productId: id,
  mode: z.enum(FORWARD_MODES),
  caption: text(MAX_CAPTION_LENGTH),
  supplierPrice: price,
  resalePrice: z.int32().min(1),
});
export type Forward = z.output<typeof forwardSchema>;

const forwardRecordSchema = selectionItemSchema.pick({ product: true, onSale: true }).extend({
  id,
  mode: z.enum(FORWARD_MODES),
  caption: z.string(),
  resalePrice: cents,
  createdAt: timestamp,
});
export type ForwardRecord = z.output<typeof forwardRecordSchema>;

export const forwardingEndpoints = {
  prepareForward: query({
    summary: 'The images, her prices and her last forward of some products, in the order given',
    access: 'reseller',
    input: z.object({ productIds: z.array(id).min(1).max(MAX_QUEUE_LENGTH) }),
    output: z.object({ items: z.array(forwardItemSchema) }),
    refusals: { notFound },
  }),

  recordForward: command({
    summary: 'Records that a product was handed to the share sheet or saved to Photos',
    access: 'reseller',
    input: forwardSchema,
    output: selectionItemSchema.pick({ lastForward: true }),
    refusals: {
      notFound,
      forwardNotAllowed: { message: 'The supplier does not allow forwarding this product' },
    },
  }),

  listForwards: query({
    summary: 'Her forward history, newest first',
    access: 'reseller',
    input: z.object({ cursor: id.optional() }),
    output: pageOf(forwardRecordSchema),
  }),
};
