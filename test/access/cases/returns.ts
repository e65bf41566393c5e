import {
  deliveredOrder,
  exchangeAt,
  returnInputFor,
  uploadReturnPhoto,
} from '../../actors/returns';
import type { AccessCases } from '../access-case';

const ofNewShop = (input) => async (world) => ({ caller: await world.newMerchant(), input });

const onOrder = (rest) => async (world) => {
  const { reseller, orderId } = await deliveredOrder(world);
  return { caller: reseller, input: { orderId, ...rest } };
};

const onReturn = (party, state, rest?) => async (world) => {
  const sale = await exchangeAt(world, state);
  return { caller: sale[party], input: { returnId: sale.returnId, ...rest } };
};

const number = { trackingNo: 'SF1423456789012' };

export const cases: AccessCases = {
  listReturns: ofNewShop({ stage: 'toAnswer' }),
  countOpenReturns: ofNewShop({}),
  getOrderReturns: onOrder({}),
  requestReturnUpload: onOrder({ file: { type: 'image/jpeg', size: 1000 } }),
  async requestReturn(world) {
    const { reseller, orderId, otherSkuId: exchangeSkuId } = await deliveredOrder(world);
    const photoKeys = [await uploadReturnPhoto(reseller, orderId)];
    const input = await returnInputFor(reseller, orderId, { exchangeSkuId, photoKeys });
    return { caller: reseller, input };
  },
  getReturn: onReturn('merchant', 'requested'),
  withdrawReturn: onReturn('reseller', 'requested'),
  approveReturn: onReturn('merchant', 'requested'),
  rejectReturn: onReturn('merchant', 'requested', { reason: '已穿过' }),
  disputeReturn: onReturn('merchant', 'returning', { reason: '空包裹' }),
  sendReturn: onReturn('reseller', 'approved', number),
  receiveReturn: onReturn('merchant', 'approved'),
  refundReturn: onReturn('merchant', 'received'),
  sendExchange: onReturn('merchant', 'received', number),
  exportExchanges: onReturn('merchant', 'received'),
  printExchangeLabels: onReturn('merchant', 'received'),
  addExchangeTracking: onReturn('merchant', 'exchanged', { kind: 'collected' }),
};
