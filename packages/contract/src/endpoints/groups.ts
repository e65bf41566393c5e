import { GROUP_OBSTACLES, GROUP_STATES } from '@huoyuan/domain/group-buy';
import { z } from 'zod';
import { addressSchema } from '../address';
import { command, query } from '../endpoint';
import { allowedUnless, cents, id, pageOf, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { openCheckoutRefusals } from './checkout';

const terms = {
  productId: id,
  title: z.string(),
  thumbnailPath: z.string(),
  price: cents.describe('What the SKU costs outside a group'),
  groupPrice: cents,
  targetSize: z.int(),
};

const offerSchema = z.object(terms);
export type MallOffer = z.output<typeof offerSchema>;

const groupSchema = z.object({
  ...terms,
  id,
  variant: z.string(),
  state: z.enum(GROUP_STATES),
  members: z.array(z.string()).describe('The display names of those who have paid, in order'),
  expiresAt: timestamp,
  now: timestamp,
  inviteUrl: z.string(),
  myPlace: z
    .object({
      checkoutId: id,
      isPaid: z.boolean(),
      recipientName: z.string().nullable().describe('Null once the group has ended'),
      orderId: id.nullable(),
    })
    .nullable(),
  actions: z.object({
    join: allowedUnless(GROUP_OBSTACLES.join),
    invite: allowedUnless(GROUP_OBSTACLES.invite),
  }),
});
export type Group = z.output<typeof groupSchema>;

/** All that the invite page can show. It has no room for a shop, a member or the SKU's own price. */
export const invitationSchema = groupSchema
  .pick({ id: true, title: true, variant: true, groupPrice: true, state: true, expiresAt: true })
  .extend({
    imagePath: z.string(),
    placesLeft: z.int(),
    join: allowedUnless(GROUP_OBSTACLES.invite),
  });
export type Invitation = z.output<typeof invitationSchema>;

const placeQuoteSchema = z.object({
  address: addressSchema,
  groupPrice: cents,
  shippingFee: cents,
  total: cents,
  returnsAllowed: z.boolean(),
  dispatchHours: z.int(),
  fingerprint: z.string(),
});
export type PlaceQuote = z.output<typeof placeQuoteSchema>;

const inNewGroup = z.object({ skuId: id, addressId: id });
const inOpenGroup = z.object({ groupId: id, addressId: id });
const asQuoted = { fingerprint: text(64) };

const quoteRefusals = {
  notFound,
  notOnSale: { message: 'These goods are not offered to groups' },
};

const takingAPlace = {
  access: 'reseller',
  output: z.object({ groupId: id, checkoutId: id }),
  refusals: {
    ...quoteRefusals,
    ...openCheckoutRefusals,
    soldOut: { message: 'These goods are sold out' },
    alreadyJoined: { message: 'You have already joined this group' },
    placeUnpaid: { message: 'You already hold an unpaid place in a group for these goods' },
    groupClosed: { message: 'This group is full or has expired' },
    quoteChanged: {
      message: 'A price, fee or term has changed',
      details: z.object({ quote: placeQuoteSchema }),
    },
  },
} as const;

export const groupsEndpoints = {
  listGroupOffers: query({
    summary: 'Products on which a group can be started, each with its cheapest offer',
    access: 'reseller',
    input: z.object({ cursor: id.optional() }),
    output: pageOf(offerSchema),
  }),

  listGroups: query({
    summary: 'Groups that look for members, that she joined, or where she has yet to pay',
    access: 'reseller',
    input: z.object({ scope: z.enum(['open', 'mine', 'unpaid']), cursor: id.optional() }),
    output: pageOf(groupSchema),
  }),

  getGroup: query({
    summary: 'A group with its members, and her place in it',
    access: 'reseller',
    input: z.object({ groupId: id }),
    output: groupSchema,
    refusals: { notFound },
  }),

  quoteGroupPlace: query({
    summary: 'What a place in a new or an open group costs, sent to this address',
    access: 'reseller',
    input: z.union([inOpenGroup, inNewGroup]),
    output: placeQuoteSchema,
    refusals: quoteRefusals,
  }),

  startGroupBuy: command({
    ...takingAPlace,
    summary: "Open a group on a SKU's offer and hold its first place, to be paid like any checkout",
    input: inNewGroup.extend(asQuoted),
  }),

  joinGroupBuy: command({
    ...takingAPlace,
    summary: 'Hold a place in a group. She counts as a member once its checkout is paid',
    input: inOpenGroup.extend(asQuoted),
  }),
};
