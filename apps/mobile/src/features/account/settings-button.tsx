import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { IconButton } from '../../ui/icon-button';
import { accountStrings } from './strings';

/** The way into Settings, for the header of a tab. */
export function SettingsButton(): ReactNode {
  const t = useStrings(accountStrings);
  const { navigate } = useNavigation();
  return <IconButton icon={CircleUser} label={t.settings} onPress={() => navigate('Settings')} />;
}
