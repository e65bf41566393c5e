import type { Shop } from '@huoyuan/contract/endpoints/listing';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { FreshlyLoaded } from '../../../data/freshly-loaded';
import { useResource } from '../../../data/use-resource';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useToast } from '../../../ui/overlays';
import { Screen } from '../../../ui/screen';
import { RemoteFeeField, ReturnAddressFields } from './shop-fields';
import { shopStrings } from './strings';
import { useShopForm } from './use-shop-form';

export function ShopSettingsScreen(): ReactNode {
  const t = useStrings(shopStrings);
  return (
    <FreshlyLoaded title={t.title} resource={useResource('getShop', {})}>
      {(shop) => <ShopSettings shop={shop} />}
    </FreshlyLoaded>
  );
}

/** Either setting can wait until it is needed, and neither can be emptied once it is set. */
function ShopSettings({ shop }: { shop: Shop }): ReactNode {
  const t = useStrings(shopStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const { finish } = useNavigation();
  const form = useShopForm({
    shop,
    needsFee: shop.remoteFee !== null,
    onSaved() {
      toast(common.saved);
      finish();
    },
  });
  useLeaveGuard(form.isDirty);
  const isHalfTyped = form.addressForm.dirty && !form.addressForm.address;

  return (
    <Screen
      title={t.title}
      error={form.error}
      footer={
        <Button label={common.save} busy={form.busy} disabled={isHalfTyped} onPress={form.save} />
      }
    >
      <Card rows>
        <ListRow icon={Store} title={shop.shopName} />
        <Divider />
        <ListRow
          icon={Star}
          title={t.rating}
          subtitle={t.ratingHint}
          value={shop.rating?.toFixed(1) ?? t.noRating}
        />
      </Card>
      <RemoteFeeField form={form} />
      <ReturnAddressFields form={form} />
    </Screen>
  );
}
