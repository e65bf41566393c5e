import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { forwardingStrings } from './strings';

/** Why a product cannot be forwarded now, or null when it can. */
export function useForwardBlock(
  { forwardAllowed }: { forwardAllowed: boolean },
  onSale = true,
): string | null {
  const t = useStrings(forwardingStrings);
  const online = useOnline();
  if (!onSale) return t.withdrawn;
  if (!forwardAllowed) return t.forbidden;
  return online ? null : t.offline;
}
