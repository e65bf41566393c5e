import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { IconButton } from '../../ui/icon-button';
import { SettingsButton } from '../account/settings-button';
import { inboxStrings } from './strings';
import { useUnreadCount } from './use-unread-count';

/** The inbox and account buttons, for the `action` of a tab's screen. */
export function HeaderButtons(): ReactNode {
  const t = useStrings(inboxStrings);
  const { navigate } = useNavigation();
  const unread = useUnreadCount();
  return (
    <>
      <IconButton icon={Bell} label={t.inbox} badge={unread} onPress={() => navigate('Inbox')} />
      <SettingsButton />
    </>
  );
}
