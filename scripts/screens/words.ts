import { accountStrings, signInStrings } from '../../apps/mobile/src/features/account/strings';
import { addressStrings } from '../../apps/mobile/src/features/addresses/strings';
import { cartStrings } from '../../apps/mobile/src/features/cart/strings';
import { catalogueStrings } from '../../apps/mobile/src/features/catalogue/strings';
import { checkoutStrings } from '../../apps/mobile/src/features/checkout/strings';
import { forwardingStrings } from '../../apps/mobile/src/features/forwarding/strings';
import { groupStrings } from '../../apps/mobile/src/features/groups/strings';
import { inboxStrings } from '../../apps/mobile/src/features/inbox/strings';
import { editorStrings } from '../../apps/mobile/src/features/listing/editor/strings';
import { listingStrings } from '../../apps/mobile/src/features/listing/strings';
import { goLiveStrings } from '../../apps/mobile/src/features/live/go-live/strings';
import { roomStrings } from '../../apps/mobile/src/features/live/room/strings';
import { liveStrings } from '../../apps/mobile/src/features/live/strings';
import { logisticsStrings } from '../../apps/mobile/src/features/logistics/strings';
import { orderDetailStrings } from '../../apps/mobile/src/features/orders/order/strings';
import { ordersStrings } from '../../apps/mobile/src/features/orders/strings';
import { pasteStrings } from '../../apps/mobile/src/features/paste-orders/strings';
import { privacyStrings } from '../../apps/mobile/src/features/privacy/strings';
import { reportsStrings } from '../../apps/mobile/src/features/reports/strings';
import { returnsStrings } from '../../apps/mobile/src/features/returns/strings';
import { selectionStrings } from '../../apps/mobile/src/features/selection/strings';
import { bulkStrings } from '../../apps/mobile/src/features/shipping/bulk/strings';
import { eventStrings } from '../../apps/mobile/src/features/shipping/events/strings';
import { merchantOrderStrings } from '../../apps/mobile/src/features/shipping/order/strings';
import { shippingStrings } from '../../apps/mobile/src/features/shipping/strings';
import { storefrontStrings } from '../../apps/mobile/src/features/storefront/strings';
import { commonStrings } from '../../apps/mobile/src/i18n/common-strings';
import type { Language } from '../../apps/mobile/src/i18n/language';
import { shellStrings } from '../../apps/mobile/src/shell/strings';
import { kitStrings } from '../../apps/mobile/src/ui/strings';

const STRINGS = {
  account: accountStrings,
  address: addressStrings,
  bulk: bulkStrings,
  cart: cartStrings,
  catalogue: catalogueStrings,
  checkout: checkoutStrings,
  common: commonStrings,
  editor: editorStrings,
  events: eventStrings,
  forwarding: forwardingStrings,
  goLive: goLiveStrings,
  groups: groupStrings,
  inbox: inboxStrings,
  kit: kitStrings,
  listing: listingStrings,
  live: liveStrings,
  logistics: logisticsStrings,
  merchantOrder: merchantOrderStrings,
  order: orderDetailStrings,
  orders: ordersStrings,
  paste: pasteStrings,
  privacy: privacyStrings,
  reports: reportsStrings,
  returns: returnsStrings,
  room: roomStrings,
  selection: selectionStrings,
  shell: shellStrings,
  shipping: shippingStrings,
  signIn: signInStrings,
  storefront: storefrontStrings,
};

/** The app's own phrases, so that a case works in both languages and survives a rewording. */
export type Words = { [Feature in keyof typeof STRINGS]: (typeof STRINGS)[Feature][Language] };

export function wordsIn(language: Language): Words {
  const words = Object.entries(STRINGS).map(([feature, strings]) => [feature, strings[language]]);
  return Object.fromEntries(words) as Words;
}
