import type { Input, Output, Problem } from '@huoyuan/contract/calls';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { useStore } from '../../data/store';
import { type Action, useTask } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';

export function useAddToSelection(): Action<
  Input<'addToSelection'>['items'],
  Output<'addToSelection'>,
  Problem<'addToSelection'>
> {
  const t = useStrings(selectionStrings);
  return useTask(useStore(SelectionStore).add, { refusals: { selectionFull: t.full } });
}

/** Undo adds the items again, with their markups and titles. */
export function useRemoveFromSelection(
  onRemoved: () => void,
): Action<SelectionItem[], unknown, Problem<'removeFromSelection'>> {
  const t = useStrings(selectionStrings);
  const toast = useToast();
  const selection = useStore(SelectionStore);
  const add = useAddToSelection();

  return useTask(
    (items: SelectionItem[]) => selection.remove(items.map(({ product }) => product.id)),
    {
      onDone(_reply, items) {
        const before = items.map(({ product, markup, customTitle }) => ({
          productId: product.id,
          markup,
          customTitle,
        }));
        onRemoved();
        toast(t.removed(items.length), { undo: () => add.run(before) });
      },
    },
  );
}
