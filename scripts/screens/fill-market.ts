import { MAX_CHAT_LENGTH } from '@huoyuan/contract/chat-socket';
import { MAX_CAPTION_LENGTH } from '@huoyuan/contract/endpoints/forwarding';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import { idsOf } from '@huoyuan/domain/collections';
import { MAX_MARKUP } from '@huoyuan/domain/markup';
import { DAY } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { enterRoom } from '../../dev/live/chat-client';
import { goLive } from '../../dev/live/hosting';
import type { Actor } from '../../dev/server/actor';
import type { ScratchServer } from '../../dev/server/scratch-server';
import { holdPlace, pay } from '../../dev/server/shopping';
import { addRecipient } from '../../test/actors/addresses';
import { forwardOf } from '../../test/actors/forwarding';
import { select } from '../../test/actors/selection';
import { listGoods, skuOf } from './list-goods';
import { LONGEST, LONGEST_PRICE, longestAddress, longestName, NAMED } from './longest';
import { coatsFor, tradeEarlier, type Traders, tradeToday } from './trade';

export interface Market {
  reseller: Actor;
  merchant: Actor;
  /** The addresses of the pages that customers open. */
  links: Record<'storefront' | 'tracking' | 'invite', string>;
}

/** Long enough for a return window to close. */
const HISTORY = 7.01 * DAY;

/** Fills a server with the longest names and the largest amounts that it accepts. */
export async function fillMarket(server: ScratchServer): Promise<Market> {
  server.clock.advance(-HISTORY);
  const reseller = await server.newReseller(longestName('小美'));
  const merchant = await server.newMerchant(LONGEST.shop);
  await reseller.call('updateAccount', { defaultMarkupBp: MAX_MARKUP - 1 });
  await merchant.call('updateAccount', { displayName: longestName('王老板') });
  const goods = await listGoods(merchant);
  const traders = { reseller, merchant, goods };
  await selectAndForward(traders);
  await tradeEarlier(traders);
  server.clock.advance(HISTORY);

  await operate(server.services, 'flag-deal', goods.deal.id);
  await operate(server.services, 'flag-brand', goods.coat.id);
  await merchant.call('unpublishProduct', { productId: goods.withdrawn.id });
  const orderId = await tradeToday(traders);
  const links = {
    storefront: (await reseller.call('openStorefront', {})).link ?? '',
    tracking: (await reseller.call('getParcel', { orderId })).link,
    invite: await startGroup(reseller, skuOf(goods.coat)),
  };
  const friend = await server.newReseller(longestName('阿芳'));
  await startGroup(friend, skuOf(goods.coat, 1));
  await server.runJobs();
  await stream(traders, friend);
  // Last, because each purchase checks out her whole cart.
  await fillCart(traders);
  return { reseller, merchant, links };
}

async function selectAndForward({ reseller, goods }: Traders): Promise<void> {
  await select(reseller, Object.values(goods));
  const forward = forwardOf(goods.coat, {
    caption: ''.padEnd(MAX_CAPTION_LENGTH, '今日上新，数量有限，喜欢的私信我。'),
    resalePrice: 11 * LONGEST_PRICE,
  });
  await reseller.call('recordForward', forward);
}

/** Gives the address of its invitation. */
async function startGroup(starter: Actor, skuId: string): Promise<string> {
  const { id: addressId } = await addRecipient(starter, longestAddress(NAMED.grouped));
  const { groupId, checkoutId } = await holdPlace(starter, { skuId, addressId });
  await pay(starter, checkoutId);
  return (await starter.call('getGroup', { groupId })).inviteUrl;
}

async function stream({ merchant, goods }: Traders, viewer: Actor): Promise<void> {
  const pinnedProductIds = idsOf([goods.coat, goods.deal, goods.socks, goods.dress]);
  const { sessionId } = await goLive(merchant, { title: LONGEST.stream, pinnedProductIds });
  const chat = await enterRoom(viewer, sessionId);
  chat.post(NAMED.chat.padEnd(MAX_CHAT_LENGTH, '这件大衣还有没有别的颜色，'));
  chat.like();
}

async function fillCart(traders: Traders): Promise<void> {
  const coats = await coatsFor(traders, NAMED.inCart);
  const dresses = { ...coats, skuId: skuOf(traders.goods.dress), qty: MAX_QUANTITY, note: '' };
  await traders.reseller.call('addCartLines', {
    lines: [dresses, { ...coats, qty: coats.qty - 1 }],
  });
}
