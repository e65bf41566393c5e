import { ORDER_ACTORS } from '@huoyuan/domain/order-states';
import { ACTION_OBSTACLES, RETURN_ACTIONS } from '@huoyuan/domain/return-actions';
import {
  RETURN_KINDS,
  RETURN_OBSTACLES,
  RETURN_STAGES,
  RETURN_STATES,
} from '@huoyuan/domain/returns';
import { z } from 'zod';
import { postalAddressSchema } from '../address';
import { action, command, query, type RefusalSpec } from '../endpoint';
import {
  allowedUnless,
  cents,
  fileSchema,
  id,
  nothing,
  pageOf,
  quantity,
  text,
  timestamp,
} from '../fields';
import { byOrderId, soldGoodsSchema } from '../order';
import { notFound } from '../problems';
import {
  carrier,
  eventInFuture,
  optionalCarrier,
  sharedNumber,
  trackingEventInput,
  trackingEventSchema,
  trackingNumber,
} from '../tracking';
import { imageFile, imageKey, uploadGrant, uploadsMissing } from './media';

export const MAX_RETURN_PHOTOS = 6;
export const MAX_RETURN_REASON = 200;
export const MAX_PRINTED_EXCHANGES = 100;

const parcelSchema = z.object({ carrier, trackingNo: z.string() });

/** Both parties read it, so it has no place for her resale price. */
const returnSchema = z.object({
  id,
  number: z.string(),
  orderId: id,
  /** An exchange whose variant has no stock on approval reads `refund` from then on. */
  kind: z.enum(RETURN_KINDS),
  state: z.enum(RETURN_STATES),
  actions: z.record(z.enum(RETURN_ACTIONS), allowedUnless(ACTION_OBSTACLES)),
  recipient: postalAddressSchema,
  goods: soldGoodsSchema,
  qty: z.int(),
  /** What a refund of it comes to. */
  amount: cents,
  reason: z.string(),
  rejectionReason: z.string().nullable(),
  disputeReason: z.string().nullable(),
  photoCount: z.int(),
  exchangeVariant: z.string().nullable(),
  /** The stock of that variant while the exchange awaits approval, and otherwise null. */
  exchangeStock: z.int().nullable(),
  returnParcel: parcelSchema.nullable(),
  exchangeParcel: parcelSchema.nullable(),
  createdAt: timestamp,
  /** The deadline of its present step. Null once it is closed. */
  dueAt: timestamp.nullable(),
});
export type ReturnRequest = z.output<typeof returnSchema>;

const returnDetailSchema = returnSchema.extend({
  /** Signed paths, which last for at least an hour. */
  photos: z.array(z.string()),
  /** It reveals the supplier: null before approval, and for anybody but the reseller. */
  returnAddress: postalAddressSchema.nullable(),
  /** Newest first, as are the `events` of the exchange's parcel. */
  history: z.array(
    z.object({ state: z.enum(RETURN_STATES), actor: z.enum(ORDER_ACTORS), time: timestamp }),
  ),
  events: z.array(trackingEventSchema),
});
export type ReturnDetail = z.output<typeof returnDetailSchema>;

const returnableLineSchema = soldGoodsSchema.extend({
  id,
  verdict: allowedUnless(RETURN_OBSTACLES),
  qtyLeft: z.int(),
  /** What it can be exchanged for. */
  variants: z.array(z.object({ id, variant: z.string(), stock: z.int() })),
});
export type ReturnableLine = z.output<typeof returnableLineSchema>;

export const returnInput = z
  .object({
    orderId: id,
    lineId: id,
    kind: z.enum(RETURN_KINDS).default('refund'),
    exchangeSkuId: id.optional(),
    qty: quantity,
    reason: text(MAX_RETURN_REASON).default(''),
    photoKeys: z.array(imageKey).max(MAX_RETURN_PHOTOS).default([]),
  })
  .refine(({ kind, exchangeSkuId }) => (kind === 'exchange') === (exchangeSkuId !== undefined), {
    path: ['exchangeSkuId'],
    error: 'An exchange names the variant wanted, and a refund names none',
  });

export const rejectionInput = z.object({ reason: text(MAX_RETURN_REASON).min(1) });

const byReturnId = z.object({ returnId: id });

const numbered = byReturnId.extend({
  trackingNo: trackingNumber,
  carrier: optionalCarrier,
});

const returnMoved = {
  message: 'The request does not allow this now',
  details: z.object({ reason: z.enum(ACTION_OBSTACLES) }),
} satisfies RefusalSpec;

const step = { input: byReturnId, output: nothing, refusals: { notFound, returnMoved } };

