import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { idsOf } from '@huoyuan/domain/collections';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Picks } from '../../../data/use-picks';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { BatchTool } from '../batch-tool';
import { BulkShipButton } from '../bulk/bulk-ship-button';
import { TrackOrdersButton } from '../events/track-orders-button';
import { shippingStrings } from '../strings';
import { useAcceptOrders, usePrintout } from '../use-order-actions';

interface BatchFooterProps {
  picks: Picks<MerchantOrder>;
  toShip: number;
}

/** The tools that work on the selected orders or, with none selected, on all that are to ship. */
export function BatchFooter({ picks, toShip }: BatchFooterProps): ReactNode {
  const t = useStrings(shippingStrings);
  const { navigate } = useNavigation();
  const sheet = usePrintout('exportOrders');
  const labels = usePrintout('printLabels');

  const orders = picks.items;
  const hasPicks = orders.length > 0;
  const batch = hasPicks ? { orderIds: idsOf(orders) } : {};
  const idle = !hasPicks && toShip === 0;
  const allShipped = hasPicks && orders.every(({ actions }) => actions.ship !== 'allowed');

  return (
    <>
      {hasPicks && (
        <Row style={styles.picks}>
          <Text grow bold>
            {t.selectedCount(orders.length)}
          </Text>
          <Button variant="text" label={t.clearSelection} onPress={picks.close} />
        </Row>
      )}
      <Row>
        {!allShipped && (
          <BatchTool
            icon={ClipboardList}
            label={t.pickList}
            idle={idle}
            onPress={() => navigate('PickList', batch)}
          />
        )}
        <BatchTool
          icon={FileDown}
          label={t.export}
          idle={idle}
          busy={sheet.busy}
          onPress={() => sheet.run(batch)}
        />
        <BatchTool
          icon={Printer}
          label={t.labels}
          idle={idle}
          busy={labels.busy}
          onPress={() => labels.run(batch)}
        />
        <MainButton picks={picks} />
      </Row>
    </>
  );
}

/** The next step for the selected orders, or else Bulk ship. */
function MainButton({ picks }: Pick<BatchFooterProps, 'picks'>): ReactNode {
  const t = useStrings(shippingStrings);
  const accept = useAcceptOrders();
  const orders = picks.items;
  const orderIds = idsOf(orders);

  if (orders.some(({ actions }) => actions.accept === 'allowed')) {
    return (
      <Button
        grow
        label={t.accept}
        accessibilityLabel={t.acceptSelected}
        busy={accept.busy}
        onPress={() => accept.run({ orderIds })}
      />
    );
  }
  if (orders.some(({ actions }) => actions.track === 'allowed')) {
    return <TrackOrdersButton orderIds={orderIds} onAdded={picks.close} />;
  }
  return <BulkShipButton parcels="orders" />;
}

const styles = StyleSheet.create({
  picks: { marginVertical: -space.sm, paddingLeft: space.xs },
});
