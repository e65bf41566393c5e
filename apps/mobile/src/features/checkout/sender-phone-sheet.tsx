import { zodResolver } from '@hookform/resolvers/zod';
import { typedPhone } from '@huoyuan/contract/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Sheet } from '../../ui/sheet';
import { accountStrings } from '../account/strings';
import { useSession } from '../account/use-account';
import { checkoutStrings } from './strings';

const phoneForm = z.object({ senderPhone: typedPhone });

interface SenderPhoneSheetProps {
  onSaved: () => unknown;
  onClose: () => void;
}

/** Asks for the phone that her waybills show. It is the answer to a `senderPhoneMissing` refusal. */
export function SenderPhoneSheet({ onSaved, onClose }: SenderPhoneSheetProps): ReactNode {
  const t = useStrings(checkoutStrings);
  const { senderPhone, phoneInvalid } = useStrings(accountStrings);
  const session = useSession();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(phoneForm),
    defaultValues: { senderPhone: '' },
  });
  const save = useAction('updateAccount', {
    subject: 'senderPhone',
    changes: [],
    inline: true,
    async onDone(account) {
      await session.setAccount(account);
      onClose();
      onSaved();
    },
  });
  const submit = (): void => void handleSubmit(save.run)();

  return (
    <Sheet
      title={senderPhone}
      unsaved={formState.isDirty}
      onClose={onClose}
      error={save.error}
      footer={<Button label={t.saveAndGoOn} busy={save.busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="senderPhone"
        label={senderPhone}
        hideLabel
        hint={t.senderHint}
        invalid={phoneInvalid}
        inputMode="tel"
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
