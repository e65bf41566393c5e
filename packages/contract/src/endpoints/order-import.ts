import { z } from 'zod';
import { command, query } from '../endpoint';
import { fileSchema, id, language, nothing, quantity, timestamp } from '../fields';
import { orderableSchema, orderDraftSchema } from '../order-draft';
import { MAX_SHEET_ROWS, sheetRefusals, sheetSource, sheetTransport } from '../sheets';
import { addressInput } from './addresses';
import { addLinesRefusals, buyerNote, WHOLE_CART_BYTES } from './cart';

/** How many orders can be reviewed, and added to the cart, at once. */
export const MAX_PASTED_ORDERS = MAX_SHEET_ROWS;

/** For how long the same goods for the same phone count as a repeat. */
export const REPEAT_DAYS = 7;

const earlierLineSchema = z.object({
  phone: z.string(),
  phoneExtension: z.string(),
  skuId: id,
  /** Null while it is in the cart. */
  orderedAt: timestamp.nullable(),
});
export type EarlierLine = z.output<typeof earlierLineSchema>;

const checkedOrder = z.object({
  address: addressInput,
  items: z.array(z.object({ skuId: id, qty: quantity })).min(1),
  note: buyerNote.default(''),
});
export type CheckedOrder = z.input<typeof checkedOrder>;

/** The columns that she is asked to point out, where no header that is known names them. */
export const ASKED_COLUMNS = ['product', 'quantity'] as const;
export type AskedColumn = (typeof ASKED_COLUMNS)[number];

/** A column's position, from 0 at the left. */
const place = z.int().min(0);

/** Null says that the sheet has no such column. */
const columnAnswers = z.object({ product: place.nullish(), quantity: place.nullish() });
export type ColumnAnswers = z.output<typeof columnAnswers>;

const columnCandidate = z.object({ place, header: z.string(), samples: z.array(z.string()) });
export type ColumnCandidate = z.output<typeof columnCandidate>;

const { sheetLacksColumns } = sheetRefusals;
const lackingColumn = sheetLacksColumns.details.shape.columns.element.extend({
  /** The unread columns that could be it. Answer in the input's `columns`. */
  candidates: z.array(columnCandidate).optional(),
});

export const orderImportEndpoints = {
  getPasteContext: query({
    summary: 'What orders are read against: her products, and her recent lines for finding repeats',
    access: 'reseller',
    /** Products to give besides those in her cart and her selection. */
    input: z.object({ productIds: z.array(id).max(MAX_PASTED_ORDERS).default([]) }),
    output: z.object({ products: z.array(orderableSchema), earlier: z.array(earlierLineSchema) }),
  }),

  readOrderSheet: query({
    summary: 'Read orders from a spreadsheet, for her to check; nothing is saved',
    access: 'reseller',
    /** Without a product, rows are matched against her cart and her selection. */
    input: z.object({
      source: sheetSource,
      productId: id.optional(),
      columns: columnAnswers.optional(),
    }),
    output: z.object({
      orders: z.array(orderDraftSchema),
      /** The rows that are no order, such as a total, a line each. */
      unread: z.string(),
    }),
    refusals: {
      ...sheetRefusals,
      sheetLacksColumns: {
        ...sheetLacksColumns,
        details: z.object({ columns: z.array(lackingColumn) }),
      },
    },
    ...sheetTransport,
  }),

  getOrderTemplate: query({
    summary: 'An empty spreadsheet with the columns that readOrderSheet reads',
    access: 'reseller',
    input: z.object({ language: language.default('zh') }),
    output: fileSchema,
  }),

  addOrdersToCart: command({
    summary: 'Add lines to the cart together with their recipients, all or none',
    access: 'reseller',
    input: z.object({
      orders: z.array(checkedOrder).min(1).max(MAX_PASTED_ORDERS),
      /** Whether to list the recipients in her Address Book. */
      inBook: z.boolean(),
    }),
    output: nothing,
    refusals: addLinesRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
    timeoutMs: sheetTransport.timeoutMs,
  }),
};
