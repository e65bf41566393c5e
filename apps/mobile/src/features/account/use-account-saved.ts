import type { Account } from '@huoyuan/contract/endpoints/accounts';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { useToast } from '../../ui/overlays';
import { useSession } from './use-account';

/** Gives what a screen does once it has saved a change to the account. */
export function useAccountSaved(): (account: Account) => Promise<void> {
  const common = useStrings(commonStrings);
  const session = useSession();
  const toast = useToast();
  const { finish } = useNavigation();

  return async (account) => {
    await session.setAccount(account);
    toast(common.saved);
    finish();
  };
}
