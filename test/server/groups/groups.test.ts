import { HOUR, MINUTE } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, test } from 'vitest';
import { holdPlace, pay } from '../../../dev/server/shopping';
import { addRecipient, URUMQI } from '../../actors/addresses';
import { GROUP_PRICE, groupSale, newJoiner, newMember, openGroup } from '../../actors/groups';
import { editProduct, REMOTE_FEE } from '../../actors/listing';
import { levelsOf, ordersOf } from '../../support/books';
import { listenAs } from '../../support/push-listener';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const listedFor = async (actor, scope) =>
  (await actor.call('listGroups', { scope })).items.map((group) => group.id);

async function invitePageOf({ reseller, groupId }) {
  const { inviteUrl } = await reseller.call('getGroup', { groupId });
  return (await fetch(inviteUrl, { headers: { 'accept-language': 'en' } })).text();
}

test('no order exists until the last member pays, and then each gets hers as she agreed to it', async () => {
  const group = await openGroup(world, { freeShipExcludedRegions: ['650000'] });
  const { merchant, reseller, product, groupId, skuId } = group;
  const faraway = await world.newReseller('古丽');
  const second = await holdPlace(faraway, {
    groupId,
    addressId: (await addRecipient(faraway, URUMQI)).id,
  });
  await pay(faraway, second.checkoutId);
  expect(await ordersOf(world, group.checkoutId)).toEqual([]);

  await editProduct(merchant, product.id, { dispatchHours: 96, everySku: { groupOffer: null } });
  world.clock.advance(10 * HOUR);
  const phone = await listenAs(reseller);
  const third = await newMember(world, groupId, '阿芳');

  const [order] = await ordersOf(world, group.checkoutId);
  expect(order).toMatchObject({ state: 'paid', total: GROUP_PRICE, dispatchHours: 48 });
  expect(Math.round((order.dispatchBy - world.clock.now()) / HOUR)).toBe(48);
  expect(await ordersOf(world, second.checkoutId)).toMatchObject([
    { total: GROUP_PRICE + REMOTE_FEE, senderName: '古丽' },
  ]);
  expect(await ordersOf(world, third.checkoutId)).toMatchObject([
    { total: GROUP_PRICE, dispatchHours: 96 },
  ]);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 97, reserved: 3 });
  expect(await reseller.call('getGroup', { groupId })).toMatchObject({
    state: 'succeeded',
    members: ['小美优选', '古丽', '阿芳'],
    myPlace: { orderId: order.id },
  });
  await expect.poll(() => phone.events).toContainEqual({ type: 'groupChanged', groupId });
});

test('of twenty people racing for the last place, one gets it and nobody else stays charged', async () => {
  const { reseller, groupId, skuId } = await openGroup(world, { size: 2 });
  const rivals = await Promise.all(Array.from({ length: 20 }, () => newJoiner(world, groupId)));
  await Promise.all(
    rivals.map(({ buyer, checkoutId }) => buyer.call('startPayment', { checkoutId })),
  );

  await Promise.all(
    rivals.map(({ buyer, checkoutId }) => buyer.call('confirmPayment', { checkoutId })),
  );
  await world.runJobs('checkPayments', 'sendRefunds');

  const endings = await Promise.all(
    rivals.map(async ({ checkoutId }) => [
      (await ordersOf(world, checkoutId)).length,
      world.cashier.refundedOf(checkoutId),
    ]),
  );
  expect(endings.sort()).toEqual([...Array(19).fill([0, GROUP_PRICE]), [1, 0]]);
  expect((await reseller.call('getGroup', { groupId })).members).toHaveLength(2);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 98, reserved: 2 });
  expect(world.takeErrors()).toEqual([]);
});

test('a group whose members all pay at the same moment succeeds', async () => {
  const { reseller, groupId } = await openGroup(world, { size: 7 });
  const joiners = await Promise.all(Array.from({ length: 6 }, () => newJoiner(world, groupId)));
  await Promise.all(joiners.map(({ buyer, checkoutId }) => pay(buyer, checkoutId)));

  const { myPlace } = await reseller.call('getGroup', { groupId });
  expect(await ordersOf(world, myPlace.checkoutId)).toHaveLength(1);
});

