import type { Address } from '@huoyuan/contract/address';
import type { NonEmpty } from '@huoyuan/domain/collections';
import { useStore } from '../../data/store';
import { useNavigation } from '../../navigation/use-navigation';

type OnPick = (recipients: NonEmpty<Address>) => unknown;

export interface PickOptions {
  multiple?: boolean;
  /** With `multiple`: those chosen so far, who start ticked. They need not be in the Address Book. */
  initial?: Address[];
  onPick: OnPick;
  /** Where recipients are optional: lets her confirm that there is none yet. */
  onNone?: () => void;
}

/** What the picker is asked for. A route carries only plain values, so the callback waits here. */
export class PickRequest {
  initial: Address[] = [];
  onPick: OnPick | undefined;
  onNone: PickOptions['onNone'];
}

/** Gives a function that opens the recipient picker. Going back calls nothing. */
export function useRecipientPicker(): (options: PickOptions) => void {
  const { navigate } = useNavigation();
  const request = useStore(PickRequest);
  return ({ multiple = false, initial = [], onPick, onNone }) => {
    request.initial = initial;
    request.onPick = onPick;
    request.onNone = onNone;
    navigate('RecipientPicker', { multiple });
  };
}
