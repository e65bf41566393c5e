import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Settings } from '../settings';

const TRACKING_PREFIX = '/p/t';
export const TRACKING_PATH = `${TRACKING_PREFIX}/:number/:key`;

/** 80 bits. A signed token would run over six lines of a chat. */
const KEY_LENGTH = 20;

export const trackingLinkSchema = z.object({
  number: z.string().regex(/^[A-Z\d]{1,32}$/),
  key: z.hex().length(KEY_LENGTH),
});

/** The order number is printed on the parcel, so it opens nothing without this. */
function keyOf({ secret }: Settings, parcelId: string): string {
  const signature = createHmac('sha256', secret).update(`trackingPage:${parcelId}`);
  return signature.digest('hex').slice(0, KEY_LENGTH);
}

export function trackingLink(settings: Settings, orderNumber: string, parcelId: string): string {
  return `${settings.publicUrl}${TRACKING_PREFIX}/${orderNumber}/${keyOf(settings, parcelId)}`;
}

/** For a key that `trackingLinkSchema` has read. */
export function keyOpens(settings: Settings, key: string, parcelId: string): boolean {
  return timingSafeEqual(Buffer.from(key), Buffer.from(keyOf(settings, parcelId)));
}
