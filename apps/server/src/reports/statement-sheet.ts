import type { StatementSums } from '@huoyuan/contract/endpoints/reports';
import type { Period } from '@huoyuan/domain/periods';
import type { SpooledFile } from '../files/spool-file';
import { type SheetColumn, writeSheet } from '../sheets/write-sheet';
import { isClosed, totalOf } from './statement-entries';

const WORDS = {
  en: {
    time: 'Counted at (Beijing time)',
    number: 'Order or return',
    shop: 'Shop',
    userId: 'User',
    orderCount: 'Orders',
    sales: 'Sales',
    fees: 'Shipping fees',
    refunds: 'Refunds',
    due: 'Amount due',
    total: 'Total',
    totalSoFar: 'Total so far',
  },
  zh: {
    time: '入账时间（北京时间）',
    number: '订单号或售后单号',
    shop: '店铺',
    userId: '用户',
    orderCount: '订单数',
    sales: '货款',
    fees: '运费',
    refunds: '退款',
    due: '应结金额',
    total: '合计',
    totalSoFar: '截至目前合计',
  },
};

export interface LabelledSums extends StatementSums {
  labels: [string, string];
}

type Rows = Iterable<LabelledSums> | AsyncIterable<LabelledSums>;

interface StatementSheet {
  period: Period;
  now: Date;
  language: keyof typeof WORDS;
  /** What each row's two labels are. */
  headings: ['time', 'number'] | ['shop', 'userId'];
  rows: Rows;
}

async function* withTotal(
  rows: Rows,
  labels: LabelledSums['labels'],
): AsyncGenerator<LabelledSums> {
  let total = totalOf([]);
  for await (const row of rows) {
    total = totalOf([total, row]);
    yield row;
  }
  yield { ...total, labels };
}

/** A statement's rows, and under them their total, which says whether it is final. */
export function writeStatement(sheet: StatementSheet): Promise<SpooledFile> {
  const { period, now, language, headings, rows } = sheet;
  const words = WORDS[language];
  const columns: SheetColumn<LabelledSums>[] = [
    { header: words[headings[0]], width: 26, text: ({ labels }) => labels[0] },
    { header: words[headings[1]], width: 38, text: ({ labels }) => labels[1] },
    { header: words.orderCount, width: 8, count: ({ orderCount }) => orderCount },
    { header: words.sales, width: 14, cents: ({ sales }) => sales },
    { header: words.fees, width: 14, cents: ({ fees }) => fees },
    { header: words.refunds, width: 14, cents: ({ refunds }) => refunds },
    { header: words.due, width: 14, cents: ({ due }) => due },
  ];
  const total = isClosed(period, now) ? words.total : words.totalSoFar;
  return writeSheet(
    `statement-${period.from}-to-${period.to}`,
    columns,
    withTotal(rows, [total, `${period.from} – ${period.to}`]),
  );
}
