import type { EarlierLine } from '@huoyuan/contract/endpoints/order-import';
import type { Orderable } from '@huoyuan/contract/order-draft';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CardList, headerOfCards } from '../../data/card-list';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { usePersisted } from '../../data/use-persisted';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { DraftSheet } from '../addresses/draft-sheet';
import { addressStrings } from '../addresses/strings';
import { cartStrings } from '../cart/strings';
import { GoodsSheet } from './goods-sheet';
import { OrderListStore, type OrderRow } from './order-list-store';
import { ReviewCard } from './review-card';
import { ReviewHeader } from './review-header';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';
import { useReview } from './use-review';

interface ReviewStepProps {
  shelf: Shelf;
  chosen: Orderable | undefined;
  earlier: EarlierLine[];
  onPasteMore: () => void;
  onEditText: () => void;
}

const flag = z.boolean();

/** The orders that were read, doubtful ones first, and the one tap that adds the rest. */
export const ReviewStep = observer(function ReviewStep(props: ReviewStepProps): ReactNode {
  const { shelf, chosen, earlier, onPasteMore, onEditText } = props;
  const t = useStrings(pasteStrings);
  const cart = useStrings(cartStrings);
  const words = useStrings(addressStrings);
  const toast = useToast();
  const { navigate } = useNavigation();
  const list = useStore(OrderListStore);
  const { reviews, corrections } = useReview(shelf, earlier);
  const [opened, setOpened] = useState<{ row: OrderRow; part: 'recipient' | 'goods' }>();
  const [inBook = false, setInBook] = usePersisted('paste-orders/in-book', flag);
  const add = useAction('addOrdersToCart', { refusals: t.refusals });
  const ready = reviews.flatMap(({ row, order }) => (order ? { row, order } : []));

  async function addReady(): Promise<void> {
    const { ok } = await add.run({ orders: ready.map(({ order }) => order), inBook });
    if (!ok) return;
    list.remove(ready.map(({ row }) => row));
    const viewCart = { label: cart.viewCart, onPress: () => navigate('Cart') };
    if (list.rows.length > 0) toast(t.added(ready.length), { action: viewCart });
    else viewCart.onPress();
  }

  function close(row: OrderRow): void {
    setOpened(undefined);
    corrections.put([row]);
  }

  const origin = opened?.row.sheet ? t.sheetRow(opened.row.sheet.line) : undefined;
  return (
    <Screen
      title={t.title}
      scroll={false}
      action={
        list.pasted.length > 0 && <Button label={t.editText} variant="text" onPress={onEditText} />
      }
      footer={
        <View>
          <Row justify="space-between" style={styles.options}>
            <Checkbox label={words.saveToBook} checked={inBook} onChange={setInBook} />
            <Button label={t.pasteMore} variant="text" small onPress={onPasteMore} />
          </Row>
          <Button
            label={t.addToCart(ready.length)}
            disabled={ready.length === 0}
            busy={add.busy}
            onPress={addReady}
          />
        </View>
      }
    >
      {/* A correction made while the rows are on their way would be lost with them. */}
      <View style={[styles.list, add.busy && styles.held]}>
        <CardList
          data={reviews}
          keyExtractor={({ row }) => String(row.id)}
          ListHeaderComponentStyle={headerOfCards}
          ListHeaderComponent={
            <ReviewHeader {...{ reviews, shelf, chosen, corrections }} unread={list.unread} />
          }
          renderItem={({ item: review }) => (
            <ReviewCard
              {...{ review, shelf, chosen, corrections }}
              onOpen={(part) => setOpened({ row: review.row, part })}
            />
          )}
        />
      </View>
      {opened?.part === 'recipient' && (
        <DraftSheet
          draft={opened.row.recipient}
          origin={origin}
          onClose={(recipient) => close({ ...opened.row, recipient })}
          onRemove={() => {
            setOpened(undefined);
            corrections.remove([opened.row]);
          }}
        />
      )}
      {opened?.part === 'goods' && (
        <GoodsSheet row={opened.row} origin={origin} shelf={shelf} onClose={close} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  options: { marginTop: -10 },
  list: { flex: 1 },
  held: { pointerEvents: 'none' },
});
