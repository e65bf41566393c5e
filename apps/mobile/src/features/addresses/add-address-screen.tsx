import { type ReactNode, useState } from 'react';
import { useAction } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard, useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { NewRecipients } from './new-recipients';
import { OwnCard } from './own-card';
import { addressStrings } from './strings';
import { useAddressForm } from './use-address-form';

export function AddAddressScreen(): ReactNode {
  const t = useStrings(addressStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const { finish } = useNavigation();
  const form = useAddressForm();
  const [isOwn, setOwn] = useState(false);
  useLeaveGuard(form.dirty);

  const save = useAction('saveAddresses', {
    inline: true,
    onDone({ addresses }) {
      toast(t.saved(new Set(addresses.map(({ id }) => id)).size));
      finish();
    },
  });
  const addresses = form.drafts.map(({ fields }) => fields);
  const several = addresses.length > 1;

  return (
    <Screen
      title={t.addAddress}
      scroll={false}
      error={save.error}
      footer={
        <Button
          label={several ? t.saveMany(addresses.length) : common.save}
          disabled={form.unfinished.length > 0}
          busy={save.busy}
          onPress={() => save.run({ addresses, isOwn: isOwn && !several })}
        />
      }
    >
      <NewRecipients form={form}>
        <OwnCard isOwn={isOwn} onChange={setOwn} />
      </NewRecipients>
    </Screen>
  );
}
