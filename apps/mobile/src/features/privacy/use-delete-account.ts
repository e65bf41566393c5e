import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useConfirm } from '../../ui/overlays';
import { useSession } from '../account/use-account';
import { privacyStrings } from './strings';

/** The props of a button that asks once, deletes the account and signs out. */
export function useDeleteAccount(): { label: string; busy: boolean; onPress: () => Promise<void> } {
  const t = useStrings(privacyStrings);
  const session = useSession();
  const confirm = useConfirm();
  const { run, busy } = useAction('deleteAccount', {
    refusals: { businessOpen: t.notYet },
    onDone: () => session.signOut(),
  });

  async function onPress(): Promise<void> {
    if (await confirm(t.question)) await run({});
  }
  return { label: t.deleteAccount, busy, onPress };
}
