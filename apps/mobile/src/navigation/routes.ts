import type { AccountRoutes } from '../features/account/routes';
import type { AddressesRoutes } from '../features/addresses/routes';
import type { CartRoutes } from '../features/cart/routes';
import type { CatalogueRoutes } from '../features/catalogue/routes';
import type { CheckoutRoutes } from '../features/checkout/routes';
import type { ForwardingRoutes } from '../features/forwarding/routes';
import type { GroupsRoutes } from '../features/groups/routes';
import type { InboxRoutes } from '../features/inbox/routes';
import type { ListingRoutes } from '../features/listing/routes';
import type { LiveRoutes } from '../features/live/routes';
import type { LogisticsRoutes } from '../features/logistics/routes';
import type { OrdersRoutes } from '../features/orders/routes';
import type { PasteOrdersRoutes } from '../features/paste-orders/routes';
import type { PrivacyRoutes } from '../features/privacy/routes';
import type { ReportsRoutes } from '../features/reports/routes';
import type { ReturnsRoutes } from '../features/returns/routes';
import type { SelectionRoutes } from '../features/selection/routes';
import type { ShippingRoutes } from '../features/shipping/routes';
import type { StorefrontRoutes } from '../features/storefront/routes';

/** Every screen, with the ids that it is opened on. */
export type Routes = AccountRoutes &
  AddressesRoutes &
  CartRoutes &
  CatalogueRoutes &
  CheckoutRoutes &
  ForwardingRoutes &
  GroupsRoutes &
  InboxRoutes &
  ListingRoutes &
  LiveRoutes &
  LogisticsRoutes &
  OrdersRoutes &
  PasteOrdersRoutes &
  PrivacyRoutes &
  ReportsRoutes &
  ReturnsRoutes &
  SelectionRoutes &
  ShippingRoutes &
  StorefrontRoutes;
