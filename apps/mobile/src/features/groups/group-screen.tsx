import type { Group } from '@huoyuan/contract/endpoints/groups';
import { SECOND } from '@huoyuan/domain/time';
import type { ReactNode } from 'react';
import { Loaded } from '../../data/loaded';
import { useOnline } from '../../data/use-online';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useRecipientPicker } from '../addresses/use-recipient-picker';
import { GroupGoods } from './group-goods';
import { GroupProgress } from './group-progress';
import { InviteButton } from './invite-button';
import { Members } from './members';
import type { GroupsRoutes } from './routes';
import { groupStrings } from './strings';
import { UnpaidFooter } from './unpaid-place';

/** Changes are pushed only to those who have a place. An onlooker asks. */
const POLL_MS = 15 * SECOND;

export function GroupScreen({ groupId }: GroupsRoutes['Group']): ReactNode {
  const t = useStrings(groupStrings);
  const { navigate } = useNavigation();
  const resource = useResource(
    'getGroup',
    { groupId },
    { refreshOn: ['groupChanged'], pollMs: POLL_MS },
  );
  const Footer = resource.data?.state === 'open' ? OpenFooter : EndedFooter;

  return (
    <Screen title={t.title} footer={resource.data && <Footer group={resource.data} />}>
      <Loaded resource={resource}>
        {(group) => (
          <>
            <Touchable onPress={() => navigate('Product', { productId: group.productId })}>
              <Card>
                <GroupGoods goods={group} />
              </Card>
            </Touchable>
            <Card>
              <GroupProgress group={group} />
              <Text variant="caption" color="muted">
                {t.notes[group.state]}
              </Text>
            </Card>
            <Members group={group} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function OpenFooter({ group }: { group: Group }): ReactNode {
  const t = useStrings(groupStrings);
  const { navigate } = useNavigation();
  const online = useOnline();
  const pickRecipient = useRecipientPicker();
  const { id: groupId, myPlace, actions } = group;

  if (myPlace?.isPaid) {
    return (
      <>
        {actions.invite !== 'allowed' && <Banner message={t.refusals[actions.invite]} />}
        <Row>
          <InviteButton group={group} isMain />
        </Row>
      </>
    );
  }
  if (myPlace) {
    const { checkoutId } = myPlace;
    return <UnpaidFooter group={group} onPay={() => navigate('Pay', { checkoutId })} />;
  }

  const join = (): void =>
    pickRecipient({ onPick: ([{ id }]) => navigate('JoinGroup', { groupId, addressId: id }) });
  return (
    <>
      {actions.join !== 'allowed' && <Banner message={t.refusals[actions.join]} />}
      <Row>
        <InviteButton group={group} isMain={false} />
        <Button
          grow
          label={t.join}
          disabled={!online || actions.join !== 'allowed'}
          onPress={join}
        />
      </Row>
    </>
  );
}

function EndedFooter({ group: { productId, myPlace } }: { group: Group }): ReactNode {
  const t = useStrings(groupStrings);
  const common = useStrings(commonStrings);
  const { navigate } = useNavigation();
  if (!myPlace?.isPaid) {
    return <Button label={t.startAnother} onPress={() => navigate('StartGroup', { productId })} />;
  }

  const { orderId, checkoutId } = myPlace;
  return orderId ? (
    <Button label={common.viewOrder} onPress={() => navigate('Order', { orderId })} />
  ) : (
    <Button label={t.viewRefund} onPress={() => navigate('Pay', { checkoutId })} />
  );
}
