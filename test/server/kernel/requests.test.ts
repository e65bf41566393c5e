import { MAX_BODY_BYTES } from '@huoyuan/contract/endpoint';
import { DAY } from '@huoyuan/domain/time';
import { describe, expect, test } from 'vitest';
import { fillCart } from '../../../dev/server/shopping';
import { newSale } from '../../actors/checkout';
import { editProduct } from '../../actors/listing';
import { worldForFile } from '../../support/world-for-file';

const KEY = 'one-intent';
const world = worldForFile();

describe('an idempotency key', () => {
  test('is refused with another body, and means nothing to another user', async () => {
    const [mei, lan] = [await world.newReseller(), await world.newReseller()];
    await mei.attempt('updateAccount', { senderName: '小美' }, KEY);

    expect((await mei.attempt('updateAccount', { senderName: '小兰' }, KEY)).problem.code).toBe(
      'keyReused',
    );
    expect((await lan.attempt('updateAccount', { senderName: '小美' }, KEY)).value.id).toBe(
      lan.account.id,
    );
  });

  test('is not spent by a refusal', async () => {
    const { merchant, reseller, product, line } = await newSale(world);
    const input = await fillCart(reseller, [line]);
    await editProduct(merchant, product.id, { everySku: { stock: 0 } });
    expect((await reseller.attempt('confirmCheckout', input, KEY)).ok).toBe(false);

    await editProduct(merchant, product.id, { everySku: { stock: 1 } });
    expect((await reseller.attempt('confirmCheckout', input, KEY)).ok).toBe(true);
  });

  test('never runs twice, also after its reply has expired', async () => {
    const { reseller, line } = await newSale(world);
    await reseller.attempt('addCartLines', { lines: [line] }, KEY);
    world.clock.advance(8 * DAY);
    await world.runJobs('expireReplies');

    expect((await reseller.attempt('addCartLines', { lines: [line] }, KEY)).problem.code).toBe(
      'replyExpired',
    );
    expect((await reseller.call('getCart', {})).lines).toMatchObject([{ qty: 1 }]);
  });
});

test.each([
  ['no idempotency key', '{}', 400, 'invalidInput'],
  ['broken JSON', '{"senderName":', 400, 'invalidInput'],
  ['a NUL in a text', '{"senderName":"a\\u0000b"}', 400, 'invalidInput'],
  ['too large a body', JSON.stringify({ senderName: 'x'.repeat(MAX_BODY_BYTES) }), 413, 'tooLarge'],
])('a command with %s is refused by name', async (fault, body, status, code) => {
  const { token } = await world.newReseller();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  if (fault !== 'no idempotency key') headers['idempotency-key'] = KEY;

  const response = await fetch(`${world.url}/api/updateAccount`, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});
