import type { ComponentType } from 'react';
import { accountScreens } from '../features/account/screens';
import { addressesScreens } from '../features/addresses/screens';
import { cartScreens } from '../features/cart/screens';
import { catalogueScreens } from '../features/catalogue/screens';
import { checkoutScreens } from '../features/checkout/screens';
import { forwardingScreens } from '../features/forwarding/screens';
import { groupsScreens } from '../features/groups/screens';
import { inboxScreens } from '../features/inbox/screens';
import { listingScreens } from '../features/listing/screens';
import { liveScreens } from '../features/live/screens';
import { logisticsScreens } from '../features/logistics/screens';
import { ordersScreens } from '../features/orders/screens';
import { pasteOrdersScreens } from '../features/paste-orders/screens';
import { privacyScreens } from '../features/privacy/screens';
import { reportsScreens } from '../features/reports/screens';
import { returnsScreens } from '../features/returns/screens';
import { selectionScreens } from '../features/selection/screens';
import { shippingScreens } from '../features/shipping/screens';
import { storefrontScreens } from '../features/storefront/screens';
import type { Routes } from '../navigation/routes';

/** A screen's props are its route's parameters. */
type Screens = {
  [Name in keyof Routes]: Routes[Name] extends undefined
    ? ComponentType
    : ComponentType<NonNullable<Routes[Name]>>;
};

export const screens: Screens = {
  ...accountScreens,
  ...addressesScreens,
  ...cartScreens,
  ...catalogueScreens,
  ...checkoutScreens,
  ...forwardingScreens,
  ...groupsScreens,
  ...inboxScreens,
  ...listingScreens,
  ...liveScreens,
  ...logisticsScreens,
  ...ordersScreens,
  ...pasteOrdersScreens,
  ...privacyScreens,
  ...reportsScreens,
  ...returnsScreens,
  ...selectionScreens,
  ...shippingScreens,
  ...storefrontScreens,
};
