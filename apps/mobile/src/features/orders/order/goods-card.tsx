import type { OrderDetail } from '@huoyuan/contract/endpoints/orders';
import { formatYuan } from '@huoyuan/domain/money';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Divider, Row } from '../../../ui/layout';
import { Earn, Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { GoodsRow } from '../parts/goods-row';
import { sharedOrderStrings } from '../parts/strings';

export function GoodsCard({ order }: { order: OrderDetail }): ReactNode {
  const shared = useStrings(sharedOrderStrings);
  const common = useStrings(commonStrings);
  const { navigate } = useNavigation();
  return (
    <Card>
      <Row>
        <Icon icon={Store} size={17} />
        <Text grow bold>
          {order.shopName}
        </Text>
      </Row>
      {order.lines.map((line) => (
        <Touchable key={line.id} onPress={() => navigate('Product', { productId: line.productId })}>
          <GoodsRow goods={line} price={line.unitPrice}>
            <Text color="muted">× {line.qty}</Text>
          </GoodsRow>
        </Touchable>
      ))}
      {order.note !== '' && (
        <Text variant="caption" color="muted">
          {common.note(order.note)}
        </Text>
      )}
      <Divider />
      {order.shippingFee > 0 && (
        <Row justify="space-between">
          <Text color="muted">{shared.shippingFee}</Text>
          <Text>{formatYuan(order.shippingFee)}</Text>
        </Row>
      )}
      <Row align="baseline">
        <Text color="muted">{shared.total}</Text>
        <Row grow wrap justify="flex-end">
          {order.margin ? <Earn amount={order.margin} /> : null}
          <Price amount={order.total} />
        </Row>
      </Row>
    </Card>
  );
}
