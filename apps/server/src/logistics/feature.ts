import { servePage } from '../http/serve-page';
import type { Feature } from '../kernel/feature';
import { getCheckoutTracking } from './get-checkout-tracking';
import { getParcel } from './get-parcel';
import { trackingPage } from './tracking-page';

export const logistics = {
  handlers: { getParcel, getCheckoutTracking },
  routes: (app, services) => servePage(app, services, trackingPage),
} satisfies Feature;
