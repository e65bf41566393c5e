import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentType, memo, type ReactNode, useMemo } from 'react';
import { useOnline } from '../data/use-online';
import { useStrings } from '../i18n/strings';
import type { Entry, Navigator } from '../navigation/navigator';
import { PlaceContext } from '../navigation/use-navigation';
import { Banner } from '../ui/banner';
import { ScreenContext, type ScreenPlace } from '../ui/screen-context';
import { ErrorBoundary } from './error-boundary';
import { screens } from './screens';
import { shellStrings } from './strings';

interface RouteScreenProps {
  navigator: Navigator;
  entry: Entry;
  isTab?: boolean;
}

/** One open screen, with what it needs to know of its place. */
export const RouteScreen = memo(function RouteScreen({
  navigator,
  entry: { key, name, params },
  isTab = false,
}: RouteScreenProps): ReactNode {
  const Content = screens[name] as ComponentType;
  const place = useMemo(() => ({ navigator, key }), [navigator, key]);
  const frame: ScreenPlace = {
    goBack: isTab ? undefined : () => navigator.goBack(),
    banner: <OfflineBanner />,
    aboveTabBar: isTab,
  };

  return (
    <PlaceContext value={place}>
      <ScreenContext value={frame}>
        <ErrorBoundary>
          <Content {...params} />
        </ErrorBoundary>
      </ScreenContext>
    </PlaceContext>
  );
});

function OfflineBanner(): ReactNode {
  const t = useStrings(shellStrings);
  return useOnline() ? null : <Banner flush icon={WifiOff} message={t.offline} />;
}
