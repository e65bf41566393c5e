import type { ReactNode } from 'react';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { GroupGoods } from './group-goods';
import { PlaceForm } from './place-form';
import type { GroupsRoutes } from './routes';
import { groupStrings } from './strings';

export function JoinGroupScreen({ groupId, addressId }: GroupsRoutes['JoinGroup']): ReactNode {
  const t = useStrings(groupStrings);
  const { replace } = useNavigation();
  const group = useResource('getGroup', { groupId }).data;
  return (
    <PlaceForm
      title={t.joinTitle}
      target={{ groupId }}
      initialAddressId={addressId}
      onHeld={({ checkoutId }) => replace('Pay', { checkoutId })}
    >
      {group && (
        <Card>
          <GroupGoods goods={group} />
        </Card>
      )}
    </PlaceForm>
  );
}
