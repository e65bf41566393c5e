import type { TrackingKind } from '@huoyuan/domain/tracking';

export interface ShippingTables {
  trackingEvents: {
    id: string;
    orderId: string;
    /** The order's id for its own parcel, and the request's id for the parcel of an exchange. */
    parcelId: string;
    kind: TrackingKind;
    time: Date;
    /** The merchant's own words, as is `text`. Neither may be shown to a customer. */
    location: string;
    text: string;
  };
}
