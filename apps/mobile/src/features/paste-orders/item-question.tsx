import {
  type ItemDraft,
  MAX_GOODS_CANDIDATES,
  type Orderable,
} from '@huoyuan/contract/order-draft';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Chip, Chips } from '../../ui/chip';
import { Question } from '../addresses/question';
import { SourceText } from '../addresses/source-text';
import { addressStrings } from '../addresses/strings';
import { ProductSheet } from './product-sheet';
import { isCandidate, withItem, withProduct } from './read-goods';
import type { ItemDoubt } from './review';
import { type Shelf, shortTitle } from './shelf';
import { pasteStrings } from './strings';
import type { Answer } from './use-review';
import { withVariant } from './with-variant';

const MOST_PRODUCTS = 4;
const USUAL_QUANTITIES = [1, 2, 3];

interface ItemQuestionProps {
  item: ItemDraft;
  position: number;
  doubt: ItemDoubt;
  /** The customer's words. */
  source: string;
  shelf: Shelf;
  onAnswer: (answer: Answer) => void;
  onOpenGoods: () => void;
}

/** Asks for what is unclear about one item, with the likely answers as one tap. */
export function ItemQuestion(props: ItemQuestionProps): ReactNode {
  const { item, position, doubt, source, shelf, onAnswer, onOpenGoods } = props;
  const t = useStrings(pasteStrings);
  const common = useStrings(commonStrings);
  const words = useStrings(addressStrings);
  const [browsing, setBrowsing] = useState(false);
  const product = shelf.product(item.productId);
  const goods = shelf.sku(item.skuId)?.variant || (product ? shortTitle(product) : '');

  const setProduct = (picked: Orderable): void =>
    onAnswer((rows) => withProduct(rows, picked, (_, at) => at === position));
  const setVariant = (skuId: string): void =>
    onAnswer((rows) => rows.map((row) => withVariant(row, position, skuId, shelf)));
  const setQuantity = (qty: number): void =>
    onAnswer((rows) => rows.map((row) => withItem(row, position, { qty })));

  function likelyAnswers(): { label: string; onPress: () => void }[] {
    if (!product) {
      const likely = shelf.products.filter((each) => isCandidate(item, each));
      // With nothing to go by, the first few of many would look like a guess.
      if (item.candidates.length === 0 && likely.length > MOST_PRODUCTS) return [];
      return likely
        .slice(0, MOST_PRODUCTS)
        .map((each) => ({ label: shortTitle(each), onPress: () => setProduct(each) }));
    }
    if (doubt === 'quantity') {
      return USUAL_QUANTITIES.map((qty) => ({
        label: `× ${qty}`,
        onPress: () => setQuantity(qty),
      }));
    }
    const skus = product.skus.filter((sku) => sku.stock > 0 && isCandidate(item, sku));
    if (doubt === 'soldOut' || skus.length > MAX_GOODS_CANDIDATES) return [];
    return skus.map(({ id, variant }) => ({
      label: variant || common.onlyVariant,
      onPress: () => setVariant(id),
    }));
  }

  const answers = likelyAnswers();
  const choose = product ? t.change : t.chooseProduct;
  return (
    <Question text={t.doubts[doubt](goods)}>
      <Chips>
        {answers.map((answer, index) => (
          <Chip key={index} {...answer} />
        ))}
        <Chip
          label={answers.length > 0 ? words.other : choose}
          onPress={product ? onOpenGoods : () => setBrowsing(true)}
        />
      </Chips>
      {browsing && (
        <ProductSheet
          shelf={shelf}
          header={<SourceText text={source} />}
          onPick={setProduct}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Question>
  );
}
