import { carrierNamed, isTrackingNumber, tidyNumber } from '@huoyuan/domain/carriers';
import { isDestroyedNumber } from '../sheets/cells';
import type { SheetLayout } from '../sheets/find-columns';

/** An exchange goes by its request's number, which ends in R1, R2 and so on. */
const ORDER_NUMBER = /^H\d{6}[A-Z\d]{9}(R\d+)?$/;

/** The columns of a carrier's spreadsheet, under the headers that carriers and shops give them. */
export const trackingSheet: SheetLayout<'order' | 'carrier' | 'tracking'> = {
  headers: {
    order: [
      '订单号',
      '订单编号',
      '商城订单号',
      '客户订单号',
      '商家订单号',
      '客户单号',
      'Order number',
      'Order no',
      'Order id',
      'Order',
    ],
    carrier: ['快递公司', '物流公司', '快递名称', '承运商', '快递', 'Carrier', 'Courier'],
    tracking: [
      '快递单号',
      '物流单号',
      '运单号',
      '运单编号',
      '快递号',
      'Tracking number',
      'Tracking no',
      'Tracking',
      'Waybill number',
      'Waybill',
    ],
  },
  required: ['order', 'tracking'],
  recognise(cell) {
    const number = tidyNumber(cell);
    if (ORDER_NUMBER.test(number)) return 'order';
    // A date without its hyphens would pass for a short number.
    if ((number.length > 'YYYYMMDD'.length && isTrackingNumber(number)) || isDestroyedNumber(cell))
      return 'tracking';
    return carrierNamed(cell) && 'carrier';
  },
};
