import { DAY, MINUTE } from '@huoyuan/domain/time';
import { operate } from '@huoyuan/server/operator/operate';
import { expect, test } from 'vitest';
import { inboxOf } from '../../actors/inbox';
import { advanceReturn, askReturn, exchangeAt } from '../../actors/returns';
import { levelsOf } from '../../support/books';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test('a shop can only dispute a parcel: the operator decides, or else the clock for the buyer', async () => {
  const sale = await exchangeAt(world, 'returning');
  const { merchant, reseller, orderId, returnId, otherSkuId } = sale;
  await advanceReturn(sale, await askReturn(reseller, orderId), 'returning');
  await advanceReturn(sale, await askReturn(reseller, orderId), 'returning');
  const requests = async () =>
    (await reseller.call('getOrderReturns', { orderId })).requests.reverse();
  const run = (...args) => operate(world.services, ...args);
  async function statesAfter(time) {
    world.clock.advance(time);
    await world.runJobs('autoReceiveReturns');
    return (await requests()).map(({ state }) => state);
  }
  const [lost, won, forgotten] = await requests();
  const reason = '空包裹';

  expect(await merchant.outcome('rejectReturn', { returnId, reason })).toBe('returnMoved');
  await expect(run('reject-return', lost.number, reason)).rejects.toThrow('no open dispute');
  for (const { id } of [lost, won, forgotten]) {
    await merchant.call('disputeReturn', { returnId: id, reason });
  }
  expect(await merchant.outcome('disputeReturn', { returnId, reason })).toBe('returnMoved');
  expect((await inboxOf(reseller))[0].kind).toBe('return_disputed');

  await run('reject-return', lost.number, '快递记录显示包裹重量为零');
  await run('accept-return', won.number);
  expect(await run('disputes')).toMatch(new RegExp(`^${forgotten.number}\t.*¥59.*${reason}$`));
  expect(await levelsOf(world, otherSkuId)).toEqual({ stock: 100, reserved: 0 });

  expect(await statesAfter(17 * DAY - MINUTE)).toEqual(['rejected', 'refunded', 'returning']);
  expect(await statesAfter(MINUTE)).toEqual(['rejected', 'refunded', 'refunded']);
});

test('the list of disputes stops at the 200 most urgent', async () => {
  const { merchant, returnId } = await exchangeAt(world, 'returning');
  await merchant.call('disputeReturn', { returnId, reason: '空包裹' });
  await world.services.pool.query(
    `insert into return_requests
    select copy.* from return_requests as original, generate_series(1, 200) as n,
      jsonb_populate_record(original, jsonb_build_object(
        'id', gen_random_uuid(), 'number', 'COPY' || n, 'due_at', original.due_at - n * interval '1 s'
      )) as copy
    where original.id = $1`,
    [returnId],
  );

  const lines = (await operate(world.services, 'disputes')).split('\n');
  expect(lines[0]).toMatch(/^COPY200\t/);
  expect(lines.slice(199)).toEqual([
    expect.stringMatching(/^COPY1\t/),
    'Only the most urgent 200 are shown',
  ]);
});
