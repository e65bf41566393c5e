import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnyProblem } from '../../../data/problem-text';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { space } from '../../../ui/theme';
import { needsShopSettings } from '../use-publishing';
import { RemoteFeeField, ReturnAddressFields } from './shop-fields';
import { shopStrings } from './strings';
import { useShopForm } from './use-shop-form';

interface ShopSetupSheetProps {
  /** Why the product was last refused. The sheet shows while that is for want of a setting. */
  problem: AnyProblem | undefined;
  excludesRegions: boolean;
  onSaved: () => void;
  onClose: () => void;
}

/** Asks at once for all the settings that keep a product off sale. Closing it keeps what is typed. */
export function ShopSetupSheet({
  problem,
  excludesRegions,
  onSaved,
  onClose,
}: ShopSetupSheetProps): ReactNode {
  const t = useStrings(shopStrings);
  const shop = useResource('getShop', {}).data;
  const needsAddress = problem?.code === 'returnAddressMissing';
  const needsFee =
    problem?.code === 'remoteFeeMissing' || (excludesRegions && shop?.remoteFee === null);
  const form = useShopForm({ needsFee, onSaved });

  return (
    <Sheet
      title={t.setupTitle}
      visible={needsShopSettings(problem)}
      onClose={onClose}
      error={form.error}
      footer={
        <Button
          label={t.saveAndGoOn}
          busy={form.busy}
          disabled={needsAddress && !form.addressForm.address}
          onPress={form.save}
        />
      }
    >
      <View style={styles.cards}>
        {needsFee && <RemoteFeeField form={form} />}
        {needsAddress && <ReturnAddressFields form={form} />}
      </View>
    </Sheet>
  );
}

// The cards bring their own padding.
const styles = StyleSheet.create({ cards: { margin: -space.md } });