const printout = {
  access: 'merchant',
  input: z.object({
    returnId: id
      .optional()
      .describe(`Left out, it means the ${MAX_PRINTED_EXCHANGES} unsent exchanges due first`),
  }),
  output: z.object({ file: fileSchema, count: z.int() }),
  refusals: { notFound, nothingToSend: { message: 'There is no exchange to send' } },
  timeoutMs: 60_000,
} as const;

export const returnsEndpoints = {
  getOrderReturns: query({
    summary: "Says what of an order can be returned, or why not, and lists the order's requests",
    access: 'member',
    input: byOrderId,
    output: z.object({
      verdict: allowedUnless(RETURN_OBSTACLES),
      /** Null until delivery. */
      windowEndsAt: timestamp.nullable(),
      lines: z.array(returnableLineSchema),
      /** Newest first. */
      requests: z.array(returnSchema),
    }),
    refusals: { notFound },
  }),
  getReturn: query({
    summary: 'Gives a request with its photos, history and tracking',
    access: 'member',
    input: byReturnId,
    output: returnDetailSchema,
    refusals: { notFound },
  }),
  listReturns: query({
    summary: "Lists the shop's requests: open ones oldest first, closed ones newest first",
    access: 'merchant',
    input: z.object({ stage: z.enum(RETURN_STAGES), cursor: id.optional() }),
    output: pageOf(returnSchema),
  }),
  countOpenReturns: query({
    summary: "Counts the shop's open requests, by stage",
    access: 'merchant',
    input: nothing,
    output: z.object({ toAnswer: z.int(), toReceive: z.int(), toSend: z.int() }),
  }),

  requestReturnUpload: action({
    summary: 'Gives a short-lived signed address for a private photo of goods to return',
    access: 'reseller',
    input: z.object({ orderId: id, file: imageFile }),
    output: uploadGrant,
    refusals: { notFound },
  }),
  requestReturn: command({
    summary: 'Asks for a refund or an exchange of units of one order line',
    access: 'reseller',
    input: returnInput,
    output: byReturnId,
    refusals: {
      notFound,
      uploadsMissing,
      notReturnable: {
        message: 'These goods cannot be returned',
        details: z.object({ reason: z.enum(RETURN_OBSTACLES) }),
      },
      tooManyUnits: {
        message: 'Fewer units are left to return',
        details: z.object({ qtyLeft: z.int() }),
      },
      variantNotOffered: { message: 'An exchange is for a variant on offer at the same price' },
      tooManyRequests: { message: 'This order has had too many requests' },
    },
  }),
  withdrawReturn: command({
    ...step,
    summary: 'Withdraws a request, until its goods are sent back',
    access: 'reseller',
  }),
  sendReturn: command({
    ...step,
    summary: "Gives the return parcel's tracking number, or corrects it",
    access: 'reseller',
    input: numbered,
  }),

  approveReturn: command({
    ...step,
    summary: "Approves a request, and reserves an exchange's stock",
    access: 'merchant',
    input: byReturnId.extend({
      unlessShort: z
        .boolean()
        .optional()
        .describe('Refuses an exchange that is short of stock, which otherwise becomes a refund'),
    }),
    refusals: {
      ...step.refusals,
      exchangeShort: { message: 'There is too little stock for this exchange' },
    },
  }),
  rejectReturn: command({
    ...step,
    summary: 'Rejects a new request',
    access: 'merchant',
    input: byReturnId.extend(rejectionInput.shape),
  }),
  disputeReturn: command({
    ...step,
    summary: 'Asks the operator to judge a return parcel, and puts off its automatic receipt once',
    access: 'merchant',
    input: byReturnId.extend(rejectionInput.shape),
  }),
  receiveReturn: command({
    ...step,
    summary: 'Marks the goods as back, which refunds any request but an exchange',
    access: 'merchant',
  }),
  refundReturn: command({
    ...step,
    summary: 'Refunds a received exchange in place of sending it. The buyer may once it is late',
    access: 'member',
  }),
  sendExchange: command({
    ...step,
    summary: 'Ships an exchange under a tracking number, or corrects the number until delivery',
    access: 'merchant',
    input: numbered,
    refusals: { ...step.refusals, sharedNumber },
  }),
  addExchangeTracking: command({
    ...step,
    summary: "Adds a tracking event to an exchange's parcel",
    access: 'merchant',
    input: byReturnId
      .extend(trackingEventInput.shape)
      .refine(({ kind, text }) => kind ?? text, 'Give a kind or a text'),
    refusals: { ...step.refusals, eventInFuture },
  }),
  exportExchanges: query({
    ...printout,
    summary: "Writes exchanges as xlsx for the carrier's system",
  }),
  printExchangeLabels: query({
    ...printout,
    summary: "Writes exchanges' confidential labels as one PDF",
  }),
};
