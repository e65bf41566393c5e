import { zodResolver } from '@hookform/resolvers/zod';
import { remoteFee, type Shop } from '@huoyuan/contract/endpoints/listing';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormNumberField } from '../../ui/form-field';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { AddressForm } from '../addresses/address-form';
import { useAddressForm } from '../addresses/use-address-form';
import { FreshlyLoaded } from './freshly-loaded';
import { listingStrings } from './strings';

const feeRequired = z.object({ remoteFee: z.number().nullable().pipe(remoteFee) });
const feeOptional = z.object({ remoteFee: remoteFee.nullable() });

export function ShopSettingsScreen(): ReactNode {
  const t = useStrings(listingStrings);
  return (
    <FreshlyLoaded title={t.shopSettings} resource={useResource('getShop', {})}>
      {(shop) => <ShopSettings shop={shop} />}
    </FreshlyLoaded>
  );
}

/** Either setting can wait until it is needed, and neither can be emptied once it is set. */
function ShopSettings({ shop }: { shop: Shop }): ReactNode {
  const t = useStrings(listingStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const { finish } = useNavigation();
  const addressForm = useAddressForm(shop.returnAddress);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(shop.remoteFee === null ? feeOptional : feeRequired),
    defaultValues: { remoteFee: shop.remoteFee },
  });
  const update = useAction('updateShop', {
    subject: 'shop',
    onDone() {
      toast(common.saved);
      finish();
    },
  });
  useLeaveGuard(formState.isDirty || addressForm.dirty);

  const save = handleSubmit((fee) =>
    update.run({
      remoteFee: fee.remoteFee ?? undefined,
      returnAddress: addressForm.address ?? undefined,
    }),
  );
  const isHalfTyped = addressForm.dirty && !addressForm.address;

  return (
    <Screen
      title={t.shopSettings}
      footer={
        <Button label={common.save} busy={update.busy} disabled={isHalfTyped} onPress={save} />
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
      <Card>
        <FormNumberField
          control={control}
          name="remoteFee"
          unit="yuan"
          label={t.remoteFee}
          hint={t.remoteFeeHint}
          invalid={t.remoteFeeInvalid}
        />
      </Card>
      <Column gap="none" style={styles.section}>
        <Text role="heading" bold>
          {t.returnAddress}
        </Text>
        <Text variant="caption" color="muted">
          {t.returnAddressHint}
        </Text>
      </Column>
      <AddressForm form={addressForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.xs, paddingHorizontal: space.md },
});
