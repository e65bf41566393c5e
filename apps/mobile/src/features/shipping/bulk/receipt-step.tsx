import type { ShipmentRow } from '@huoyuan/contract/endpoints/shipping';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { usePrintout } from '../use-order-actions';
import { ShipmentRows } from './shipment-rows';
import { bulkStrings } from './strings';

export interface Receipt {
  shipped: number;
  replaced: number;
  /** The orders that got a number. An exchange's label is on its request. */
  orderIds: string[];
  leftOver: ShipmentRow[];
}

export function ReceiptStep({ shipped, replaced, orderIds, leftOver }: Receipt): ReactNode {
  const t = useStrings(bulkStrings);
  const common = useStrings(commonStrings);
  const { finish } = useNavigation();
  const labels = usePrintout('printLabels');
  const hasParcels = shipped + replaced > 0;
  return (
    <Screen
      title={t.title}
      scroll={false}
      footer={
        <Row>
          {orderIds.length > 0 && (
            <Button
              grow
              variant="soft"
              label={t.printLabels}
              busy={labels.busy}
              onPress={() => labels.run({ orderIds })}
            />
          )}
          <Button grow label={common.done} onPress={finish} />
        </Row>
      }
    >
      <ShipmentRows
        rows={leftOver}
        header={
          <Column gap="md">
            <Card style={styles.result}>
              <Icon icon={PackageCheck} size={44} color={hasParcels ? 'green' : 'muted'} />
              {(shipped > 0 || replaced === 0) && <Text variant="title">{t.shipped(shipped)}</Text>}
              {replaced > 0 && <Text variant="title">{t.replaced(replaced)}</Text>}
              {hasParcels && (
                <Text center color="muted">
                  {t.buyersTold}
                </Text>
              )}
            </Card>
            {leftOver.length > 0 && (
              <Text bold color="amber">
                {t.leftOver(leftOver.length)}
              </Text>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center', paddingVertical: space.xl } });
