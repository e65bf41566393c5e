import type { Input } from '@huoyuan/contract/calls';
import type { Order } from '@huoyuan/contract/endpoints/orders';
import type { ReturnKind } from '@huoyuan/domain/returns';
import { HOUR } from '@huoyuan/domain/time';
import type { Actor } from '../server/actor';
import type { DevServer } from '../server/dev-server';
import type { DemoProduct } from './listing';
import { putFile } from './media';
import { replay, type Step } from './replay';

/** The hours since its request, approval, sending back, receipt and exchange, as far as it has come. */
type Story = [title: string, kind: ReturnKind, reason: string, hoursAgo: number[]];

/** Each takes the newest delivered order of its product that is still free. */
const STORIES: Story[] = [
  ['法式碎花连衣裙', 'refund', '裙摆有一处抽丝', [5]],
  ['高腰直筒牛仔裤', 'exchange', '尺码不合适', [76, 74, 60, 6]],
  ['高腰直筒牛仔裤', 'refund', '与图片不符', [82, 80, 70, 22]],
  ['高腰直筒牛仔裤', 'refund', '', [40, 38, 26]],
  ['轻量透气跑步鞋', 'exchange', '偏小一码', [12, 2]],
  ['头层牛皮通勤手提包', 'exchange', '想换个颜色', [120, 118, 100, 40, 30]],
];

/** A request for one unit, with the product's own picture as its photo. */
async function requestFor(
  reseller: Actor,
  orderId: string,
  [, kind, reason]: Story,
): Promise<Input<'requestReturn'>> {
  const [line] = (await reseller.call('getOrderReturns', { orderId })).lines;
  if (!line) throw new Error('The order has no lines');
  const wanted =
    line.variants.find(({ variant, stock }) => variant !== line.variant && stock > 0) ??
    line.variants[0];

  const photo = new Uint8Array(await (await fetch(reseller.serverUrl + line.image)).arrayBuffer());
  const file = { type: 'image/jpeg', size: photo.length } as const;
  const grant = await reseller.call('requestReturnUpload', { orderId, file });
  return {
    orderId,
    lineId: line.id,
    kind,
    exchangeSkuId: kind === 'exchange' ? wanted?.id : undefined,
    qty: 1,
    reason,
    photoKeys: [await putFile(reseller, grant, photo)],
  };
}

function stepsOf(
  story: Story,
  serial: number,
  reseller: Actor,
  merchant: Actor,
  order: Order,
): Step[] {
  let returnId = '';
  const way = [
    async () => {
      const request = await requestFor(reseller, order.id, story);
      ({ returnId } = await reseller.call('requestReturn', request));
    },
    () => merchant.call('approveReturn', { returnId }),
    () => reseller.call('sendReturn', { returnId, trackingNo: `SF${1_455_020_318_640 + serial}` }),
    () => merchant.call('receiveReturn', { returnId }),
    () =>
      merchant.call('sendExchange', { returnId, trackingNo: `YT${7_566_120_954_310 + serial}` }),
  ];
  const [, , , hoursAgo] = story;
  return way.map((take, index) => ({ ago: (hoursAgo[index] ?? 0) * HOUR, take }));
}

/** Leaves a request at each step of the way, and a delivered order that can still be returned. */
export async function loadReturns(
  server: DevServer,
  reseller: Actor,
  products: DemoProduct[],
): Promise<void> {
  const free = new Set((await reseller.call('listOrders', { stage: 'delivered' })).items);
  const steps = STORIES.flatMap((story, serial) => {
    const isOfStory = ({ title }: { title: string }): boolean => title.startsWith(story[0]);
    const order = [...free].find(({ lines }) => lines.some(isOfStory));
    const product = products.find(isOfStory);
    if (!order || !product) throw new Error(`The demo has delivered too few of ${story[0]}`);
    free.delete(order);
    return stepsOf(story, serial, reseller, product.merchant, order);
  });
  await replay(server, steps);
  await server.runJobs('sendRefunds');
}