test('nobody joins twice, but whoever gave her place up may join again', async () => {
  const { groupId } = await openGroup(world);
  const { buyer, addressId, checkoutId } = await newJoiner(world, groupId);
  await buyer.call('cancelCheckout', { checkoutId });

  const { fingerprint } = await buyer.call('quoteGroupPlace', { groupId, addressId });
  const joins = [1, 2, 3].map(() =>
    buyer.outcome('joinGroupBuy', { groupId, addressId, fingerprint }),
  );
  expect((await Promise.all(joins)).sort()).toEqual(['alreadyJoined', 'alreadyJoined', 'ok']);
  expect((await buyer.call('getGroup', { groupId })).members).toHaveLength(1);
});

test('an unpaid place holds the last unit until it is given up', async () => {
  const { groupId, skuId } = await openGroup(world, { stock: 2 });
  const { buyer, checkoutId } = await newJoiner(world, groupId);
  await expect(newJoiner(world, groupId)).rejects.toThrow('soldOut');

  await buyer.call('cancelCheckout', { checkoutId });

  expect(await levelsOf(world, skuId)).toEqual({ stock: 1, reserved: 1 });
});

test('she starts no second group on the same goods until she has paid for the first', async () => {
  const { reseller, skuId, recipient } = await groupSale(world);
  const { groupId, checkoutId } = await holdPlace(reseller, { skuId, addressId: recipient.id });
  const another = { skuId, addressId: (await addRecipient(reseller, URUMQI)).id };

  await expect(holdPlace(reseller, another)).rejects.toThrow('placeUnpaid');
  expect((await reseller.call('listGroups', { scope: 'unpaid' })).items).toMatchObject([
    { id: groupId, myPlace: { checkoutId, recipientName: recipient.name } },
  ]);
  expect(await levelsOf(world, skuId)).toEqual({ stock: 99, reserved: 1 });

  await pay(reseller, checkoutId);
  expect(await listedFor(reseller, 'unpaid')).toEqual([]);
  expect((await holdPlace(reseller, another)).groupId).not.toBe(groupId);
});

test('expiry refunds the members, cancels unpaid places and frees the stock', async () => {
  const { reseller, groupId, checkoutId, skuId } = await openGroup(world);
  world.clock.advance(24 * HOUR - 5 * MINUTE);
  const unpaid = await newJoiner(world, groupId);

  world.clock.advance(5 * MINUTE);
  await expect(newJoiner(world, groupId)).rejects.toThrow('groupClosed');
  await world.runJobs('expireGroups', 'sendRefunds');

  expect(await reseller.call('getCheckout', { checkoutId })).toMatchObject({
    paymentState: 'refunded',
    refunded: GROUP_PRICE,
  });
  expect(await unpaid.buyer.call('getCheckout', unpaid)).toMatchObject({ stage: 'cancelled' });
  expect(await levelsOf(world, skuId)).toEqual({ stock: 100, reserved: 0 });
});

test('a last payment that comes after the deadline fails the group instead of filling it', async () => {
  const { groupId, checkoutId } = await openGroup(world, { size: 2 });
  world.clock.advance(24 * HOUR - 5 * MINUTE);
  const late = await newJoiner(world, groupId);
  world.clock.advance(5 * MINUTE);

  await pay(late.buyer, late.checkoutId);
  await world.runJobs('sendRefunds');
  expect([checkoutId, late.checkoutId].map((id) => world.cashier.refundedOf(id))).toEqual([
    GROUP_PRICE,
    GROUP_PRICE,
  ]);
});

test("suspending a shop refunds its open groups' members", async () => {
  const { merchant, checkoutId } = await openGroup(world);
  await operate(world.services, 'suspend-shop', merchant.account.id);
  await world.runJobs('expireGroups', 'sendRefunds');
  expect(world.cashier.refundedOf(checkoutId)).toBe(GROUP_PRICE);
});

