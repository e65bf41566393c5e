import type { MerchantOrder } from '@huoyuan/contract/endpoints/shipping';
import { idsOf } from '@huoyuan/domain/collections';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Picks } from '../../../data/use-picks';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { type Glyph, Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { colors, dimmed, space, TOUCH } from '../../../ui/theme';
import { type Press, Touchable } from '../../../ui/touchable';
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
  const accept = useAcceptOrders();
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
        <Tool
          icon={ClipboardList}
          label={t.pickList}
          idle={idle || allShipped}
          onPress={() => navigate('PickList', batch)}
        />
        <Tool
          icon={FileDown}
          label={t.export}
          idle={idle}
          busy={sheet.busy}
          onPress={() => sheet.run(batch)}
        />
        <Tool
          icon={Printer}
          label={t.labels}
          idle={idle}
          busy={labels.busy}
          onPress={() => labels.run(batch)}
        />
        {orders.some(({ actions }) => actions.accept === 'allowed') ? (
          <Button
            grow
            label={t.accept}
            accessibilityLabel={t.acceptSelected}
            busy={accept.busy}
            onPress={() => accept.run(batch)}
          />
        ) : (
          <Button grow label={t.bulkShip} onPress={() => navigate('BulkShip')} />
        )}
      </Row>
    </>
  );
}

interface ToolProps {
  icon: Glyph;
  label: string;
  idle: boolean;
  busy?: boolean;
  onPress: Press;
}

function Tool({ icon, label, idle, busy = false, onPress }: ToolProps): ReactNode {
  return (
    <Touchable
      aria-busy={busy}
      disabled={idle || busy}
      onPress={onPress}
      style={[styles.tool, idle && dimmed]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={icon} />}
      <Text variant="micro">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picks: { marginVertical: -space.sm, paddingLeft: space.xs },
  tool: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
