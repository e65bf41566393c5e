import { LANGUAGES } from '@huoyuan/domain/language';
import { normaliseLogin } from '@huoyuan/domain/login';
import { MAX_PRICE } from '@huoyuan/domain/money';
import { z } from 'zod';

/** The input or output of an endpoint that has nothing to say. */
export const nothing = z.object({});

/** Lower-cased, so that an id from a request equals the same id read from a row. */
export const id = z.uuid().toLowerCase();

/** An amount of CNY in a reply. */
export const cents = z.int();

/** A price that somebody sets. */
export const price = z.int().min(1).max(MAX_PRICE);

export const MAX_QUANTITY = 9999;
export const quantity = z.int().min(1).max(MAX_QUANTITY);

/** A moment in a reply. Handlers give a `Date` or PostgreSQL's JSON text; callers get UTC ISO. */
export const timestamp = z
  .custom<Date | string>()
  .transform((moment) => new Date(moment).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text that a user typed, trimmed. Every free-text input is one of these. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'Holds a character that cannot be stored');
}

export const mobilePhone = z.string().regex(/^1\d{10}$/, 'Not an 11-digit mobile number');

/** A mobile number as typed: spaces, hyphens and +86 are tidied away. */
export const typedPhone = text(30).overwrite(normaliseLogin).pipe(mobilePhone);

/** A spreadsheet or PDF that the server made. */
export const fileSchema = z.object({ name: z.string(), mediaType: z.string(), base64: z.string() });
export type EncodedFile = z.output<typeof fileSchema>;

export const PAGE_SIZE = 20;

/** One page of a list. Pass `nextCursor` back as `cursor` until it is null. */
export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The language in which the server writes a message or a file. */
export const language = z.enum(LANGUAGES);

/** Whether the caller may take an action now: "allowed", or the reason why not. */
export function allowedUnless<const Reason extends string>(
  reasons: readonly Reason[],
): z.ZodLiteral<'allowed' | Reason> {
  return z.literal(['allowed', ...reasons]);
}
