import { MAX_NOTE_LENGTH } from '@huoyuan/contract/endpoints/cart';
import { MAX_QUANTITY } from '@huoyuan/contract/fields';
import type { ItemDraft } from '@huoyuan/contract/order-draft';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Column, Divider, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { SourceText } from '../addresses/source-text';
import { cartStrings } from '../cart/strings';
import { VariantPicker } from '../cart/variant-picker';
import type { OrderRow } from './order-list-store';
import { ProductSheet } from './product-sheet';
import { isCandidate, itemOf, withItem } from './read-goods';
import { type Shelf, shortTitle } from './shelf';
import { pasteStrings } from './strings';
import { withVariant } from './with-variant';

interface GoodsSheetProps {
  row: OrderRow;
  origin: string | undefined;
  shelf: Shelf;
  /** Every way of closing keeps her corrections. */
  onClose: (row: OrderRow) => void;
}

/** One order's products, variants, quantities and note, under the text that they were read from. */
export function GoodsSheet({ row, origin, shelf, onClose }: GoodsSheetProps): ReactNode {
  const t = useStrings(pasteStrings);
  const cart = useStrings(cartStrings);
  const common = useStrings(commonStrings);
  const [edited, setEdited] = useState(row);
  const { items, note } = edited;
  const lastProduct = shelf.product(items.at(-1)?.productId);

  function addItem(): void {
    if (lastProduct) setEdited({ ...edited, items: [...items, itemOf(lastProduct, 1)] });
  }

  function removeItem(item: ItemDraft): void {
    setEdited({ ...edited, items: items.filter((other) => other !== item) });
  }

  return (
    <Sheet
      title={t.goods}
      onClose={() => onClose(edited)}
      footer={<Button label={common.done} onPress={() => onClose(edited)} />}
    >
      <SourceText origin={origin} text={row.recipient.source} />
      {items.map((item, position) => (
        <ItemEditor
          // A picker keeps its own choice, so all start afresh when items change places.
          key={`${position}/${items.length}`}
          item={item}
          shelf={shelf}
          onChange={(changes) => setEdited(withItem(edited, position, changes))}
          onVariant={(skuId) => setEdited(withVariant(edited, position, skuId, shelf))}
          onRemove={items.length > 1 ? () => removeItem(item) : undefined}
        />
      ))}
      <Row>
        <Button
          label={t.addItem}
          icon={Plus}
          variant="text"
          small
          disabled={!lastProduct}
          onPress={addItem}
        />
      </Row>
      <TextField
        label={cart.note}
        value={note}
        onChangeText={(typed) => setEdited({ ...edited, note: typed })}
        warning={note.trim().length > MAX_NOTE_LENGTH ? t.noteTooLong : undefined}
      />
    </Sheet>
  );
}

interface ItemEditorProps {
  item: ItemDraft;
  shelf: Shelf;
  onChange: (changes: Partial<ItemDraft>) => void;
  onVariant: (skuId: string | null) => void;
  onRemove: (() => void) | undefined;
}

function ItemEditor({ item, shelf, onChange, onVariant, onRemove }: ItemEditorProps): ReactNode {
  const t = useStrings(pasteStrings);
  const common = useStrings(commonStrings);
  const [choosing, setChoosing] = useState(false);
  const product = shelf.product(item.productId);

  return (
    <Column gap="xs">
      <Divider />
      <Row justify="space-between">
        <Chip
          label={product ? shortTitle(product) : t.chooseProduct}
          menu
          onPress={() => setChoosing(true)}
        />
        {onRemove && (
          <IconButton icon={Trash} variant="muted" label={t.removeItem} onPress={onRemove} />
        )}
      </Row>
      {product && (
        <VariantPicker
          key={product.id}
          skus={product.skus}
          skuId={item.skuId ?? undefined}
          likely={product.skus.filter((sku) => isCandidate(item, sku))}
          onChange={(skuId) => onVariant(skuId ?? null)}
        />
      )}
      <Row justify="space-between">
        <Text color={item.qty ? 'text' : 'amber'}>{common.quantity}</Text>
        <Stepper
          label={common.quantity}
          value={item.qty ?? 0}
          max={MAX_QUANTITY}
          onChange={(qty) => onChange({ qty })}
        />
      </Row>
      {choosing && (
        <ProductSheet
          shelf={shelf}
          onPick={(picked) => picked !== product && onChange(itemOf(picked, item.qty))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}
