import type { Output } from '@huoyuan/contract/calls';
import { unique } from '@huoyuan/domain/collections';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { PendingScreen } from '../../data/pending-screen';
import { useStore } from '../../data/store';
import { usePersisted } from '../../data/use-persisted';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlays';
import { addressStrings } from '../addresses/strings';
import { ImportCard } from './import-card';
import { OrderListStore, type Reading } from './order-list-store';
import { PasteStep } from './paste-step';
import { ProductChoice } from './product-choice';
import { readPastedOrders } from './read-goods';
import { ReviewStep } from './review-step';
import type { PasteOrdersRoutes } from './routes';
import { pasteStrings } from './strings';
import { useShelf } from './use-shelf';
import { WaitingBanner } from './waiting-banner';

type Params = PasteOrdersRoutes['PasteOrders'];

/** Text that is not recognised yet: a new paste, or an edit of the text behind the list. */
const boxSchema = z.object({
  text: z.string(),
  isEdit: z.boolean(),
  /** The new paste that an edit has interrupted. */
  setAside: z.string().optional(),
});

export function PasteOrdersScreen({ productId, showsWaiting }: Params): ReactNode {
  const t = useStrings(pasteStrings);
  const list = useStore(OrderListStore);
  // Rows from an earlier visit may be for a product that is in neither her cart nor her selection.
  const [productIds] = useState(() => {
    const ofRows = list.rows.flatMap(({ items }) => items.map((item) => item.productId));
    return unique([productId, ...ofRows].flatMap((id) => id ?? []));
  });
  const context = useResource('getPasteContext', { productIds });

  if (context.data) return <Steps context={context.data} {...{ productId, showsWaiting }} />;
  return <PendingScreen title={t.title} resource={context} />;
}

const Steps = observer(function Steps({
  context,
  productId,
  showsWaiting,
}: Params & { context: Output<'getPasteContext'> }): ReactNode {
  const t = useStrings(pasteStrings);
  const common = useStrings(commonStrings);
  const words = useStrings(addressStrings);
  const toast = useToast();
  const list = useStore(OrderListStore);
  const shelf = useShelf(context.products);
  const { products } = shelf;
  const [box, setBox] = usePersisted('paste-orders/box', boxSchema);
  const { text = '', isEdit = false, setAside } = box ?? {};
  const [chosenId, setChosenId] = useState(isEdit ? undefined : productId);
  const chosen = products.length === 1 ? products[0] : shelf.product(chosenId);
  const [isPasting, setPasting] = useState(!showsWaiting && !isEdit && Boolean(productId ?? text));
  const [leftOver] = useState(list.rows);

  function editText(): void {
    const items = list.pasted.flatMap((row) => row.items);
    // Otherwise a mended message would be read as an order for the chosen product.
    if (items.some((item) => item.productId && item.productId !== chosenId)) setChosenId(undefined);
    setBox({ text: list.text, isEdit: true, setAside: text });
  }

  if (list.rows.length > 0 && !isPasting && !isEdit) {
    const isMixed = leftOver.some(({ items }) =>
      items.some((item) => item.productId !== chosen?.id),
    );
    return (
      <ReviewStep
        shelf={shelf}
        chosen={isMixed ? undefined : chosen}
        earlier={context.earlier}
        onPasteMore={() => setPasting(true)}
        onEditText={editText}
      />
    );
  }

  function emptyBox(): void {
    setBox(setAside ? { text: setAside, isEdit: false } : undefined);
  }

  function showList(): void {
    emptyBox();
    setPasting(false);
  }

  function read(pasted: string): boolean {
    const reading = readPastedOrders(pasted, products, chosen);
    if (reading.orders.length === 0) return false;
    if (isEdit ? list.replacePasted(reading) : list.add(reading)) showList();
    else toast(t.listFull);
    return true;
  }

  function discardText(): void {
    emptyBox();
    if (text && text !== list.text) toast(t.textDiscarded, { undo: () => setBox(box) });
  }

  function takeSheet(reading: Reading): void {
    if (!list.add(reading)) return toast(t.listFull);
    discardText();
    setPasting(false);
  }

  return (
    <PasteStep
      paste={{ text, read, setText: (typed) => setBox({ text: typed, isEdit, setAside }) }}
      action={
        (isEdit || text !== '') && (
          <Button
            label={isEdit ? common.cancel : words.clear}
            variant="text"
            onPress={discardText}
          />
        )
      }
      above={
        <>
          {!isEdit && <WaitingBanner onReview={() => setPasting(false)} />}
          <ProductChoice shelf={shelf} chosen={chosen} onChoose={setChosenId} />
        </>
      }
      below={!isEdit && <ImportCard productId={chosen?.id} onRead={takeSheet} />}
    />
  );
});
