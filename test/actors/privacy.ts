import { goLive } from '../../dev/live/hosting';
import type { Actor } from '../../dev/server/actor';
import type { World } from '../support/world';
import { addRecipient } from './addresses';
import { forwardOf } from './forwarding';
import { draftProduct } from './listing';
import { watch } from './live';
import { advanceReturn, askReturn, deliveredOrder, uploadReturnPhoto } from './returns';
import { select } from './selection';

/** Every file of her export, parsed. */
export async function exportOf(actor: Actor, from?) {
  const { file, next } = await actor.call('exportAccount', { from });
  const lists = JSON.parse(Buffer.from(file.base64, 'base64').toString());
  return [lists, ...(next ? await exportOf(actor, next) : [])];
}

/**
 * A reseller and a merchant who have used every part of the product, and have nothing open. What
 * each has written outside their order begins with "hers-" or "his-".
 */
export async function longStandingPair(world: World) {
  const sale = await deliveredOrder(world, { description: 'his-description' });
  const { reseller, merchant, product, orderId, line } = sale;
  const photoKey = await uploadReturnPhoto(reseller, orderId);
  const returnId = await askReturn(reseller, orderId, { photoKeys: [photoKey] });
  await advanceReturn(sale, returnId, 'received');
  await world.runJobs('sendRefunds');

  await reseller.call('updateAccount', { displayName: 'hers-name', senderName: 'hers-sender' });
  await reseller.call('setPassword', { password: 'a long password' });
  await addRecipient(reseller, { name: 'hers-customer', detail: 'hers-street 1' });
  await reseller.call('addCartLines', { lines: [{ ...line, note: 'hers-note' }] });
  await select(reseller, [product], { customTitle: 'hers-title' });
  await reseller.call('recordForward', forwardOf(product, { caption: 'hers-caption' }));
  const storefront = await reseller.call('openStorefront', {});

  await merchant.call('updateAccount', { displayName: 'his-name' });
  const draft = await draftProduct(merchant, { title: 'his-draft' });
  const { sessionId } = await goLive(merchant);
  await merchant.call('updateLiveSession', {
    sessionId,
    title: 'his-stream',
    pinnedProductIds: [],
  });
  const [her, him] = await Promise.all([watch(reseller, sessionId), watch(merchant, sessionId)]);
  await her.say('hers-chat');
  const message = { sessionId, messageNumber: await him.say('his-chat') };
  await reseller.call('blockViewer', message);
  await reseller.call('reportLive', { ...message, reason: 'spam' });

  return { ...sale, photoKey, returnId, storefront, draft, sessionId };
}
