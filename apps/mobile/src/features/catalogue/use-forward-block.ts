import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { catalogueStrings } from './strings';

/** Why a product cannot be forwarded now, or null when it can. */
export function useForwardBlock({ forwardAllowed }: { forwardAllowed: boolean }): string | null {
  const t = useStrings(catalogueStrings);
  const online = useOnline();
  if (!forwardAllowed) return t.forwardForbidden;
  return online ? null : t.forwardOffline;
}
