import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactNode } from 'react';
import { defineStrings, useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { IconButton } from '../../ui/icon-button';

const strings = defineStrings({
  en: { inbox: 'Inbox', settings: 'Settings' },
  zh: { inbox: '消息', settings: '设置' },
});

/** The inbox and account buttons, for the `action` of a tab's screen. */
export function HeaderButtons(): ReactNode {
  const t = useStrings(strings);
  const { navigate } = useNavigation();
  return (
    <>
      <IconButton icon={Bell} label={t.inbox} onPress={() => navigate('Inbox')} />
      <IconButton icon={CircleUser} label={t.settings} onPress={() => navigate('Settings')} />
    </>
  );
}
