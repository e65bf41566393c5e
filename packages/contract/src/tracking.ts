import {
  CARRIERS,
  isTrackingNumber,
  MAX_TRACKING_LENGTH,
  tidyNumber,
} from '@huoyuan/domain/carriers';
import { TRACKING_KINDS } from '@huoyuan/domain/tracking';
import { z } from 'zod';
import type { RefusalSpec } from './endpoint';
import { text, timestamp } from './fields';

export const carrier = z.enum(CARRIERS);

export const optionalCarrier = carrier
  .optional()
  .describe('Left out, it is suggested from the number');

/** As typed: spaces, hyphens, letter case and full-width digits are tidied away. */
export const trackingNumber = z
  .string()
  .max(2 * MAX_TRACKING_LENGTH, { abort: true })
  .overwrite(tidyNumber)
  .refine(isTrackingNumber, 'Not a tracking number');

const MAX_EVENT_LOCATION = 60;
const MAX_EVENT_TEXT = 500;

/** An event as a merchant enters it. The kind is inferred from the text, and the time is now, unless given. */
export const trackingEventInput = z.object({
  kind: z.enum(TRACKING_KINDS).optional(),
  time: z.iso.datetime({ offset: true }).optional(),
  location: text(MAX_EVENT_LOCATION).default(''),
  text: text(MAX_EVENT_TEXT).default(''),
});
export type TrackingEventInput = z.output<typeof trackingEventInput>;

export const eventInFuture = {
  message: 'The event has not happened yet',
  status: 422,
} satisfies RefusalSpec;

/** An event in the merchant's own words, for him and the reseller. It is never for customers. */
export const trackingEventSchema = z.object({
  kind: z.enum(TRACKING_KINDS),
  time: timestamp,
  location: z.string(),
  text: z.string(),
});

export const sharedNumber = { message: 'This number is on a parcel for another recipient' };
