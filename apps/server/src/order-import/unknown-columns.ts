// A column under an unknown header may hold the goods or the quantity, which must not be assumed then.
import { fold, type ProductIndex } from '@huoyuan/address/goods/product-index';
import { quantityIn } from '@huoyuan/address/goods/read-goods-cells';
import { namesProduct } from '@huoyuan/address/goods/clauses';
import { findTerms } from '@huoyuan/address/goods/terms';
import { isMerchandise } from '@huoyuan/address/words/talk';
import {
  ASKED_COLUMNS,
  type AskedColumn,
  type ColumnAnswers,
  type ColumnCandidate,
} from '@huoyuan/contract/endpoints/order-import';
import { unique } from '@huoyuan/domain/collections';
import type { OtherColumn, WholeSheet } from '../sheets/read-sheet';
import type { OrderCells } from './order-columns';
import { joinCells } from './read-order-row';

type OrderSheet = WholeSheet<keyof OrderCells>;

/** Headers that say plainly that their column is something else. */
const NEITHER =
  /[序单团账帐行楼房]号|价|额|费|[付退货收]款|[实应已][付收]|佣金|利润|成本|优惠|折扣|积分|库存|邮编|邮政|重量|体重|身高|年龄|日期|时间|状态|备注|留言|昵称|微信名|来源|楼栋|定金|姓名|电话|手机|地址|店铺|快递|物流|图片|^#$|\b(?:price|cost|fee|zip|postcode|weight|date|time|status|note|remark|phone|address)\b/i;
const IDENTIFIER = /[号码]$|(?<![a-z])(?:id|no)\.?$/i;
const OF_QUANTITY = /数|qty|quantit|count|pcs|units/i;
const OF_WEIGHT = /重|斤|weight/i;
const OF_GOODS = /[商产货物]品|宝贝|品名|标题|[货款型]号|编码|sku|item|product|goods|title/i;

/** How many of a column's different cells are looked at, and how many she is shown. */
const CELLS_TRIED = 50;
const CELLS_SHOWN = 3;

const valuesOf = ({ cells }: OtherColumn): string[] => unique(cells).filter(Boolean);

const numbersRows = ({ place, cells }: OtherColumn): boolean =>
  place === 0 && cells.every((cell, at) => Number(cell) === at + 1);

const triedValuesOf = (column: OtherColumn): string[] =>
  valuesOf(column).slice(0, CELLS_TRIED).map(fold);

function couldBeProduct(column: OtherColumn, products: ProductIndex): boolean {
  const { header } = column;
  const namesGoods = triedValuesOf(column)
    .filter((cell) => !quantityIn(cell))
    .some((cell) => isMerchandise(cell) || findTerms(cell, products).some(namesProduct));
  // 特价商品 and 商品及数量 hold the goods, whatever else they mention.
  if (NEITHER.test(header) || OF_QUANTITY.test(header)) return namesGoods && OF_GOODS.test(header);
  return namesGoods || OF_GOODS.test(header);
}

function couldBeQuantity(column: OtherColumn): boolean {
  const { header } = column;
  if (NEITHER.test(header)) return /(?<![退存].?)[数件]量/.test(header);
  if (OF_QUANTITY.test(header)) return true;
  const values = triedValuesOf(column);
  const isCounts = 2 * values.filter(quantityIn).length >= values.length;
  return isCounts && !IDENTIFIER.test(header) && !numbersRows(column);
}

const couldBe = { product: couldBeProduct, quantity: couldBeQuantity };

/** The columns that the sheet seems to lack, each with the unread ones that could be it. */
export function columnsToAsk(
  { rows, others }: OrderSheet,
  answers: ColumnAnswers,
  products: ProductIndex,
): { name: AskedColumn; candidates: ColumnCandidate[] }[] {
  const isRead = (name: AskedColumn): boolean =>
    rows.some(({ cells }) => cells[name] || (name === 'product' && cells.itemCode));
  return ASKED_COLUMNS.filter((name) => answers[name] === undefined && !isRead(name))
    .map((name) => ({
      name,
      candidates: others
        .filter((column) => couldBe[name](column, products))
        .map((column) => ({
          place: column.place,
          header: column.header,
          samples: valuesOf(column).slice(0, CELLS_SHOWN),
        })),
    }))
    .filter(({ candidates }) => candidates.length > 0);
}

/** Reads the columns that she has pointed out. */
export function withAnsweredColumns(
  { rows, others }: OrderSheet,
  answers: ColumnAnswers,
): OrderSheet {
  const [product, quantity] = [answers.product, answers.quantity].map(
    (answer) => others.find(({ place }) => place === answer)?.cells,
  );
  return {
    rows: rows.map(({ line, cells }, at) => ({
      line,
      cells: {
        ...cells,
        product: product?.[at] ?? cells.product,
        quantity: quantity?.[at] ?? cells.quantity,
      },
    })),
    others: others.filter(({ cells }) => cells !== product && cells !== quantity),
  };
}

/** Adds to the variant the columns headed by a product's option, such as 容量. A weight may be the parcel's. */
export function withOptionColumns(
  { rows, others }: OrderSheet,
  products: ProductIndex,
): OrderSheet {
  const options = new Set([...products.choices.values()].map(({ dimension }) => dimension));
  const columns = others.filter(
    ({ header }) => options.has(fold(header)) && !OF_WEIGHT.test(header),
  );
  return {
    rows: rows.map(({ line, cells }, at) => {
      const values = columns.map((column) => column.cells[at] ?? '');
      const added = values.filter((value) => !cells.variant.includes(value));
      return { line, cells: { ...cells, variant: joinCells([cells.variant, ...added]) } };
    }),
    others: others.filter((column) => !columns.includes(column)),
  };
}
