import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { SHIPPING_STAGES, type ShippingStage } from '@huoyuan/domain/shipping-stages';
import { type ReactNode, useState } from 'react';
import { useResource } from '../../../data/use-resource';
import { usePicks } from '../../../data/use-picks';
import { useStrings } from '../../../i18n/strings';
import { Screen } from '../../../ui/screen';
import { TopTabs } from '../../../ui/top-tabs';
import { useDebounced } from '../../../ui/use-debounced';
import { HeaderButtons } from '../../inbox/header-buttons';
import { OrderSearchField } from '../../orders/parts/order-search';
import { shippingStrings } from '../strings';
import { BatchFooter } from './batch-footer';
import { FoundOrders, StageOrders } from './order-lists';
import { SummaryBar } from './summary-bar';

export function MerchantOrdersScreen(): ReactNode {
  const t = useStrings(shippingStrings);
  const [stage, setStage] = useState<ShippingStage>('toShip');
  const [typed, setTyped] = useState('');
  const keyword = useDebounced(typed.trim());
  const picks = usePicks<MerchantOrder>();
  const { data: summary } = useResource('getShippingSummary', {}, { refreshOn: ['ordersChanged'] });
  const toShip = summary?.toShip ?? 0;
  const showsWork = stage === 'toShip' && keyword === '';
  const hasPicks = picks.items.length > 0;

  return (
    <Screen
      scroll={false}
      header={<OrderSearchField value={typed} onChangeText={setTyped} />}
      action={<HeaderButtons />}
      footer={(showsWork || hasPicks) && <BatchFooter picks={picks} toShip={toShip} />}
    >
      {keyword ? (
        <FoundOrders shown keyword={keyword} picks={picks} />
      ) : (
        <TopTabs
          tabs={SHIPPING_STAGES.map((key) => ({ key, label: t.stages[key] }))}
          value={stage}
          onChange={(next) => {
            setStage(next);
            picks.close();
          }}
          renderTab={(key) => (
            <StageOrders
              stage={key}
              shown={key === stage}
              picks={picks}
              header={
                key === 'toShip' && summary && toShip > 0 ? <SummaryBar {...summary} /> : null
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
