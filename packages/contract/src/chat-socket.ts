import { z } from 'zod';
import { productCardSchema } from './endpoints/catalogue';
import { id, text } from './fields';

export const CHAT_SOCKET_PATH = '/socket/chat';

export const MAX_CHAT_LENGTH = 100;

/** How many messages a phone shows, and so how far back the server can fill a gap. */
export const KEPT_MESSAGES = 500;

/** Likes beyond this many a second from one viewer are not counted. */
export const MAX_LIKES_PER_SECOND = 10;

/** A post that is sent again under the same id is stored once. */
export const chatPostSchema = z.object({
  type: z.literal('post'),
  id,
  // Line breaks would let one message cover the video.
  text: text(MAX_CHAT_LENGTH)
    .min(1)
    .overwrite((typed) => typed.replace(/\s+/g, ' ')),
});
export type ChatPost = z.output<typeof chatPostSchema>;

/** What a phone sends. `hello` comes first, and only once. */
export const chatRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    token: z.string(),
    /** After a drop, the number of the last message received. Without it, recent ones are sent. */
    after: z.int().optional(),
  }),
  chatPostSchema,
  z.object({ type: z.literal('like') }),
]);
export type ChatRequest = z.output<typeof chatRequestSchema>;

const chatMessageSchema = z.object({
  /** Rises within a room, in the order in which everyone sees the messages. */
  number: z.int(),
  id,
  authorId: id,
  authorName: z.string(),
  text: z.string(),
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

const roomStatusSchema = z.object({
  viewers: z.int(),
  likes: z.int(),
  hasVideo: z.boolean(),
  hasEnded: z.boolean(),
});
export type RoomStatus = z.output<typeof roomStatusSchema>;

const roomDetailsSchema = z.object({
  title: z.string(),
  pinnedProducts: z.array(productCardSchema),
  mutedIds: z.array(id),
});
export type RoomDetails = z.output<typeof roomDetailsSchema>;

const roomEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('messageAdded'), message: chatMessageSchema }),
  /** In a crowd, only the latest arrival or departure of each batch is named. */
  z.object({ type: z.enum(['participantJoined', 'participantLeft']), name: z.string() }),
  z.object({ type: z.literal('statusChanged'), status: roomStatusSchema }),
  z.object({ type: z.literal('detailsChanged'), details: roomDetailsSchema }),
  /** Ends the first frame: the phone is up to date, and may post. */
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('postRefused'),
    id,
    reason: z.enum(['ended', 'muted', 'rateLimited', 'alreadyPosted']),
  }),
]);
export type RoomEvent = z.output<typeof roomEventSchema>;
export type Participation = Extract<RoomEvent, { name: string }>;
export type PostRefusal = Extract<RoomEvent, { type: 'postRefused' }>['reason'];

/**
 * What the server sends: a batch of events, or an empty one as a heartbeat. An event that only a
 * newer server knows reads as null.
 */
export const chatFrameSchema = z.array(roomEventSchema.nullable().catch(null));
