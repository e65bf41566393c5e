import { CANCEL_REASONS, ORDER_STATES } from '@huoyuan/domain/order-states';
import { SHIPMENT_OUTCOMES } from '@huoyuan/domain/shipments';
import { MERCHANT_ACTIONS, SHIPPING_STAGES } from '@huoyuan/domain/shipping-stages';
import { z } from 'zod';
import { postalAddressSchema } from '../address';
import { action, command, query, type RefusalSpec } from '../endpoint';
import { allowedUnless, cents, fileSchema, id, nothing, pageOf, text, timestamp } from '../fields';
import { byOrderId, orderLineSchema } from '../order';
import { notFound } from '../problems';
import { MAX_SHEET_ROWS, sheetRefusals, sheetSource, sheetTransport } from '../sheets';
import {
  carrier,
  eventInFuture,
  optionalCarrier,
  sharedNumber,
  trackingEventInput,
  trackingEventSchema,
  trackingNumber,
} from '../tracking';

/** As many as an import takes, so that every export can come back. */
export const MAX_BATCH_ORDERS = MAX_SHEET_ROWS;

export const MAX_ORDER_KEYWORD = 60;

export const orderSearch = z.object({
  keyword: text(MAX_ORDER_KEYWORD).min(1),
  cursor: id.optional(),
});

/** A whole order or tracking number is found at any age; other words, among this many newest orders. */
export const SEARCHED_ORDERS = 10_000;

const batchTransport = { maxBodyBytes: 1024 * 1024, timeoutMs: 120_000 };

const orderIds = z.array(id).min(1).max(MAX_BATCH_ORDERS);

const batch = z.object({
  orderIds: orderIds
    .optional()
    .describe(`Left out, it means the ${MAX_BATCH_ORDERS} unshipped orders that are due first`),
});

const merchantOrderSchema = z.object({
  id,
  number: z.string(),
  state: z.enum(ORDER_STATES),
  actions: z.record(z.enum(MERCHANT_ACTIONS), allowedUnless(ORDER_STATES)),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  dispatchBy: timestamp,
  late: z.boolean(),
  recipient: postalAddressSchema,
  senderName: z.string(),
  senderPhone: z.string(),
  note: z.string(),
  lines: z.array(orderLineSchema),
  shippingFee: cents,
  total: cents,
  refundTotal: cents,
  carrier: carrier.nullable(),
  trackingNo: z.string().nullable(),
});
export type MerchantOrder = z.output<typeof merchantOrderSchema>;

export const parcelNumberSchema = z.object({ carrier, trackingNo: trackingNumber });

const shipment = parcelNumberSchema.extend({ orderId: id });

const returnId = id.optional().describe("Where the parcel is one of the order's exchanges");

const replacing = z.boolean().default(false).describe('Whether shipped orders take a new number');

const shipmentRowSchema = z.object({
  line: z.int(),
  outcome: z.enum(SHIPMENT_OUTCOMES),
  orderId: id.nullable(),
  returnId,
  orderNumber: z.string(),
  recipientName: z.string(),
  carrier,
  trackingNo: z.string(),
});
export type ShipmentRow = z.output<typeof shipmentRowSchema>;

const printout = z.object({ file: fileSchema, orderCount: z.int() });

const orderMoved = {
  message: "The order's state does not allow this",
  details: z.object({ state: z.enum(ORDER_STATES) }),
} satisfies RefusalSpec;

const nothingToShip = { message: 'There are no orders to ship' };

