import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { IconButton } from '../../ui/icon-button';
import { SettingsButton } from '../account/settings-button';

const strings = defineStrings({
  en: { inbox: 'Inbox' },
  zh: { inbox: '消息' },
});

/** The inbox and account buttons, for the `action` of a tab's screen. */
export function HeaderButtons(): ReactNode {
  const t = useStrings(strings);
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton icon={Bell} label={t.inbox} onPress={() => navigate('Inbox')} />
      <SettingsButton />
    </>
  );
}
