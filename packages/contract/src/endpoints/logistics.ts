import { STEP_KINDS } from '@huoyuan/domain/customer-parcel';
import { z } from 'zod';
import { query } from '../endpoint';
import { id, language, timestamp } from '../fields';
import { notFound } from '../problems';
import { carrier } from '../tracking';
import { byCheckoutId } from './checkout';

// These schemas are allow-lists of what may reach a reseller's customer. They have no place for a
// shop, a price, a whole phone, an address or the merchant's words about an event.

export const parcelStepSchema = z.object({
  kind: z.enum(STEP_KINDS),
  time: timestamp,
  /** Named by the region table. */
  city: z.record(language, z.string()).nullable(),
});

const addressed = z.object({
  /** Some carriers ask for the phone's ending before they show a parcel. */
  recipient: z.object({ name: z.string(), phoneEnding: z.string().max(4) }),
  items: z.array(z.object({ title: z.string(), variant: z.string(), qty: z.int() })),
});

export const customerParcelSchema = addressed.extend({
  senderName: z.string(),
  carrier,
  trackingNo: z.string(),
  /** Newest first, and ending with the shipment. */
  steps: z.tuple([parcelStepSchema], parcelStepSchema),
  /** The tracking page, which anybody with this link can open. */
  link: z.string(),
});
export type CustomerParcel = z.output<typeof customerParcelSchema>;

export const logisticsEndpoints = {
  getParcel: query({
    summary: "A shipped parcel as the reseller's customer may see it",
    access: 'reseller',
    input: z.object({
      orderId: id,
      parcelId: id.optional().describe("An exchange's id. Left out, it is the order's own parcel"),
    }),
    output: customerParcelSchema,
    refusals: { notFound },
  }),

  getCheckoutTracking: query({
    summary: "The tracking numbers of a checkout's orders, as customers may see them",
    access: 'reseller',
    input: byCheckoutId,
    output: z.object({
      /** Cancelled orders are left out. An unshipped one has no carrier and no number. */
      orders: z.array(
        addressed.extend({
          carrier: carrier.nullable(),
          trackingNo: z.string().nullable(),
          /** A shipped exchange follows its order. */
          isExchange: z.boolean(),
        }),
      ),
    }),
    refusals: { notFound },
  }),
};
