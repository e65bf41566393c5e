import type { Output } from '@huoyuan/contract/calls';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Fragment, type ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
import { useResource } from '../../data/use-resource';
import { formatDateTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useAccount } from '../account/use-account';
import { ReturnSummary } from './return-summary';
import { returnsStrings } from './strings';

/** An order's requests, for its detail. The reseller also gets the Return button, or why not. */
export function OrderReturns({ orderId }: { orderId: string }): ReactNode {
  const t = useStrings(returnsStrings);
  const { navigate } = useNavigation();
  const isBuyer = useAccount().role === 'reseller';
  const resource = useResource('getOrderReturns', { orderId }, { refreshOn: ['ordersChanged'] });
  return (
    <Loaded resource={resource} skeleton={isBuyer && <Skeleton rows={1} />}>
      {(returns) =>
        (isBuyer || returns.requests.length > 0) && (
          <Card title={t.section}>
            {isBuyer && <Offer orderId={orderId} {...returns} />}
            {returns.requests.map((request) => (
              <Fragment key={request.id}>
                <Divider />
                <Touchable onPress={() => navigate('Return', { returnId: request.id })}>
                  <ReturnSummary brief request={request} />
                </Touchable>
              </Fragment>
            ))}
          </Card>
        )
      }
    </Loaded>
  );
}

function Offer({
  orderId,
  verdict,
  windowEndsAt,
}: Output<'getOrderReturns'> & { orderId: string }): ReactNode {
  const t = useStrings(returnsStrings);
  const language = useLanguage();
  const { navigate } = useNavigation();
  const windowEnd = windowEndsAt ? formatDateTime(windowEndsAt, language) : '';

  if (verdict !== 'allowed') {
    return (
      <Column gap="none">
        <Text color="muted">{t.obstacles[verdict]}</Text>
        {verdict === 'expired' && (
          <Text variant="caption" color="muted">
            {t.endedAt(windowEnd)}
          </Text>
        )}
      </Column>
    );
  }
  return (
    <Row>
      <Text grow variant="caption" color="muted">
        {t.openUntil(windowEnd)}
      </Text>
      <Button
        small
        variant="soft"
        icon={Undo2}
        label={t.request}
        onPress={() => navigate('RequestReturn', { orderId })}
      />
    </Row>
  );
}
