// A shop's export also lists the orders that are refunded, cancelled or unpaid, which nobody should be sent.
import { groupBy, unique } from '@huoyuan/domain/collections';
import type { OtherColumn } from '../sheets/read-sheet';

export interface HeldRow {
  status: string;
  name: string;
}

const OF_STATUS = /状态|退[款货]|售后|取消|付款|支付|status|refund|cancel|paid|payment/i;
const OF_REFUND = /退[款货]|售后|refund/i;
const STOPPED =
  /退[款货单]|已退|(?<!未)(?:取消|关闭)|作废|[失无]效|[未待](?:买家)?支?付|refund|cancel|closed|void|unpaid|not paid|(?:awaiting|pending) payment/i;
/** A refund that was never asked for, or came to nothing. */
const NO_REFUND = /^[无未不]|没有|关闭|取消|撤销|拒绝|驳回|失败|\b(?:no|not|closed|rejected)\b/i;
/** Where the header asks and the cell only answers: 是否付款 否, 退款数量 2. */
const STOPPING_ANSWERS: readonly [RegExp, RegExp][] = [
  [/付款|支付|paid|payment/i, /^(?:否|未|no?|false|pending)$/i],
  [/退[款货]|取消|refund|cancel/i, /^(?:是|成功|y|yes|true)$/i],
  [/退[款货]?(?:商品)?[数件]/, /^[1-9]/],
];

export const isStatus = ({ header }: OtherColumn): boolean => OF_STATUS.test(header);

function stops(header: string, cell: string): boolean {
  if (/已退|退款成功/.test(cell)) return true;
  return STOPPED.test(cell) && !(OF_REFUND.test(header + cell) && NO_REFUND.test(cell));
}

/** The sheet's own words for why a row is not to be ordered, if it is not. */
export function stoppingStatus(statuses: OtherColumn[], at: number): string | undefined {
  for (const { header, cells } of statuses) {
    const cell = cells[at] ?? '';
    if (stops(header, cell)) return cell;
    if (STOPPING_ANSWERS.some(([asks, answer]) => asks.test(header) && answer.test(cell))) {
      return `${header} ${cell}`;
    }
  }
  return undefined;
}

/** A line for each status. It gives only names, so that Edit text cannot read it back as orders. */
export function heldLines(held: HeldRow[]): string[] {
  return [...groupBy(held, ({ status }) => status)].map(
    ([status, rows]) =>
      `${status} (${rows.length}): ${unique(rows.map(({ name }) => name)).join('、')}`,
  );
}
