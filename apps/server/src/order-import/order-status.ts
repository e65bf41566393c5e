// A shop's export also lists orders that are refunded, cancelled, unpaid or shipped already.
import type { OtherColumn } from '../sheets/read-sheet';

/** 退款状态, 是否退单, 已退数量: whatever stands under these is a refund, unless it denies one. */
const OF_REFUND =
  /^(?:是否|订单)?(?:已?退[款货单]?|售后)(?:状态|情况|金额|商品数量?|数量|件数)?$|^refund/i;
const NO_REFUND =
  /^[-—/¥￥0.]*$|[无否不可]|未(?![发收]货)|没有|正常|关闭|取消|撤销|拒绝|驳回|失败|\b(?:no?|not|none|false|closed|rejected)\b/i;

const OF_STATUS = /状态|情况|取消|[付收]款|支付|status|cancel|paid|payment/i;
const STOPPED =
  /退[款货单]|已退|取消|撤销|不要了|关闭|作废|[失无]效|失败|[未没待](?:买家)?(?:支?付|收款)|已(?:发货|[签收][收货]|完成)|交易成功|refund|cancel|closed|void|unpaid|not paid|(?:awaiting|pending) payment|^(?:shipped|delivered)/i;
/** A refund or a cancellation that was never asked for, or came to nothing. */
const DENIED =
  /(?:[无未不可]|没有)(?:申请)?(?:退[款货]|取消|关闭)|(?:退[款货]|售后)已?(?:关闭|取消|撤销|拒绝|失败)|\bnot? (?:refund|cancel)/gi;

/** Where the header asks and the cell only answers. */
const STOPPING_ANSWERS: readonly [RegExp, RegExp][] = [
  [/^(?:是否)?已?(?:[付收]款|支付)$|^paid$/i, /^(?:否|[未没].*|×|no?|false|pending)$/i],
  [/^(?:是否)?已?取消$|^cancell?ed$/i, /^(?:是|已.*|y|yes|true)$/i],
];

/** These say so under any header. */
const PLAINLY_STOPPED = /^(?:已退款|已取消|未付款)$/;

/** Of a header and of a cell, which every row that they concern repeats. */
const MAX_SHOWN = 40;

function stopsUnder(header: string): (cell: string) => boolean {
  const [, answer] = STOPPING_ANSWERS.find(([asks]) => asks.test(header)) ?? [];
  if (answer) return (cell) => answer.test(cell);
  if (OF_REFUND.test(header)) return (cell) => !NO_REFUND.test(cell);
  if (OF_STATUS.test(header)) return (cell) => STOPPED.test(cell.replace(DENIED, ''));
  return (cell) => PLAINLY_STOPPED.test(cell);
}

/** Gives a function that tells, in the sheet's own words, why a row may not be for ordering. */
export function statusReader(others: OtherColumn[]): (at: number) => string | undefined {
  const columns = others.map((column) => ({ ...column, stops: stopsUnder(column.header) }));
  return (at) => {
    const found = columns.find(({ cells, stops }) => stops(cells[at] ?? ''));
    if (!found) return undefined;
    return [found.header, found.cells[at] ?? '']
      .map((text) => text.slice(0, MAX_SHOWN))
      .join(' ')
      .trim();
  };
}
