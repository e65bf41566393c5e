import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { FormNumberField } from '../../../ui/form-field';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { AddressForm } from '../../addresses/address-form';
import { shopStrings } from './strings';
import type { ShopForm } from './use-shop-form';

export function RemoteFeeField({ form }: { form: ShopForm }): ReactNode {
  const t = useStrings(shopStrings);
  return (
    <Card>
      <FormNumberField
        control={form.fee}
        name="remoteFee"
        unit="yuan"
        label={t.remoteFee}
        hint={t.remoteFeeHint}
        invalid={t.remoteFeeInvalid}
      />
    </Card>
  );
}

export function ReturnAddressFields({ form }: { form: ShopForm }): ReactNode {
  const t = useStrings(shopStrings);
  return (
    <>
      <Column gap="none" style={styles.heading}>
        <Text role="heading" bold>
          {t.returnAddress}
        </Text>
        <Text variant="caption" color="muted">
          {t.returnAddressHint}
        </Text>
      </Column>
      <AddressForm form={form.addressForm} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingHorizontal: space.md },
});