test('the mall lists an offer, and a group once its starter has paid', async () => {
  const { reseller, product, skuId, recipient } = await groupSale(world);
  const stranger = await world.newReseller();
  const { groupId, checkoutId } = await holdPlace(reseller, { skuId, addressId: recipient.id });

  const [offer] = (await stranger.call('listGroupOffers', {})).items;
  expect(offer).toMatchObject({ productId: product.id, groupPrice: GROUP_PRICE, targetSize: 3 });
  expect(await listedFor(reseller, 'mine')).toEqual([groupId]);
  expect(await listedFor(stranger, 'open')).not.toContain(groupId);

  await pay(reseller, checkoutId);
  expect(await listedFor(stranger, 'open')).toContain(groupId);
  expect(await listedFor(stranger, 'mine')).toEqual([]);
});

test('no group starts on an offer that changed or ended after its quote', async () => {
  const { merchant, reseller, product, skuId, recipient } = await groupSale(world);
  const place = { skuId, addressId: recipient.id };
  const input = { ...place, ...(await reseller.call('quoteGroupPlace', place)) };
  const startAfter = async (groupOffer) => {
    await editProduct(merchant, product.id, { everySku: { groupOffer } });
    return reseller.outcome('startGroupBuy', input);
  };

  expect(await startAfter({ price: GROUP_PRICE + 1, size: 3, hours: 24 })).toBe('quoteChanged');
  expect(await startAfter(null)).toBe('notOnSale');
});

test('the invite page shows the goods, price and places left, and no shop or member', async () => {
  const { merchant, reseller, groupId } = await openGroup(world, { title: '<b>碎花裙</b>' });
  const page = await invitePageOf({ reseller, groupId });

  for (const shown of ['&lt;b&gt;碎花裙', '¥49', '2 places left', `huoyuan://group/${groupId}`]) {
    expect(page).toContain(shown);
  }
  for (const hidden of [merchant.account.merchant.shopName, reseller.account.displayName, '¥59']) {
    expect(page).not.toContain(hidden);
  }
});

test.each([
  ['This group is not taking new members', { price: GROUP_PRICE - 100, groupOffer: null }],
  ['These goods are sold out', { stock: 0 }],
])('the invite page says "%s" in place of a Join that would be refused', async (why, everySku) => {
  const group = await openGroup(world);
  await editProduct(group.merchant, group.product.id, { everySku });
  const page = await invitePageOf(group);

  expect(page).toContain(why);
  for (const hidden of ['huoyuan://', 'places left', '¥48']) expect(page).not.toContain(hidden);
});

test('nobody is invited to goods that are off sale, whose title may name the supplier', async () => {
  const { merchant, reseller, product, groupId } = await openGroup(world);
  const group = () => reseller.call('getGroup', { groupId });
  expect((await group()).actions).toEqual({ join: 'alreadyJoined', invite: 'allowed' });

  await merchant.call('unpublishProduct', { productId: product.id });
  await editProduct(merchant, product.id, { title: '连衣裙 13700009999' });

  const { actions, inviteUrl } = await group();
  expect(actions.invite).toBe('notOnSale');
  expect((await fetch(inviteUrl)).status).toBe(404);
  await expect(newJoiner(world, groupId)).rejects.toThrow('notOnSale');
});

test('a group is neither listed nor joined while the ordinary price is as low as its own', async () => {
  const { merchant, product, groupId } = await openGroup(world);
  const stranger = await world.newReseller();
  const place = { groupId, addressId: (await addRecipient(stranger)).id };
  const { fingerprint } = await stranger.call('quoteGroupPlace', place);
  async function prospectsAt(price) {
    await editProduct(merchant, product.id, { everySku: { price, groupOffer: null } });
    return [
      (await listedFor(stranger, 'open')).includes(groupId),
      (await stranger.call('getGroup', { groupId })).actions.join,
      await stranger.outcome('joinGroupBuy', { ...place, fingerprint }),
    ];
  }

  expect(await prospectsAt(GROUP_PRICE)).toEqual([false, 'notOnSale', 'notOnSale']);
  expect(await prospectsAt(GROUP_PRICE + 1)).toEqual([true, 'allowed', 'ok']);
});
