import { buffer } from 'node:stream/consumers';
import type { Handler } from '../kernel/handler';
import { writeSheet } from '../sheets/write-sheet';

const NAME = { zh: '下单模板', en: 'Order template' };

const COLUMNS = [
  { zh: '收件人', en: 'Name', width: 12 },
  { zh: '电话', en: 'Phone', width: 18 },
  { zh: '收货地址', en: 'Address', width: 50 },
  { zh: '商品（货号或名称）', en: 'Product (item code or title)', width: 28 },
  { zh: '规格', en: 'Variant', width: 14 },
  { zh: '数量', en: 'Quantity', width: 10 },
  { zh: '备注', en: 'Note', width: 24 },
];

/** Empty rows that are formatted as text, so that the phones typed into them stay whole. */
const BLANK_ROWS = 500;

export const getOrderTemplate: Handler<'getOrderTemplate'> = async (_, { language }) => {
  const { content, ...file } = await writeSheet(
    NAME[language],
    COLUMNS.map((column) => ({ header: column[language], width: column.width, text: () => '' })),
    Array.from({ length: BLANK_ROWS }),
  );
  return { ...file, base64: (await buffer(content)).toString('base64') };
};
