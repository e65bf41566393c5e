import { CARRIER_NAMES } from '@huoyuan/domain/carriers';
import { formatAddress } from '@huoyuan/domain/postal-address';
import type { SpooledFile } from '../files/spool-file';
import { type SheetColumn, writeSheet } from '../sheets/write-sheet';
import { unitCount, type Waybill } from './waybill';

function goodsOf({ items }: Waybill): string {
  return items.map(({ title, variant, qty }) => `${title} ${variant} ×${qty}`).join('；');
}

/** Chinese carriers' systems read it, so its headers are Chinese whatever the app's language. */
const COLUMNS: SheetColumn<Waybill>[] = [
  { header: '订单号', width: 20, text: ({ number }) => number },
  {
    header: '快递公司',
    width: 12,
    text: ({ carrier }) => (carrier ? CARRIER_NAMES[carrier].zh : ''),
  },
  { header: '快递单号', width: 22, text: ({ trackingNo }) => trackingNo ?? '' },
  { header: '收件人', width: 12, text: ({ recipient }) => recipient.name },
  {
    header: '收件人手机',
    width: 18,
    text: ({ recipient }) => [recipient.phone, recipient.phoneExtension].filter(Boolean).join('-'),
  },
  { header: '省', width: 12, text: ({ recipient }) => recipient.province },
  { header: '市', width: 12, text: ({ recipient }) => recipient.city },
  { header: '区', width: 12, text: ({ recipient }) => recipient.district },
  { header: '详细地址', width: 32, text: ({ recipient }) => recipient.detail },
  { header: '完整地址', width: 50, text: ({ recipient }) => formatAddress(recipient) },
  { header: '物品名', width: 40, text: goodsOf },
  { header: '数量', width: 6, count: unitCount },
  { header: '寄件人', width: 14, text: ({ sender }) => sender.name },
  { header: '寄件人手机', width: 14, text: ({ sender }) => sender.phone },
];

/** The xlsx from which a carrier prints its waybills. Filled in, it imports as it is. */
export function writeCarrierSheet(name: string, waybills: Waybill[]): Promise<SpooledFile> {
  return writeSheet(name, COLUMNS, waybills);
}
