import type { Output } from '@huoyuan/contract/calls';
import { HOUR } from '@huoyuan/domain/time';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { PendingScreen } from '../../data/pending-screen';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { formatDuration } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { Chip, Chips } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GroupGoods } from './group-goods';
import { PlaceForm } from './place-form';
import type { GroupsRoutes } from './routes';
import { groupStrings } from './strings';
import { UnpaidPlace } from './unpaid-place';

export function StartGroupScreen({ productId }: GroupsRoutes['StartGroup']): ReactNode {
  const t = useStrings(groupStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { navigate, replace, isOpen } = useNavigation();
  const resource = useResource('getProduct', { productId });
  const unpaid = useResource('listGroups', { scope: 'unpaid' }, { refreshOn: ['groupChanged'] });
  const [chosenId, choose] = useState<string>();

  /** Leaves the group under Pay, so that she comes back to Invite. */
  function payFor({ groupId, checkoutId }: Output<'startGroupBuy'>): void {
    const atOnce = isOpen();
    replace('Group', { groupId });
    navigate('Pay', { checkoutId, atOnce });
  }

  const held = unpaid.data?.items.find((group) => group.productId === productId);
  if (held?.myPlace) {
    const place = { groupId: held.id, checkoutId: held.myPlace.checkoutId };
    return <UnpaidPlace title={t.start} group={held} onPay={() => payFor(place)} />;
  }

  const product = resource.data;
  if (!product) {
    return <PendingScreen title={t.start} resource={resource} notFound={t.refusals.notOnSale} />;
  }

  const offered = product.skus.flatMap(({ groupOffer, ...sku }) =>
    groupOffer && sku.stock > 0 ? [{ ...sku, offer: groupOffer }] : [],
  );
  // The cheapest is the one whose price brought her here.
  const [cheapest] = [...offered].sort((a, b) => a.offer.price - b.offer.price);
  const sku = offered.find(({ id }) => id === chosenId) ?? cheapest;
  if (!sku) {
    const seeOffers = { label: t.seeOffers, onPress: (): void => replace('GroupMall') };
    return (
      <Screen title={t.start}>
        <EmptyState icon={Users} title={t.refusals.notOnSale} action={seeOffers} />
      </Screen>
    );
  }

  const { price: groupPrice, size: targetSize, hours } = sku.offer;
  const hasChoice = offered.length > 1;
  const variant = hasChoice ? '' : sku.variant;
  return (
    <PlaceForm title={t.start} target={{ skuId: sku.id }} onHeld={payFor}>
      <Card>
        <GroupGoods goods={{ ...product, ...sku, productId, variant, groupPrice, targetSize }} />
        {hasChoice && (
          <Chips label={common.variant}>
            {offered.map(({ id, variant }) => (
              <Chip key={id} label={variant} selected={id === sku.id} onPress={() => choose(id)} />
            ))}
          </Chips>
        )}
        <Text variant="caption" color="muted">
          {t.openFor(formatDuration(hours * HOUR, language))}
        </Text>
      </Card>
    </PlaceForm>
  );
}
