import type { Address } from '@huoyuan/contract/address';
import type { NonEmpty } from '@huoyuan/domain/collections';
import { useStore } from '../../data/store';
import { useNavigation } from '../../navigation/use-navigation';

type OnPick = (recipients: NonEmpty<Address>) => unknown;

/** Who awaits the picker's result. A route carries only plain values, so the callback waits here. */
export class PickRequest {
  onPick: OnPick | undefined;
}

/** Gives a function that opens the recipient picker. Going back calls nothing. */
export function useRecipientPicker(): (request: { multiple?: boolean; onPick: OnPick }) => void {
  const { navigate } = useNavigation();
  const request = useStore(PickRequest);
  return ({ multiple = false, onPick }) => {
    request.onPick = onPick;
    navigate('RecipientPicker', { multiple });
  };
}
