import type { Output } from '@huoyuan/contract/calls';
import { MAX_EARNING_PRODUCTS, type PeriodChoice } from '@huoyuan/contract/endpoints/reports';
import { formatYuan } from '@huoyuan/domain/money';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded';
import { usePorts } from '../../data/ports';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Price } from '../../ui/price';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { EarningsChart } from './earnings-chart';
import { PeriodPicker } from './period-picker';
import { reportsStrings } from './strings';

type Earnings = Output<'getEarnings'>;

export function EarningsScreen(): ReactNode {
  const t = useStrings(reportsStrings);
  const [period, setPeriod] = useState<PeriodChoice>('last7Days');
  const resource = useResource('getEarnings', { period }, { refreshOn: ['ordersChanged'] });
  return (
    <Screen title={t.earnings}>
      <PeriodPicker
        offered={['last7Days', 'last30Days']}
        value={period}
        lastDay={resource.data?.period.to}
        onChange={setPeriod}
      />
      <Loaded resource={resource}>{(earnings) => <Figures {...earnings} />}</Loaded>
    </Screen>
  );
}

function Figures(earnings: Earnings): ReactNode {
  const { period, margin, shippingFees, sales, units, days, products } = earnings;
  const t = useStrings(reportsStrings);
  const dates = `${period.from} – ${period.to}`;
  if (units === 0 && shippingFees === 0) {
    return <EmptyState icon={Wallet} title={t.noEarnings} hint={t.noEarningsHint} />;
  }
  return (
    <>
      <Card role="group" aria-label={t.earned}>
        <Column gap="none">
          <Row wrap justify="space-between">
            <Text bold>{t.earned}</Text>
            <Text variant="caption" color="muted">
              {dates}
            </Text>
          </Row>
          <Price size="large" color={margin < 0 ? 'text' : 'green'} amount={margin} />
          <Text color="muted">{t.soldFor(units, formatYuan(sales))}</Text>
          {shippingFees > 0 && <Text color="muted">{t.afterFees(formatYuan(shippingFees))}</Text>}
        </Column>
      </Card>
      <EarningsChart key={dates} period={period} days={days} />
      {products.length > 0 && (
        <Card title={t.byProduct}>
          {products.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              share={product.margin / (margin + shippingFees)}
            />
          ))}
          {products.length === MAX_EARNING_PRODUCTS && (
            <Text variant="caption" color="muted">
              {t.onlyBest(products.length)}
            </Text>
          )}
        </Card>
      )}
      <Text variant="caption" color="muted">
        {t.earningRule}
      </Text>
    </>
  );
}

function ProductRow({
  product,
  share,
}: {
  product: Earnings['products'][number];
  share: number;
}): ReactNode {
  const t = useStrings(reportsStrings);
  const { backend } = usePorts();
  const { navigate } = useNavigation();
  return (
    <Column gap="xs">
      <Touchable onPress={() => navigate('Product', { productId: product.id })}>
        <Row>
          <Picture uri={backend.url(product.image)} size={44} />
          <Column grow gap="none">
            <Text numberOfLines={1}>{product.title}</Text>
            <Row wrap justify="space-between" gap="xs">
              <Text variant="caption" color="muted">
                {t.sold(product.units)}
              </Text>
              <Price size="small" color="green" amount={product.margin} />
            </Row>
          </Column>
        </Row>
      </Touchable>
      <ProgressBar label={product.title} value={share} color="green" />
    </Column>
  );
}
