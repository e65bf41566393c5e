import type { Address } from '@huoyuan/contract/address';
import { type ReactNode, useState } from 'react';
import { FreshlyLoaded } from '../../data/freshly-loaded';
import { useAction } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { AddressForm } from './address-form';
import { OwnCard } from './own-card';
import type { AddressesRoutes } from './routes';
import { addressStrings } from './strings';
import { useAddressForm } from './use-address-form';

export function EditAddressScreen({ addressId }: AddressesRoutes['EditAddress']): ReactNode {
  const t = useStrings(addressStrings);
  return (
    <FreshlyLoaded title={t.editAddress} resource={useResource('getAddress', { addressId })}>
      {(saved) => <Editor saved={saved} />}
    </FreshlyLoaded>
  );
}

function Editor({ saved }: { saved: Address }): ReactNode {
  const t = useStrings(addressStrings);
  const common = useStrings(commonStrings);
  const { finish } = useNavigation();
  const form = useAddressForm(saved);
  const [isOwn, setOwn] = useState(saved.isOwn);
  useLeaveGuard(form.dirty || isOwn !== saved.isOwn);

  const update = useAction('updateAddress', {
    subject: saved.id,
    inline: true,
    refusals: { quantityTooHigh: t.mergedTooMany, cartFull: t.mergedTooMany },
    onDone: finish,
  });

  return (
    <Screen
      title={t.editAddress}
      error={update.error}
      footer={
        <Button
          label={common.save}
          disabled={!form.address}
          busy={update.busy}
          onPress={() => update.run({ addressId: saved.id, address: form.shown.fields, isOwn })}
        />
      }
    >
      <AddressForm form={form} />
      <OwnCard isOwn={isOwn} onChange={setOwn} />
    </Screen>
  );
}
