import { zodResolver } from '@hookform/resolvers/zod';
import { type Input, isUndecided } from '@huoyuan/contract/calls';
import { endpoints } from '@huoyuan/contract/endpoints';
import { signInCode } from '@huoyuan/contract/endpoints/accounts';
import { normaliseLogin } from '@huoyuan/domain/login';
import { type ReactNode, useState } from 'react';
import { type Resolver, useForm } from 'react-hook-form';
import { useTask } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { SendCodeButton } from './send-code-button';
import { signInStrings } from './strings';
import { useSession } from './use-account';
import { useCodeSender } from './use-code-sender';
import { usePasswordLook } from './use-password-look';

const [byCode, byPassword] = endpoints.auth.input.options;
const resolvers = { code: zodResolver(byCode), password: zodResolver(byPassword) };

export function SignInForm(): ReactNode {
  const t = useStrings(signInStrings);
  const session = useSession();
  const passwordLook = usePasswordLook();
  const [method, setMethod] = useState<keyof typeof resolvers>('code');
  const form = useForm<Input<'auth'>>({
    resolver: resolvers[method] as Resolver<Input<'auth'>>,
    defaultValues: { login: '' },
  });
  const { clearErrors, control, handleSubmit, setFocus, trigger, watch } = form;

  const signIn = useTask((input: Input<'auth'>) => session.signIn(input), {
    refusals: t.refusals,
    inline: true,
    onProblem({ code }, tried) {
      // Left in the field, it would be sent again by her tap on Sign in, and cost another try.
      const isStillTyped =
        'code' in tried && tried.code === signInCode.safeParse(form.getValues('code')).data;
      if (code === 'wrongCode' && isStillTyped) form.setValue('code', '');
    },
  });
  const submit = (): void => void handleSubmit(signIn.run)();

  const login = normaliseLogin(watch('login'));
  const sender = useCodeSender();
  const sent = sender.sent?.to === login ? sender.sent : undefined;

  async function sendCode(): Promise<void> {
    signIn.reset();
    if (!(await trigger('login', { shouldFocus: true }))) return;
    if ((await sender.send(login)).ok) setFocus('code');
  }

  return (
    <Card>
      <Segmented
        label={t.method}
        options={[
          { value: 'code', label: t.byCode },
          { value: 'password', label: t.byPassword },
        ]}
        value={method}
        onChange={(chosen) => {
          setMethod(chosen);
          signIn.reset();
        }}
      />
      <FormField
        control={control}
        name="login"
        label={t.login}
        invalid={t.loginInvalid}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={() => clearErrors('login')}
      />
      {method === 'code' && (
        <FormField
          control={control}
          name="code"
          label={t.code}
          invalid={t.codeInvalid}
          error={sender.error}
          hint={sent && t.sentTo(sent.to)}
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={(typed) => signInCode.safeParse(typed).success && submit()}
          onSubmitEditing={submit}
          suffix={
            <SendCodeButton secondsLeft={sent?.secondsLeft} busy={sender.busy} onPress={sendCode} />
          }
        />
      )}
      {method === 'password' && (
        <FormField
          {...passwordLook}
          control={control}
          name="password"
          label={t.password}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
      {signIn.error ? <Banner tone="red" message={signIn.error} /> : null}
      <Button
        label={signIn.problem && isUndecided(signIn.problem) ? t.tryAgain : t.signIn}
        busy={signIn.busy}
        onPress={submit}
      />
      <Text variant="caption" color="muted" center>
        {t.notes[method]}
      </Text>
    </Card>
  );
}
