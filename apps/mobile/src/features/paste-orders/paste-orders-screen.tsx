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
import { OrderListStore } from './order-list-store';
import { PasteStep } from './paste-step';
import { ProductChoice } from './product-choice';
import { readPastedOrders } from './read-goods';
import { ReviewStep } from './review-step';
import type { PasteOrdersRoutes } from './routes';
import { pasteStrings } from './strings';
import { useShelf } from './use-shelf';

type Params = PasteOrdersRoutes['PasteOrders'];

/** Text that is not recognised yet: a new paste, or an edit of the text behind the list. */
const boxSchema = z.object({ text: z.string(), isEdit: z.boolean() });

export function PasteOrdersScreen({ productId }: Params): ReactNode {
  const t = useStrings(pasteStrings);
  const list = useStore(OrderListStore);
  // Rows from an earlier visit may be for a product that is in neither her cart nor her selection.
  const [productIds] = useState(() => {
    const ofRows = list.rows.flatMap(({ items }) => items.map((item) => item.productId));
    return unique([productId, ...ofRows].flatMap((id) => id ?? []));
  });
  const context = useResource('getPasteContext', { productIds });

  if (context.data) return <Steps context={context.data} productId={productId} />;
  return <PendingScreen title={t.title} resource={context} />;
}

const Steps = observer(function Steps({
  context,
  productId,
}: Params & { context: Output<'getPasteContext'> }): ReactNode {
  const t = useStrings(pasteStrings);
  const common = useStrings(commonStrings);
  const words = useStrings(addressStrings);
  const toast = useToast();
  const list = useStore(OrderListStore);
  const shelf = useShelf(context.products);
  const { products } = shelf;
  const [chosenId, setChosenId] = useState(productId);
  const [box, setBox] = usePersisted('paste-orders/box', boxSchema);
  const chosen = products.length === 1 ? products[0] : shelf.product(chosenId);
  const hasRows = list.rows.length > 0;

  if (hasRows && !box) {
    return (
      <ReviewStep
        shelf={shelf}
        chosen={chosen}
        earlier={context.earlier}
        onPasteMore={() => setBox({ text: '', isEdit: false })}
        onEditText={() => setBox({ text: list.text, isEdit: true })}
      />
    );
  }

  const { text = '', isEdit = false } = box ?? {};

  function read(pasted: string): boolean {
    const reading = readPastedOrders(pasted, products, chosen);
    if (reading.orders.length === 0) return false;
    if (isEdit ? list.replacePasted(reading) : list.add(reading)) setBox(undefined);
    else toast(t.listFull);
    return true;
  }

  function discardText(): void {
    setBox(undefined);
    if (text && text !== list.text) toast(t.textDiscarded, { undo: () => setBox(box) });
  }

  return (
    <PasteStep
      paste={{ text, read, setText: (typed) => setBox({ text: typed, isEdit }) }}
      action={
        (hasRows || text !== '') && (
          <Button
            label={hasRows ? common.cancel : words.clear}
            variant="text"
            onPress={discardText}
          />
        )
      }
      above={<ProductChoice shelf={shelf} chosen={chosen} onChoose={setChosenId} />}
      below={
        !isEdit && (
          <ImportCard
            productId={chosen?.id}
            onRead={(reading) => (list.add(reading) ? discardText() : toast(t.listFull))}
          />
        )
      }
    />
  );
});
