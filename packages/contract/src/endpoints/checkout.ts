import {
  CHECKOUT_OBSTACLES,
  CHECKOUT_STAGES,
  MAX_CHECKOUT_TOTAL,
  MAX_ORDERS_PER_CHECKOUT,
  MAX_UNPAID_CHECKOUTS,
  PAYMENT_STATES,
} from '@huoyuan/domain/checkout';
import { formatYuan } from '@huoyuan/domain/money';
import { z } from 'zod';
import { addressSchema } from '../address';
import { command, query } from '../endpoint';
import { allowedUnless, cents, id, nothing, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { addLinesRefusals, cartSkuSchema, lineIds, WHOLE_CART_BYTES } from './cart';

const totals = { total: cents, shippingFee: cents, margin: cents };

const quoteSchema = z.object({
  ...totals,
  orders: z.array(
    z.object({
      ...totals,
      address: addressSchema,
      dispatchHours: z.int(),
      lines: z.array(z.object({ id, qty: z.int(), note: z.string(), sku: cartSkuSchema })),
    }),
  ),
  /** The warning: how many of the orders pay a merchant's fee for a remote region. */
  remoteOrderCount: z.int(),
  /** Stands for every price, fee, term and address above. `confirmCheckout` takes it back. */
  fingerprint: z.string(),
});
export type Quote = z.output<typeof quoteSchema>;

export const checkoutSchema = z.object({
  id,
  total: cents,
  stage: z.enum(CHECKOUT_STAGES),
  paymentState: z.enum(PAYMENT_STATES),
  providerRef: z.string().nullable(),
  /** When it is cancelled for want of payment. */
  expiresAt: timestamp,
  now: timestamp,
  orderIds: z.array(id),
  refunded: cents,
  refundPending: cents,
  actions: z.object({
    pay: allowedUnless(CHECKOUT_OBSTACLES.pay),
    cancel: allowedUnless(CHECKOUT_OBSTACLES.cancel),
    putBack: allowedUnless(CHECKOUT_OBSTACLES.putBack),
  }),
});
export type Checkout = z.output<typeof checkoutSchema>;

export const byCheckoutId = z.object({ checkoutId: id });

const outOfStock = {
  message: 'There is not enough stock',
  details: z.object({
    shortages: z.array(z.object({ skuId: id, wanted: z.int(), available: z.int() })),
  }),
};

/** What opening a checkout can be refused with, whatever it is for. */
export const openCheckoutRefusals = {
  senderPhoneMissing: { message: 'Give a sender phone first' },
  totalTooHigh: { message: `A checkout is at most ${formatYuan(MAX_CHECKOUT_TOTAL)}` },
  tooManyUnpaid: { message: `Pay or cancel one of your ${MAX_UNPAID_CHECKOUTS} unpaid checkouts` },
};

const namedLines = z.object({ lineIds: z.array(id) });

const quoteRefusals = {
  notFound,
  outOfStock,
  recipientMissing: { message: 'Each line needs a recipient', details: namedLines },
  notOnSale: { message: 'Some goods are no longer on sale', details: namedLines },
  tooManyOrders: { message: `A checkout holds at most ${MAX_ORDERS_PER_CHECKOUT} orders` },
};

export const checkoutEndpoints = {
  quoteCheckout: query({
    summary: 'The orders, fees and total that these cart lines would make',
    access: 'reseller',
    input: z.object({ lineIds }),
    output: quoteSchema,
    refusals: quoteRefusals,
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  confirmCheckout: command({
    summary: 'Reserve the stock and make one order for each merchant and recipient, as quoted',
    access: 'reseller',
    input: z.object({ lineIds, fingerprint: text(64) }),
    output: z.object({ checkoutId: id, orderIds: z.array(id), total: cents }),
    refusals: {
      ...quoteRefusals,
      ...openCheckoutRefusals,
      quoteChanged: {
        message: 'A price, fee or term has changed',
        details: z.object({ quote: quoteSchema }),
      },
    },
    maxBodyBytes: WHOLE_CART_BYTES,
  }),

  getCheckout: query({
    summary: 'A checkout, with its payment and refunds',
    access: 'reseller',
    input: byCheckoutId,
    output: checkoutSchema,
    refusals: { notFound },
  }),

  listUnpaidCheckouts: query({
    summary: `Her checkouts that await payment, oldest first: at most ${MAX_UNPAID_CHECKOUTS}`,
    access: 'reseller',
    input: nothing,
    output: z.object({
      checkouts: z.array(
        z.object({
          id,
          total: cents,
          orderCount: z.int(),
          recipientNames: z.array(z.string()),
          expiresAt: timestamp,
        }),
      ),
    }),
  }),

  cancelCheckout: command({
    summary: 'Cancel an unpaid checkout and free its stock',
    access: 'reseller',
    input: byCheckoutId,
    output: nothing,
    refusals: { notFound, alreadyPaid: { message: 'This checkout is already paid' } },
  }),

  putBackInCart: command({
    summary: "Put a cancelled checkout's lines back in the cart, with their recipients",
    access: 'reseller',
    input: byCheckoutId,
    output: nothing,
    refusals: {
      ...addLinesRefusals,
      notCancelled: { message: 'This checkout is not cancelled' },
      alreadyPutBack: { message: 'These goods are already back in the cart' },
    },
  }),
};
