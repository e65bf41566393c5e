import { parcelText } from '@huoyuan/domain/customer-parcel';
import { expect, test } from 'vitest';
import { secretsOf, visit } from '../../actors/logistics';
import { exchangeAt } from '../../actors/returns';
import { newTrackingNo, openExport } from '../../actors/shipping';
import { imageCardOf } from '../../support/image-card';
import { readPdf } from '../../support/read-pdf';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

test("a shop planted in an exchange's event reaches no card, page, export or label", async () => {
  const { merchant, reseller, orderId, returnId } = await exchangeAt(world, 'received');
  expect((await merchant.call('exportExchanges', {})).count).toBe(1);

  const trackingNo = newTrackingNo();
  const planted = secretsOf(merchant).join(' ');
  await merchant.call('sendExchange', { returnId, trackingNo });
  await merchant.call('addExchangeTracking', {
    returnId,
    kind: 'arrived',
    location: `广州市 ${planted}`,
    text: `【${planted}】的快件`,
  });
  expect(await merchant.outcome('exportExchanges', {})).toBe('nothingToSend');
  expect((await reseller.call('getReturn', { returnId })).events[0].text).toContain(planted);

  const parcel = await reseller.call('getParcel', { orderId, parcelId: returnId });
  const tracked = [
    parcelText(parcel, 'zh'),
    (await imageCardOf(parcel, 'zh')).text,
    (await visit(parcel.link, 'zh')).html,
  ];
  const printed = [
    (await openExport((await merchant.call('exportExchanges', { returnId })).file)).join(),
    (await readPdf((await merchant.call('printExchangeLabels', { returnId })).file)).pages.join(),
  ];
  for (const shared of tracked) expect(shared).toContain('已到达分拨中心 · 广州');
  for (const shared of [...tracked, ...printed]) {
    for (const wanted of [trackingNo, '红色 / L', '小美优选']) expect(shared).toContain(wanted);
    for (const secret of [...secretsOf(merchant), '¥']) expect(shared).not.toContain(secret);
  }
});
