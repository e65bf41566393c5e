import { BUYER_STAGES } from '@huoyuan/domain/buyer-orders';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { TopTabs } from '../../../navigation/top-tabs';
import { useNavigation } from '../../../navigation/use-navigation';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { useDebounced } from '../../../ui/use-debounced';
import { HeaderButtons } from '../../inbox/header-buttons';
import { reportsStrings } from '../../reports/strings';
import { OrderSearchField } from '../parts/order-search';
import { ordersStrings } from '../strings';
import { FoundOrders, type OrdersTab, TabOrders } from './order-lists';

const TABS: OrdersTab[] = ['all', ...BUYER_STAGES];

export function OrdersScreen(): ReactNode {
  const t = useStrings(ordersStrings);
  const { earnings } = useStrings(reportsStrings);
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<OrdersTab>('all');
  const [typed, setTyped] = useState('');
  const keyword = useDebounced(typed.trim());
  const open = useResource('countOpenOrders', {}, { refreshOn: ['ordersChanged'] });
  const counts: Partial<Record<OrdersTab, number>> = open.data ?? {};

  const search = <OrderSearchField value={typed} onChangeText={setTyped} />;
  const buttons = (
    <>
      <IconButton icon={Wallet} label={earnings} onPress={() => navigate('Earnings')} />
      <HeaderButtons />
    </>
  );
  return (
    <Screen scroll={false} header={search} action={buttons}>
      {keyword ? (
        <FoundOrders keyword={keyword} />
      ) : (
        <TopTabs
          tabs={TABS.map((key) => ({ key, label: t.tabs[key], badge: counts[key] }))}
          value={tab}
          onChange={setTab}
          renderTab={(key) => <TabOrders tab={key} />}
        />
      )}
    </Screen>
  );
}
