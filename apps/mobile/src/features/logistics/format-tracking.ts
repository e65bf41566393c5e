import { type Carrier, CARRIER_NAMES } from '@huoyuan/domain/carriers';
import type { Language } from '@huoyuan/domain/language';

/** A parcel's number after its carrier's name. It is empty until the parcel is shipped. */
export function formatTracking(
  { carrier, trackingNo }: { carrier: Carrier | null; trackingNo: string | null },
  language: Language,
): string {
  return carrier && trackingNo ? `${CARRIER_NAMES[carrier][language]} ${trackingNo}` : '';
}
