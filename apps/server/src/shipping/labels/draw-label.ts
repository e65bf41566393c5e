import { CARRIER_NAMES } from '@huoyuan/domain/carriers';
import { formatAddress, formatRegions } from '@huoyuan/domain/postal-address';
import { unitCount, type Waybill } from '../waybill';
import type { Box, LabelCanvas } from './label-canvas';

export const LABEL_MM = { width: 76, height: 130 };

const MARGIN = 4;
/** Room for the 收 and 寄 marks. */
const INDENT = 8;
const MAX_ITEM_ROWS = 7;
/** The packer needs the variant, so it is the title that gives way. */
const LONG_TITLE = /^(.{18}).{2,}$/su;

function band(y: number, height: number, indent = 0): Box {
  return { x: MARGIN + indent, y, width: LABEL_MM.width - 2 * MARGIN - indent, height };
}

/** "138****1234", or "184****5678 转 0421": a privacy number reaches nobody without its extension. */
function maskPhone({ phone, phoneExtension }: Waybill['recipient']): string {
  const masked = `${phone.slice(0, 3)}****${phone.slice(-4)}`;
  return phoneExtension ? `${masked} 转 ${phoneExtension}` : masked;
}

function drawHead(canvas: LabelCanvas, { carrier, trackingNo, number }: Waybill): void {
  canvas.text(carrier ? CARRIER_NAMES[carrier].zh : '发货单', band(3, 8), { size: 5.5 });
  canvas.text(trackingNo ? '运单号' : '订单号', band(5.5, 4), { size: 3, align: 'right' });
  canvas.barcode(trackingNo ?? number, band(14, 14));
  canvas.text(trackingNo ?? number, band(28.3, 5.5), { size: 4, align: 'center' });
}

function drawParties(canvas: LabelCanvas, { recipient, sender }: Waybill): void {
  canvas.text(formatRegions(recipient), band(36.3, 7), { size: 5, align: 'center' });
  canvas.text('收', band(46, 8), { size: 6 });
  canvas.text(recipient.name, band(46.5, 6, INDENT), { size: 4.6 });
  canvas.text(maskPhone(recipient), band(52.3, 6, INDENT), { size: 4.6 });
  canvas.text(formatAddress(recipient), band(59, 18, INDENT), { size: 4 });
  canvas.text('寄', band(79, 7), { size: 5 });
  canvas.text(`${sender.name} ${sender.phone}`, band(80.2, 6.5, INDENT), { size: 3.5 });
}

function drawItems(canvas: LabelCanvas, { items }: Waybill): void {
  const rows = items.map(
    ({ title, variant, qty }) => `${qty} × ${title.replace(LONG_TITLE, '$1…')} ${variant}`,
  );
  const kept = MAX_ITEM_ROWS - 1;
  const shown =
    rows.length > MAX_ITEM_ROWS
      ? [...rows.slice(0, kept), `另有 ${rows.length - kept} 种商品`]
      : rows;
  const height = Math.min(10, 30 / shown.length);
  shown.forEach((row, index) =>
    canvas.text(row, band(89.5 + index * height, height), { size: 3.4 }),
  );
}

/** The label is for Chinese couriers, so it is in Chinese whatever the app's language. */
export function drawLabel(canvas: LabelCanvas, waybill: Waybill): void {
  for (const y of [12, 35, 45, 78, 88, 121]) canvas.fill(band(y, 0.25));
  drawHead(canvas, waybill);
  drawParties(canvas, waybill);
  drawItems(canvas, waybill);
  canvas.text(`订单号 ${waybill.number}`, band(122, 4), { size: 3 });
  canvas.text(`共 ${unitCount(waybill)} 件`, band(122, 4), { size: 3, align: 'right' });
}
