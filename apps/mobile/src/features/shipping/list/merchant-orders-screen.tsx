import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { SHIPPING_STAGES } from '@huoyuan/domain/shipping-stages';
import { type ReactNode, useState } from 'react';
import { usePicks } from '../../../data/use-picks';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { TopTabs } from '../../../navigation/top-tabs';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { useDebounced } from '../../../ui/use-debounced';
import { HeaderButtons } from '../../inbox/header-buttons';
import { NewProductButton } from '../../listing/new-product-button';
import { OrderSearchField } from '../../orders/parts/order-search';
import { CollectButton } from '../events/collect-button';
import type { ShippingRoutes } from '../routes';
import { shippingStrings } from '../strings';
import { useShippingSummary } from '../use-shipping-summary';
import { BatchFooter } from './batch-footer';
import { FoundOrders, StageOrders } from './order-lists';
import { SummaryBar } from './summary-bar';

export function MerchantOrdersScreen({
  stage: firstStage = 'toShip',
}: NonNullable<ShippingRoutes['MerchantOrders']>): ReactNode {
  const t = useStrings(shippingStrings);
  const [stage, setStage] = useState(firstStage);
  const [typed, setTyped] = useState('');
  const keyword = useDebounced(typed.trim());
  const picks = usePicks<MerchantOrder>();
  const summary = useShippingSummary();
  const { toShip } = summary;
  const products = useResource('listMerchantProducts', {}, { enabled: toShip === 0 }).data?.items;
  const isNewShop = toShip === 0 && products?.length === 0;
  const uncollected = useResource(
    'listUncollectedOrders',
    {},
    { enabled: stage === 'shipped', refreshOn: ['ordersChanged'] },
  ).data?.orderIds;

  function footer(): ReactNode {
    const batchFooter = <BatchFooter picks={picks} toShip={toShip} />;
    if (picks.items.length > 0) return batchFooter;
    if (keyword !== '') return null;
    if (isNewShop)
      return (
        <Row>
          <NewProductButton />
        </Row>
      );
    if (stage === 'shipped' && uncollected?.length) return <CollectButton orderIds={uncollected} />;
    return stage === 'toShip' && batchFooter;
  }

  return (
    <Screen
      scroll={false}
      header={<OrderSearchField value={typed} onChangeText={setTyped} />}
      action={<HeaderButtons />}
      footer={footer()}
    >
      {keyword ? (
        <FoundOrders keyword={keyword} picks={picks} />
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
              empty={isNewShop ? t.newShop : t.empty[key]}
              picks={picks}
              header={key === 'toShip' && toShip > 0 ? <SummaryBar {...summary} /> : null}
            />
          )}
        />
      )}
    </Screen>
  );
}
