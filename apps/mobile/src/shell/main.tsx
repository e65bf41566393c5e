import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useCartCount } from '../features/cart/use-cart-count';
import { useOpenReturns } from '../features/returns/inbox/use-open-returns';
import { useShippingSummary } from '../features/shipping/use-shipping-summary';
import { useStrings } from '../i18n/strings';
import { Arrival } from '../navigation/arrival';
import { Layer } from '../navigation/layer';
import type { IncomingLinks } from '../navigation/links';
import { Navigator } from '../navigation/navigator';
import { SwipeBack } from '../navigation/swipe-back';
import { Column } from '../ui/layout';
import { useConfirm, useToast } from '../ui/overlays';
import { kitStrings } from '../ui/strings';
import { TabBar } from '../ui/tab-bar';
import { RouteScreen } from './route-screen';
import { shellStrings } from './strings';
import { tabIcons, tabsByRole } from './tabs';

interface MainProps {
  role: keyof typeof tabsByRole;
  links: IncomingLinks;
}

/** The signed-in app: a role's tabs, and the stack of screens over them. */
export const Main = observer(function Main({ role, links }: MainProps): ReactNode {
  const t = useStrings(shellStrings);
  const navigator = useNavigator({ role, links });
  const { toAnswer, toSend } = useOpenReturns();
  const badges: Partial<Record<keyof typeof tabIcons, number>> = {
    Cart: useCartCount(),
    MerchantOrders: useShippingSummary().toShip,
    ReturnsInbox: toAnswer + toSend,
  };
  const { tabs, activeTab, stack } = navigator;

  return (
    <>
      <Layer shown={stack.length === 0}>
        <Arrival isRoot>
          <Column grow>
            {tabs.map((entry) => (
              <Layer key={entry.key} shown={entry.name === activeTab}>
                <RouteScreen navigator={navigator} entry={entry} isTab />
              </Layer>
            ))}
          </Column>
          <TabBar
            tabs={tabsByRole[role].map((key) => ({
              key,
              label: t.tabs[key],
              icon: tabIcons[key],
              badge: badges[key],
            }))}
            value={activeTab as keyof typeof tabIcons}
            onChange={(name) => navigator.navigate(name)}
          />
        </Arrival>
      </Layer>
      {stack.map((entry) => (
        <Layer key={entry.key} shown={entry === stack.at(-1)}>
          <SwipeBack navigator={navigator}>
            <Arrival>
              <RouteScreen navigator={navigator} entry={entry} />
            </Arrival>
          </SwipeBack>
        </Layer>
      ))}
    </>
  );
});

/** Makes the navigator and ties it to the device: links, the keyboard and Android's back. */
function useNavigator({ role, links }: MainProps): Navigator {
  const t = useStrings(shellStrings);
  const { discard } = useStrings(kitStrings);
  const toast = useToast();
  const confirm = useConfirm();
  const question = useRef(discard);
  const [navigator] = useState(
    () => new Navigator(tabsByRole[role], () => confirm(question.current)),
  );

  useEffect(() => {
    question.current = discard;
  }, [discard]);

  useEffect(
    () =>
      links.follow((to) =>
        role === 'reseller' ? navigator.navigate(...to) : toast(t.resellersOnly),
      ),
    [links, role, navigator, toast, t],
  );

  // A reaction runs before the next screen mounts, so that screen can still take the focus.
  useEffect(
    () =>
      reaction(
        () => navigator.stack,
        () => Keyboard.dismiss(),
      ),
    [navigator],
  );

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => navigator.goBack());
    return () => back.remove();
  }, [navigator]);

  return navigator;
}
