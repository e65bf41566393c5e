import { z } from 'zod';
import { command, query } from '../endpoint';
import { id, nothing, pageOf, text, timestamp } from '../fields';
import { notFound } from '../problems';
import { productCardSchema } from './catalogue';

export const MAX_LIVE_TITLE_LENGTH = 40;
export const MAX_PINNED_PRODUCTS = 20;
export const PRODUCTS_PER_LIVE_CARD = 3;
export const MAX_BLOCKED_VIEWERS = 1000;

/** Viewers are three to four keyframe intervals behind, so Go Live warns above this. */
export const LONG_KEYFRAME_SECONDS = 2;

export const liveSetupSchema = z.object({
  title: text(MAX_LIVE_TITLE_LENGTH).min(1),
  /** In the order shown. The first is the one that the host is presenting. */
  pinnedProductIds: z.array(id).max(MAX_PINNED_PRODUCTS),
});

const encoderFaultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unsupportedCodec'), codec: z.string() }),
  z.object({ kind: z.literal('keyframesTooRare') }),
  z.object({ kind: z.literal('damaged') }),
]);
export type EncoderFault = z.output<typeof encoderFaultSchema>;

const encoderSchema = z.object({
  serverUrl: z.string(),
  streamKey: z.string(),
  state: z.enum(['absent', 'connected', 'streaming']),
  keyframeSeconds: z.number().nullable(),
  /** Why the last encoder was turned away, until one sends usable video. */
  fault: encoderFaultSchema.nullable(),
});
export type Encoder = z.output<typeof encoderSchema>;

const ownLiveSessionSchema = z.object({
  id,
  title: z.string(),
  state: z.enum(['scheduled', 'live', 'ended']),
  pinnedProducts: z.array(productCardSchema),
  viewers: z.int(),
  likes: z.int(),
  startedAt: timestamp.nullable(),
  endedBy: z.enum(['host', 'silence', 'operator']).nullable(),
  /** Null once the stream has ended, and its key with it. */
  encoder: encoderSchema.nullable(),
});
export type OwnLiveSession = z.output<typeof ownLiveSessionSchema>;

const liveCardSchema = z.object({
  id,
  title: z.string(),
  shopName: z.string(),
  viewers: z.int(),
  likes: z.int(),
  /** The first few. */
  pinnedProducts: z.array(productCardSchema),
});
export type LiveCard = z.output<typeof liveCardSchema>;

const liveRoomSchema = z.object({
  shopName: z.string(),
  hostId: id,
  playbackUrl: z.string().describe('The HLS playlist, relative to the address of this server'),
  blocked: z.array(z.object({ userId: id, name: z.string() })),
});
export type LiveRoom = z.output<typeof liveRoomSchema>;

export const REPORT_REASONS = ['fraud', 'counterfeit', 'abuse', 'indecent', 'spam'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const session = z.object({ sessionId: id });
const messageNumber = z.int32().min(1);

const ended = { message: 'Stream ended' };
const shopSuspended = { message: 'A suspended shop cannot go live' };

export const liveEndpoints = {
  getOwnLiveSession: query({
    summary: "The shop's latest stream, with its credentials and the state of its encoder",
    access: 'merchant',
    input: nothing,
    output: z.object({ session: ownLiveSessionSchema.nullable() }),
  }),
  createLiveSession: command({
    summary: 'Schedule a stream, which gives it a key',
    access: 'merchant',
    input: liveSetupSchema,
    output: session,
    refusals: {
      notFound,
      shopSuspended,
      alreadyOpen: { message: 'The shop has a stream that has not ended' },
    },
  }),
  updateLiveSession: command({
    summary: "Change a stream's title or pinned products, also on air",
    access: 'merchant',
    input: session.extend(liveSetupSchema.partial().shape),
    output: nothing,
    refusals: { notFound, ended },
  }),
  startLiveSession: command({
    summary: 'Open a scheduled stream to viewers',
    access: 'merchant',
    input: session,
    output: nothing,
    refusals: { notFound, ended },
  }),
  endLiveSession: command({
    summary: 'End a stream, which disconnects its encoder and voids its key',
    access: 'merchant',
    input: session,
    output: nothing,
    refusals: { notFound },
  }),
  listLiveSessions: query({
    summary: 'The streams on air, newest first',
    access: 'member',
    input: z.object({ cursor: id.optional() }),
    output: pageOf(liveCardSchema),
  }),
  getLiveRoom: query({
    summary: "A stream's video address, and whom the caller has blocked",
    access: 'member',
    input: session,
    output: liveRoomSchema,
    refusals: { notFound },
  }),
  getChatToken: query({
    summary: "A token that opens a stream's chat socket within a minute",
    access: 'member',
    input: session,
    output: z.object({ token: z.string() }),
    refusals: { notFound },
  }),
  muteViewer: command({
    summary: 'Mute the author of a chat message for the rest of the stream, or unmute her',
    access: 'merchant',
    input: session.extend({ messageNumber, muted: z.boolean() }),
    output: nothing,
    refusals: { notFound },
  }),
  blockViewer: command({
    summary: 'Block the author of a chat message, in every room',
    access: 'member',
    input: session.extend({ messageNumber }),
    output: nothing,
    refusals: {
      notFound,
      tooManyBlocked: { message: `At most ${MAX_BLOCKED_VIEWERS} people can be blocked` },
    },
  }),
  unblockViewer: command({
    summary: 'Lift a block',
    access: 'member',
    input: z.object({ userId: id }),
    output: nothing,
    refusals: { notFound },
  }),
  reportLive: command({
    summary: 'Report a stream, or one of its chat messages, to the operator',
    access: 'member',
    input: session.extend({
      messageNumber: messageNumber.optional(),
      reason: z.enum(REPORT_REASONS),
    }),
    output: nothing,
    refusals: { notFound },
  }),
};
