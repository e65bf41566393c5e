import { BUYER_OBSTACLES, BUYER_STAGES } from '@huoyuan/domain/buyer-orders';
import { CHECKOUT_OBSTACLES } from '@huoyuan/domain/checkout';
import { CANCEL_REASONS, ORDER_ACTORS, ORDER_STATES } from '@huoyuan/domain/order-states';
import { z } from 'zod';
import { postalAddressSchema } from '../address';
import { command, query } from '../endpoint';
import { allowedUnless, cents, id, nothing, pageOf, timestamp } from '../fields';
import { byOrderId, orderLineSchema } from '../order';
import { notFound } from '../problems';
import { carrier, trackingEventSchema } from '../tracking';
import { addressInput } from './addresses';
import { parcelStepSchema } from './logistics';
import { orderSearch } from './shipping';

const lineSchema = orderLineSchema.extend({ productId: id, resalePrice: cents });

const orderSchema = z.object({
  id,
  number: z.string(),
  checkoutId: id,
  shopName: z.string(),
  state: z.enum(ORDER_STATES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  actions: z.object({
    pay: allowedUnless(BUYER_OBSTACLES.pay),
    cancel: allowedUnless(BUYER_OBSTACLES.cancel),
    correctAddress: allowedUnless(BUYER_OBSTACLES.correctAddress),
    confirmReceipt: allowedUnless(BUYER_OBSTACLES.confirmReceipt),
    share: allowedUnless(BUYER_OBSTACLES.share),
    /** For its whole checkout, through `putBackInCart`. */
    putBack: allowedUnless(CHECKOUT_OBSTACLES.putBack),
  }),
  createdAt: timestamp,
  /** Null for an order that was never paid, as is `dispatchBy`. */
  paidAt: timestamp.nullable(),
  dispatchBy: timestamp.nullable(),
  late: z.boolean(),
  recipient: postalAddressSchema,
  lines: z.array(lineSchema),
  total: cents,
  /** What is back with her, and what is still on its way. */
  refunded: cents,
  refundPending: cents,
  carrier: carrier.nullable(),
  trackingNo: z.string().nullable(),
  /** Where the parcel is. Null until it ships. */
  latestStep: parcelStepSchema.nullable(),
});
export type Order = z.output<typeof orderSchema>;

const orderDetailSchema = orderSchema.extend({
  senderName: z.string(),
  senderPhone: z.string(),
  note: z.string(),
  shippingFee: cents,
  /** What she earns on it. Null once it is cancelled, or any of it is refunded. */
  margin: cents.nullable(),
  autoDeliverAt: timestamp.nullable(),
  /** How many orders of its checkout are not cancelled. */
  checkoutOrderCount: z.int(),
  /** Newest first, as are `events` and `refunds`. */
  history: z.array(
    z.object({ state: z.enum(ORDER_STATES), actor: z.enum(ORDER_ACTORS), time: timestamp }),
  ),
  events: z.array(trackingEventSchema),
  refunds: z.array(
    z.object({ amount: cents, createdAt: timestamp, confirmedAt: timestamp.nullable() }),
  ),
});
export type OrderDetail = z.output<typeof orderDetailSchema>;

const notAllowed = {
  message: 'The order does not allow this now',
  details: z.object({ reason: z.enum(Object.values(BUYER_OBSTACLES).flat()) }),
};

export const ordersEndpoints = {
  listOrders: query({
    summary: 'Lists her orders, newest first: all of them, or those at one stage',
    access: 'reseller',
    input: z.object({ stage: z.enum(BUYER_STAGES).optional(), cursor: id.optional() }),
    output: pageOf(orderSchema),
  }),

  searchOrders: query({
    summary: 'Finds her orders by customer, phone ending, product, or order or tracking number',
    access: 'reseller',
    input: orderSearch,
    output: pageOf(orderSchema),
  }),

  countOpenOrders: query({
    summary: 'Counts her orders that still wait for something, by stage',
    access: 'reseller',
    input: nothing,
    output: z.object({ unpaid: z.int(), toShip: z.int(), shipped: z.int(), returns: z.int() }),
  }),

  getOrder: query({
    summary: 'Gives an order with its history, tracking events and refunds',
    access: 'reseller',
    input: byOrderId,
    output: orderDetailSchema,
    refusals: { notFound },
  }),

  cancelOrder: command({
    summary: 'Cancels and refunds a paid order that is not yet accepted, or is late and unshipped',
    access: 'reseller',
    input: byOrderId,
    output: nothing,
    refusals: { notFound, notAllowed },
  }),

  correctOrderAddress: command({
    summary: "Replaces an order's address, until the merchant accepts it",
    access: 'reseller',
    input: byOrderId.extend({ address: addressInput }),
    output: nothing,
    refusals: {
      notFound,
      notAllowed,
      feeWouldChange: {
        message: 'That address has another shipping fee',
        details: z.object({ shippingFee: cents }),
      },
    },
  }),

  confirmReceipt: command({
    summary: 'Marks a shipped order as delivered, which starts its return window',
    access: 'reseller',
    input: byOrderId,
    output: nothing,
    refusals: { notFound, notAllowed },
  }),
};
