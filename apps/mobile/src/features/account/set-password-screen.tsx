import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@huoyuan/contract/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { accountStrings } from './strings';
import { useAccountSaved } from './use-account-saved';
import { usePasswordLook } from './use-password-look';

export function SetPasswordScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const passwordLook = usePasswordLook();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(endpoints.setPassword.input),
    defaultValues: { password: '' },
  });
  const save = useAction('setPassword', { onDone: useAccountSaved() });
  const submit = (): void => void handleSubmit(save.run)();
  useLeaveGuard(formState.isDirty);

  return (
    <Screen title={t.password} footer={<Button label={t.save} busy={save.busy} onPress={submit} />}>
      <Card>
        <FormField
          {...passwordLook}
          control={control}
          name="password"
          label={t.newPassword}
          hint={t.passwordHint}
          invalid={t.passwordInvalid}
          autoComplete="new-password"
          autoFocus
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
