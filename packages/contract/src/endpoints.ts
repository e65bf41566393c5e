import { accountsEndpoints } from './endpoints/accounts';
import { addressesEndpoints } from './endpoints/addresses';
import { cartEndpoints } from './endpoints/cart';
import { catalogueEndpoints } from './endpoints/catalogue';
import { checkoutEndpoints } from './endpoints/checkout';
import { forwardingEndpoints } from './endpoints/forwarding';
import { groupsEndpoints } from './endpoints/groups';
import { inboxEndpoints } from './endpoints/inbox';
import { listingEndpoints } from './endpoints/listing';
import { liveEndpoints } from './endpoints/live';
import { logisticsEndpoints } from './endpoints/logistics';
import { mediaEndpoints } from './endpoints/media';
import { orderImportEndpoints } from './endpoints/order-import';
import { ordersEndpoints } from './endpoints/orders';
import { paymentsEndpoints } from './endpoints/payments';
import { privacyEndpoints } from './endpoints/privacy';
import { reportsEndpoints } from './endpoints/reports';
import { returnsEndpoints } from './endpoints/returns';
import { selectionEndpoints } from './endpoints/selection';
import { shippingEndpoints } from './endpoints/shipping';
import { storefrontEndpoints } from './endpoints/storefront';

/** The whole API, served at `POST /api/<name>`. Installed phones depend on it: change it by adding. */
export const endpoints = {
  ...accountsEndpoints,
  ...addressesEndpoints,
  ...cartEndpoints,
  ...catalogueEndpoints,
  ...checkoutEndpoints,
  ...forwardingEndpoints,
  ...groupsEndpoints,
  ...inboxEndpoints,
  ...listingEndpoints,
  ...liveEndpoints,
  ...logisticsEndpoints,
  ...mediaEndpoints,
  ...orderImportEndpoints,
  ...ordersEndpoints,
  ...paymentsEndpoints,
  ...privacyEndpoints,
  ...reportsEndpoints,
  ...returnsEndpoints,
  ...selectionEndpoints,
  ...shippingEndpoints,
  ...storefrontEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export const endpointNames = Object.keys(endpoints) as EndpointName[];
