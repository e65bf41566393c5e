import { exchangeAt } from '../../actors/returns';
import { newTrackingNo, ship, shopWithOrders } from '../../actors/shipping';
import type { AccessCases } from '../access-case';

/** A case made by a merchant who has one paid order. */
function withOrder(inputFor) {
  return async (world) => {
    const { merchant, orderIds } = await shopWithOrders(world, 1);
    return { caller: merchant, input: await inputFor(orderIds[0], merchant) };
  };
}

const withoutIds = (input) => async (world) => ({ caller: await world.newMerchant(), input });
const one = withOrder((orderId) => ({ orderId }));
const batch = withOrder((orderId) => ({ orderIds: [orderId] }));
const shipment = (orderId) => ({ orderId, carrier: 'yuantong', trackingNo: newTrackingNo() });

export const cases: AccessCases = {
  getShippingSummary: withoutIds({}),
  listMerchantOrders: withoutIds({ stage: 'toShip' }),
  searchMerchantOrders: withoutIds({ keyword: '李明' }),
  previewShipments: withoutIds({ source: { pasted: '订单号,快递单号\nH1,YT1' } }),
  getMerchantOrder: one,
  cancelMerchantOrder: one,
  getPickList: batch,
  acceptOrders: batch,
  exportOrders: batch,
  printLabels: batch,
  addTracking: withOrder(shipment),
  listUncollectedOrders: withoutIds({}),
  addTrackingEvents: withOrder(async (orderId, merchant) => {
    await ship(merchant, orderId);
    return { orderIds: [orderId], kind: 'collected' };
  }),
  async shipOrders(world) {
    const { merchant, orderId, returnId } = await exchangeAt(world, 'received');
    const shipments = [shipment(orderId), { ...shipment(orderId), returnId }];
    return { caller: merchant, input: { shipments } };
  },
  correctTracking: withOrder(async (orderId, merchant) => {
    await ship(merchant, orderId);
    return shipment(orderId);
  }),
};
