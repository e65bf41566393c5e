import type { Phrase } from '@huoyuan/domain/language';
import { accountStrings, signInStrings } from '../../apps/mobile/src/features/account/strings';
import { addressStrings } from '../../apps/mobile/src/features/addresses/strings';
import { cartStrings } from '../../apps/mobile/src/features/cart/strings';
import { catalogueStrings } from '../../apps/mobile/src/features/catalogue/strings';
import { checkoutStrings } from '../../apps/mobile/src/features/checkout/strings';
import { forwardingStrings } from '../../apps/mobile/src/features/forwarding/strings';
import { groupStrings } from '../../apps/mobile/src/features/groups/strings';
import { inboxStrings } from '../../apps/mobile/src/features/inbox/strings';
import { editorStrings } from '../../apps/mobile/src/features/listing/editor/strings';
import { shopStrings } from '../../apps/mobile/src/features/listing/shop/strings';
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
import type { Strings } from '../../apps/mobile/src/i18n/strings';
import { shellStrings } from '../../apps/mobile/src/shell/strings';
import { kitStrings } from '../../apps/mobile/src/ui/strings';

/** A feature's strings in their own shape, with both languages at each leaf. */
type Paired<Words> = Words extends string
  ? Phrase
  : Words extends (...values: infer Values) => string
    ? (...values: Values) => Phrase
    : { [Key in keyof Words]: Paired<Words[Key]> };

function paired<Words>({ en, zh }: Strings<Words>): Paired<Words> {
  return pair(en, zh) as Paired<Words>;
}

function pair(en: unknown, zh: unknown): unknown {
  if (typeof en === 'function' && typeof zh === 'function') {
    return (...values: unknown[]) =>
      pair(Reflect.apply(en, null, values), Reflect.apply(zh, null, values));
  }
  if (!(en instanceof Object && zh instanceof Object)) return { en, zh };
  return Object.fromEntries(
    Object.entries(en).map(([key, words]) => [key, pair(words, Reflect.get(zh, key))]),
  );
}

/** The app's own phrases, so that a case works in both languages and survives a rewording. */
export const t = {
  account: paired(accountStrings),
  address: paired(addressStrings),
  bulk: paired(bulkStrings),
  cart: paired(cartStrings),
  catalogue: paired(catalogueStrings),
  checkout: paired(checkoutStrings),
  common: paired(commonStrings),
  editor: paired(editorStrings),
  events: paired(eventStrings),
  forwarding: paired(forwardingStrings),
  goLive: paired(goLiveStrings),
  groups: paired(groupStrings),
  inbox: paired(inboxStrings),
  kit: paired(kitStrings),
  listing: paired(listingStrings),
  live: paired(liveStrings),
  logistics: paired(logisticsStrings),
  merchantOrder: paired(merchantOrderStrings),
  order: paired(orderDetailStrings),
  orders: paired(ordersStrings),
  paste: paired(pasteStrings),
  privacy: paired(privacyStrings),
  reports: paired(reportsStrings),
  returns: paired(returnsStrings),
  room: paired(roomStrings),
  selection: paired(selectionStrings),
  shell: paired(shellStrings),
  shipping: paired(shippingStrings),
  shop: paired(shopStrings),
  signIn: paired(signInStrings),
  storefront: paired(storefrontStrings),
};
