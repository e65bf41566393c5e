import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { liveStrings } from './strings';

export function NeedsConnection(): ReactNode {
  const t = useStrings(liveStrings);
  return (
    <Screen title={t.live}>
      <EmptyState icon={WifiOff} title={t.offline} hint={t.offlineHint} />
    </Screen>
  );
}
