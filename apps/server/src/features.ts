import { accounts } from './accounts/feature';
import { addresses } from './addresses/feature';
import { cart } from './cart/feature';
import { catalogue } from './catalogue/feature';
import { checkout } from './checkout/feature';
import { forwarding } from './forwarding/feature';
import { groups } from './groups/feature';
import { inbox } from './inbox/feature';
import { listing } from './listing/feature';
import { live } from './live/feature';
import { logistics } from './logistics/feature';
import { media } from './media/feature';
import { orderImport } from './order-import/feature';
import { orders } from './orders/feature';
import { payments } from './payments/feature';
import { privacy } from './privacy/feature';
import { refunds } from './refunds/feature';
import { reports } from './reports/feature';
import { returns } from './returns/feature';
import { selection } from './selection/feature';
import { shipping } from './shipping/feature';
import { storefront } from './storefront/feature';
import type { Feature } from './kernel/feature';
import type { Handlers } from './kernel/handler';
import { expireReplies } from './kernel/idempotency';
import type { Job } from './kernel/jobs';
import { clearRateLimits } from './kernel/rate-limit';

export const features: Feature[] = [
  accounts,
  addresses,
  cart,
  catalogue,
  checkout,
  forwarding,
  groups,
  inbox,
  listing,
  live,
  logistics,
  media,
  orderImport,
  orders,
  payments,
  privacy,
  refunds,
  reports,
  returns,
  selection,
  shipping,
  storefront,
];

/** An endpoint without a handler stops this from compiling. */
export const handlers: Handlers = {
  ...accounts.handlers,
  ...addresses.handlers,
  ...cart.handlers,
  ...catalogue.handlers,
  ...checkout.handlers,
  ...forwarding.handlers,
  ...groups.handlers,
  ...inbox.handlers,
  ...listing.handlers,
  ...live.handlers,
  ...logistics.handlers,
  ...media.handlers,
  ...orderImport.handlers,
  ...orders.handlers,
  ...payments.handlers,
  ...privacy.handlers,
  ...reports.handlers,
  ...returns.handlers,
  ...selection.handlers,
  ...shipping.handlers,
  ...storefront.handlers,
};

export const jobs: Record<string, Job> = {
  clearRateLimits,
  expireReplies,
  ...Object.fromEntries(features.flatMap((feature) => Object.entries(feature.jobs ?? {}))),
};
