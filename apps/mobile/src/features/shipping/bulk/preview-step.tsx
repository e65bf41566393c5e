import type { Output } from '@huoyuan/contract/calls';
import type { ShipmentRow } from '@huoyuan/contract/endpoints/shipping';
import { groupBy } from '@huoyuan/domain/collections';
import type { ReactNode } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/checkbox';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import type { Receipt } from './receipt-step';
import { ShipmentRows, VERDICT_LOOKS, verdictOf, VERDICTS } from './shipment-rows';
import { bulkStrings } from './strings';
import { type Preview, usePreview } from './use-preview';

interface PreviewStepProps {
  preview: Preview;
  onPreview: (preview: Preview | undefined) => void;
  onShipped: (receipt: Receipt) => void;
}

/** An order can change between the preview and the tap, so the reply has the last word on each row. */
function toReceipt(
  { rows, replacing }: Preview,
  { shipped, replaced, skipped }: Output<'shipOrders'>,
): Receipt {
  const outcomes = new Map<string | null, ShipmentRow['outcome']>(
    skipped.map(({ orderId, returnId, outcome }) => [returnId ?? orderId, outcome]),
  );
  const settled = rows.map((row) => ({
    ...row,
    outcome: outcomes.get(row.returnId ?? row.orderId) ?? row.outcome,
  }));
  const groups = groupBy(settled, (row) => verdictOf(row, replacing));
  const orderIds = (groups.get('ready') ?? []).flatMap(({ orderId, returnId }) =>
    orderId && !returnId ? orderId : [],
  );
  // An order of several products may take several rows, with its number on only one.
  const unnumbered = [...groupBy(settled, (row) => row.orderNumber).values()]
    .filter((ofOrder) => ofOrder.every(({ outcome }) => outcome === 'noNumber'))
    .flat();
  const leftOver = [...(groups.get('refused') ?? []), ...unnumbered];
  return { shipped, replaced, orderIds, leftOver };
}

export function PreviewStep({ preview, onPreview, onShipped }: PreviewStepProps): ReactNode {
  const t = useStrings(bulkStrings);
  const { source, replacing = false, replaceable } = preview;
  const again = usePreview(onPreview);
  const ship = useAction('shipOrders', {
    inline: true,
    onDone: (reply) => onShipped(toReceipt(preview, reply)),
  });
  const error = ship.error ?? again.error;

  const groups = groupBy(preview.rows, (row) => verdictOf(row, replacing));
  const shipments = (groups.get('ready') ?? []).flatMap(
    ({ orderId, returnId, carrier, trackingNo }) =>
      orderId ? { orderId, returnId, carrier, trackingNo } : [],
  );

  return (
    <Screen
      title={t.previewTitle}
      scroll={false}
      action={<Button variant="text" label={t.startOver} onPress={() => onPreview(undefined)} />}
      error={error}
      footer={
        <Button
          label={t.ship(shipments.length)}
          disabled={shipments.length === 0}
          busy={ship.busy || again.busy}
          onPress={() => ship.run({ shipments, replacing })}
        />
      }
    >
      <ShipmentRows
        rows={VERDICTS.flatMap((verdict) => groups.get(verdict) ?? [])}
        replacing={replacing}
        header={
          <Card>
            <Row wrap gap="md">
              {VERDICTS.filter((verdict) => groups.has(verdict)).map((verdict) => (
                <Text key={verdict} bold color={VERDICT_LOOKS[verdict].color}>
                  {t[verdict](groups.get(verdict)?.length ?? 0)}
                </Text>
              ))}
            </Row>
            {replaceable > 0 && (
              <Checkbox
                label={t.replace(replaceable)}
                checked={replacing}
                onChange={(checked) => again.run({ source, replacing: checked })}
              />
            )}
          </Card>
        }
      />
    </Screen>
  );
}
