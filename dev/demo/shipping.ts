import type { Address } from '@huoyuan/contract/address';
import { DAY, HOUR } from '@huoyuan/domain/time';
import type { Actor } from '../server/actor';
import type { DevServer } from '../server/dev-server';
import { buy } from '../server/shopping';
import type { DemoProduct } from './listing';
import { replay, type Step } from './replay';

type Fate = 'new' | 'accepted' | 'cancelled' | 'shipped';
type Sale = [ago: number, title: string, customers: number[], fate: Fate, note?: string];

/** How far a shipped parcel has come follows from its age. The first is past its return window. */
const SALES: Sale[] = [
  [11 * DAY, '法式碎花连衣裙', [0, 5], 'shipped'],
  [8 * DAY, '头层牛皮通勤手提包', [4], 'shipped'],
  [6 * DAY, '高腰直筒牛仔裤', [1, 7, 9], 'shipped'],
  [5 * DAY, '娃娃领针织短袖上衣', [8], 'cancelled'],
  [4 * DAY, '轻量透气跑步鞋', [2, 10], 'shipped'],
  [3 * DAY, '法式碎花连衣裙', [6, 11], 'shipped'],
  [53 * HOUR, '英伦双排扣风衣', [5], 'accepted'],
  [50 * HOUR, '景德镇手绘陶瓷茶壶', [0], 'shipped', '易碎，请加固包装'],
  [30 * HOUR, '加厚仿羊绒流苏围巾', [3, 4, 8], 'shipped'],
  [20 * HOUR, '高腰直筒牛仔裤', [2, 10], 'accepted'],
  [3 * HOUR, '加厚仿羊绒流苏围巾', [9], 'new', '周末送'],
  [1 * HOUR, '法式碎花连衣裙', [0, 1, 3, 6, 7], 'new'],
];

const NUMBER_PREFIXES = ['YT75123456', '781234567', 'JT31234567', 'SF14234567', '4331234567'];

/** What the carrier reports, by hours since payment. The first names the shop, as real ones do. */
function journey(
  shop: string,
  { city, district }: Address,
): [hours: number, location: string, text: string][] {
  return [
    [7, shop, `快递员已在【${shop}】揽收`],
    [14, '杭州转运中心', `快件已离开杭州转运中心，发往${city}`],
    [36, `${city}转运中心`, `快件已到达${city}转运中心`],
    [47, `${city}${district}`, '快递员正在派件，请保持电话畅通'],
    [55, `${city}${district}`, '快件已签收，签收人：本人'],
  ];
}

function stepsOf(
  sale: Sale,
  serial: number,
  reseller: Actor,
  { merchant, skus }: DemoProduct,
  recipients: Address[],
): Step[] {
  const [ago, , , fate, note] = sale;
  const later = (hours: number, take: Step['take']): Step => ({ ago: ago - hours * HOUR, take });
  const inStock = skus.filter(({ stock }) => stock >= 10);
  const lines = recipients.map(({ id }, index) => ({
    skuId: inStock[index % 3]?.id ?? inStock[0]?.id ?? '',
    qty: index === 1 ? 2 : 1,
    addressId: id,
    note,
  }));

  let orderIds: string[] = [];
  const paying = later(0, async () => ({ orderIds } = await buy(reseller, lines)));

  const handling = recipients.flatMap((recipient, index) => {
    const order = (): { orderId: string } => ({ orderId: orderIds[index] ?? '' });
    const trackingNo = `${NUMBER_PREFIXES[serial % NUMBER_PREFIXES.length]}${40_317 + serial * 100 + index}`;
    const steps: Record<Fate, Step[]> = {
      new: [],
      accepted: [later(2, () => merchant.call('acceptOrders', { orderIds: [order().orderId] }))],
      cancelled: [later(4, () => merchant.call('cancelMerchantOrder', order()))],
      shipped: [
        later(5, () => merchant.call('addTracking', { ...order(), trackingNo })),
        ...journey(merchant.account.merchant?.shopName ?? '', recipient).map(
          ([hours, location, text]) =>
            later(hours, () => merchant.call('addTracking', { ...order(), location, text })),
        ),
      ],
    };
    return steps[fate];
  });
  return [paying, ...handling];
}

/** Plays the reseller's last eleven days with the clock turned back, which leaves orders in every state. */
export async function loadOrders(
  server: DevServer,
  reseller: Actor,
  products: DemoProduct[],
  customers: Address[],
): Promise<void> {
  const steps = SALES.flatMap((sale, serial) => {
    const [, title, places] = sale;
    const product = products.find((each) => each.title.startsWith(title));
    if (!product) throw new Error(`The demo sells no ${title}`);
    return stepsOf(
      sale,
      serial,
      reseller,
      product,
      places.flatMap((place) => customers[place] ?? []),
    );
  });

  await replay(server, steps);
  await server.runJobs('flagLateOrders', 'sendRefunds');
}
