import type { CartLine } from '@huoyuan/domain/cart';
import { idsOf } from '@huoyuan/domain/collections';
import { useProblemText } from '../../data/problem-text';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { useRecipientPicker } from '../addresses/use-recipient-picker';
import { type CartResult, CartStore } from './cart-store';
import { cartStrings } from './strings';

interface CartActions {
  /** Zero removes the line. */
  setQuantity: (line: CartLine, qty: number) => Promise<unknown>;
  remove: (lines: CartLine[]) => Promise<void>;
  chooseRecipients: (lineId: string) => void;
  addRecipients: (skuId: string) => void;
}

/** What a tap in the cart does. Each reports its own failure in a toast. */
export function useCartActions(): CartActions {
  const t = useStrings(cartStrings);
  const cart = useStore(CartStore);
  const toast = useToast();
  const pickRecipients = useRecipientPicker();
  const textOf = useProblemText<Extract<CartResult, { ok: false }>['problem']>(t.refusals);

  async function succeeds(change: Promise<CartResult>): Promise<boolean> {
    const result = await change;
    if (!result.ok) toast(textOf(result.problem) ?? result.problem.message);
    return result.ok;
  }

  async function remove(lines: CartLine[]): Promise<void> {
    if (await succeeds(cart.remove(idsOf(lines)))) {
      toast(t.removed(lines.length), { undo: () => restore(lines) });
    }
  }

  /** These lines are nowhere else by now, so a failed Undo is offered again. */
  async function restore(lines: CartLine[]): Promise<void> {
    const result = await cart.restore(
      lines.map(({ id, skuId, qty, addressId, note }) => ({ id, skuId, qty, addressId, note })),
    );
    if (result.ok) return;
    toast(textOf(result.problem) ?? result.problem.message, { undo: () => restore(lines) });
  }

  return {
    remove,
    setQuantity: (line, qty) =>
      qty === 0 ? remove([line]) : succeeds(cart.setQuantity({ lineId: line.id, qty })),
    chooseRecipients: (lineId) =>
      pickRecipients({
        multiple: true,
        onPick: (picked) => succeeds(cart.changeLine({ lineId, addressIds: idsOf(picked) })),
      }),
    addRecipients: (skuId) =>
      pickRecipients({
        multiple: true,
        onPick: (picked) =>
          succeeds(cart.add(picked.map(({ id }) => ({ skuId, qty: 1, addressId: id })))),
      }),
  };
}
