import type { ReactNode } from 'react';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { GroupCard } from './group-card';
import { PlaceForm } from './place-form';
import type { GroupsRoutes } from './routes';
import { groupStrings } from './strings';
import { UnpaidPlace } from './unpaid-place';

export function JoinGroupScreen({ groupId, addressId }: GroupsRoutes['JoinGroup']): ReactNode {
  const t = useStrings(groupStrings);
  const { replace, isOpen } = useNavigation();
  const group = useResource('getGroup', { groupId }, { refreshOn: ['groupChanged'] }).data;
  const payFor = ({ checkoutId }: { checkoutId: string }): void =>
    replace('Pay', { checkoutId, atOnce: isOpen() });

  const place = group?.myPlace;
  if (place && !place.isPaid) {
    return <UnpaidPlace title={t.joinTitle} group={group} onPay={() => payFor(place)} />;
  }
  return (
    <PlaceForm
      title={t.joinTitle}
      target={{ groupId }}
      initialAddressId={addressId}
      onHeld={payFor}
    >
      {group && <GroupCard group={group} />}
    </PlaceForm>
  );
}
