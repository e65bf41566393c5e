import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@huoyuan/contract/endpoints';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { SendCodeButton } from './send-code-button';
import { accountStrings, signInStrings } from './strings';
import { useAccount } from './use-account';
import { useAccountSaved } from './use-account-saved';
import { useCodeSender } from './use-code-sender';
import { usePasswordLook } from './use-password-look';

const { input } = endpoints.setPassword;
const [byCode, byPassword] = input.shape.proof.unwrap().options;
const forms = {
  none: input,
  code: input.extend({ proof: byCode }),
  password: input.extend({ proof: byPassword }),
};

export function SetPasswordScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const { code, codeInvalid, sentTo, refusals } = useStrings(signInStrings);
  const { login, hasPassword } = useAccount();
  const passwordLook = usePasswordLook();
  const sender = useCodeSender();
  const [proof, setProof] = useState<keyof typeof forms>(hasPassword ? 'password' : 'none');
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(forms[proof] as typeof input),
    defaultValues: { password: '' },
  });
  const save = useAction('setPassword', {
    inline: true,
    refusals: { wrongCode: null, wrongPassword: null },
    onDone: useAccountSaved(),
    onProblem(problem) {
      if (problem.code === 'wrongCode') setError('proof.code', { message: refusals.wrongCode });
      if (problem.code === 'wrongPassword') setError('proof.password', { message: t.notCurrent });
    },
  });
  const submit = (): void => void handleSubmit(save.run)();
  useLeaveGuard(Boolean(formState.dirtyFields.password));

  function sendCode(): void {
    setProof('code');
    void sender.send(login);
  }

  return (
    <Screen
      title={t.password}
      error={save.error}
      footer={<Button label={common.save} busy={save.busy} onPress={submit} />}
    >
      <Card>
        {proof === 'password' && (
          <FormField
            {...passwordLook}
            control={control}
            name="proof.password"
            label={t.currentPassword}
            autoComplete="current-password"
            autoFocus
            suffix={<Button variant="text" small label={t.forgotIt} onPress={sendCode} />}
          />
        )}
        {proof === 'code' && (
          <FormField
            control={control}
            name="proof.code"
            label={code}
            invalid={codeInvalid}
            error={sender.error}
            hint={sender.sent && sentTo(login)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            suffix={
              <SendCodeButton
                secondsLeft={sender.sent?.secondsLeft}
                busy={sender.busy}
                onPress={sendCode}
              />
            }
          />
        )}
        <FormField
          {...passwordLook}
          control={control}
          name="password"
          label={t.newPassword}
          hint={t.passwordHint}
          invalid={t.passwordInvalid}
          autoComplete="new-password"
          autoFocus={proof === 'none'}
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
