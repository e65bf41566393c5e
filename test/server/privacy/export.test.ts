import { EXPORT_ROWS_PER_FILE } from '@huoyuan/contract/endpoints/privacy';
import { expect, test } from 'vitest';
import { checkOut } from '../../../dev/server/shopping';
import { newSale } from '../../actors/checkout';
import { exportOf, longStandingPair } from '../../actors/privacy';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

const wordsIn = (lists) =>
  [...new Set(JSON.stringify(lists).match(/(hers|his)-\w+/g))].sort().join(' ');

test('each side gets all that it wrote, and nothing that the app keeps from it', async () => {
  const { reseller, merchant, orderId, line } = await longStandingPair(world);
  await longStandingPair(world);

  const [hers] = await exportOf(reseller);
  expect(wordsIn(hers)).toBe(
    'hers-caption hers-chat hers-customer hers-name hers-note hers-sender hers-street hers-title',
  );
  expect(hers).toMatchObject({
    users: [{ authId: reseller.account.login }],
    checkouts: [{ paymentAttempts: [{ captured: 17_700 }], refunds: [{ amount: 5900 }] }],
    orders: [{ id: orderId, orderLines: [{ resalePrice: 7080 }], returnRequests: [{ qty: 1 }] }],
    chatMessages: [{}],
    chatBlocks: [{ blockedId: merchant.account.id }],
    liveReports: [{ reason: 'spam' }],
  });
  expect(hers.orders[0].trackingEvents).not.toEqual([]);
  expect(JSON.stringify(hers)).not.toContain('scrypt');

  await checkOut(reseller, [line]);
  const [his] = await exportOf(merchant);
  expect(wordsIn(his)).toBe('his-chat his-description his-draft his-name his-stream');
  expect(his.orders).toMatchObject([{ id: orderId }]);
  expect(JSON.stringify(his)).not.toMatch(/resalePrice|checkoutId|streamKey|文三路/);
});

// The account and one recipient take two rows, so the first count fills a file to the brim.
test.each([EXPORT_ROWS_PER_FILE - 2, EXPORT_ROWS_PER_FILE + 7])(
  '%i forwards and what follows them come in two files, each row once',
  async (count) => {
    const { reseller, product } = await newSale(world);
    await reseller.call('openStorefront', {});
    await world.services.pool.query(
      `insert into forward_records
       select gen_random_uuid(), $1, $2, 'nine', n, 1, 1, now() from generate_series(1, $3) as n`,
      [reseller.account.id, product.id, count],
    );

    const files = await exportOf(reseller);
    const captions = files.flatMap((lists) => lists.forwardRecords ?? []).map((row) => row.caption);
    expect([captions.length, new Set(captions).size]).toEqual([count, count]);
    expect(files.map((lists) => lists.storefronts?.length ?? 0)).toEqual([0, 1]);
  },
);
