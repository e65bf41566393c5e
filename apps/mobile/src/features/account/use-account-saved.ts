import type { Account } from '@huoyuan/contract/endpoints/accounts';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { useToast } from '../../ui/overlays';
import { accountStrings } from './strings';
import { useSession } from './use-account';

/** Gives what a screen does once it has saved a change to the account. */
export function useAccountSaved(): (account: Account) => Promise<void> {
  const t = useStrings(accountStrings);
  const session = useSession();
  const toast = useToast();
  const { finish } = useNavigation();

  return async (account) => {
    await session.setAccount(account);
    toast(t.saved);
    finish();
  };
}