export const shippingEndpoints = {
  getShippingSummary: query({
    summary: 'Counts the orders that wait to be shipped',
    access: 'merchant',
    input: nothing,
    output: z.object({ toShip: z.int(), unaccepted: z.int(), late: z.int() }),
  }),
  listMerchantOrders: query({
    summary: "Lists the shop's orders: those to ship by deadline, the others newest first",
    access: 'merchant',
    input: z.object({ stage: z.enum(SHIPPING_STAGES), cursor: id.optional() }),
    output: pageOf(merchantOrderSchema),
  }),
  searchMerchantOrders: query({
    summary: 'Finds orders by number, tracking number, recipient, phone, sender or product',
    access: 'merchant',
    input: orderSearch,
    output: pageOf(merchantOrderSchema),
  }),
  getMerchantOrder: query({
    summary: 'Gives an order with its history and tracking events, newest first',
    access: 'merchant',
    input: byOrderId,
    output: merchantOrderSchema.extend({
      history: z.array(z.object({ state: z.enum(ORDER_STATES), time: timestamp })),
      events: z.array(trackingEventSchema),
    }),
    refusals: { notFound },
  }),
  getPickList: query({
    summary: "Sums unshipped orders by SKU, and lists their buyers' notes",
    access: 'merchant',
    input: batch,
    output: z.object({
      orderCount: z.int(),
      items: z.array(
        z.object({
          skuId: id,
          productId: id,
          title: z.string(),
          variant: z.string(),
          itemCode: z.string(),
          image: z.string(),
          qty: z.int(),
        }),
      ),
      notes: z.array(
        z.object({ orderId: id, number: z.string(), recipientName: z.string(), note: z.string() }),
      ),
    }),
    refusals: { notFound },
    ...batchTransport,
  }),
  acceptOrders: command({
    summary: 'Accepts those of the orders that are still new',
    access: 'merchant',
    input: batch,
    output: z.object({ accepted: z.int() }),
    refusals: { notFound },
    ...batchTransport,
  }),
  cancelMerchantOrder: command({
    summary: 'Cancels an unshipped order as out of stock, and refunds the buyer',
    access: 'merchant',
    input: byOrderId,
    output: nothing,
    refusals: { notFound, orderMoved },
  }),
  addTracking: command({
    summary: 'Ships an order under a tracking number, adds a tracking event to it, or does both',
    access: 'merchant',
    input: trackingEventInput
      .extend({
        orderId: id,
        trackingNo: trackingNumber.optional(),
        carrier: optionalCarrier,
      })
      .refine(
        ({ trackingNo, kind, text }) => trackingNo ?? kind ?? text,
        'Give a tracking number, a kind or a text',
      ),
    output: nothing,
    refusals: { notFound, orderMoved, sharedNumber, eventInFuture },
  }),
  addTrackingEvents: command({
    summary: 'Adds one tracking event to each of the orders that is on its way',
    access: 'merchant',
    input: trackingEventInput.required({ kind: true }).extend({ orderIds }),
    output: z.object({ added: z.int() }),
    refusals: { notFound, eventInFuture },
    ...batchTransport,
  }),
  listUncollectedOrders: query({
    summary: `Gives up to ${MAX_BATCH_ORDERS} orders shipped in the last 24 hours that have no tracking event`,
    access: 'merchant',
    input: nothing,
    output: z.object({ orderIds: z.array(id) }),
  }),
  correctTracking: command({
    summary: "Replaces a shipped order's carrier and number, until delivery",
    access: 'merchant',
    input: shipment,
    output: nothing,
    refusals: { notFound, orderMoved, sharedNumber },
  }),
  exportOrders: action({
    summary: "Writes orders as xlsx for the carrier's system, and accepts the new ones among them",
    access: 'merchant',
    input: batch,
    output: printout,
    refusals: { notFound, nothingToShip },
    ...batchTransport,
  }),
  printLabels: action({
    summary: 'Writes confidential labels as one PDF, and accepts the new orders among them',
    access: 'merchant',
    input: batch,
    output: printout,
    refusals: { notFound, nothingToShip },
    ...batchTransport,
  }),
  previewShipments: query({
    summary:
      'Reads order and tracking numbers from a spreadsheet, and gives the outcome of each row',
    access: 'merchant',
    input: z.object({ source: sheetSource, replacing }),
    output: z.object({
      rows: z.array(shipmentRowSchema),
      /** Rows that give a shipped order another number, which only `replacing` applies. */
      replaceable: z.int(),
    }),
    refusals: sheetRefusals,
    ...sheetTransport,
  }),
  shipOrders: command({
    summary: 'Ships the rows of a preview. Each is judged again, and a bad one stops no other',
    access: 'merchant',
    input: z.object({
      shipments: z.array(shipment.extend({ returnId })).min(1).max(MAX_BATCH_ORDERS),
      replacing,
    }),
    output: z.object({
      shipped: z.int(),
      replaced: z.int(),
      skipped: z.array(z.object({ orderId: id, returnId, outcome: z.enum(SHIPMENT_OUTCOMES) })),
    }),
    refusals: { notFound },
    ...batchTransport,
  }),
};
