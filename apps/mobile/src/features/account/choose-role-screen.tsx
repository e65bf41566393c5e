import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@huoyuan/contract/endpoints';
import type { Role } from '@huoyuan/contract/endpoints/accounts';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckMark } from '../../ui/checkbox';
import { FormField } from '../../ui/form-field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useDeleteAccount } from '../privacy/use-delete-account';
import { accountStrings } from './strings';
import { useSession } from './use-account';

/** The rest of signing up: a role and a display name. */
export function ChooseRoleScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const session = useSession();
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(endpoints.chooseRole.input),
    defaultValues: { role: 'reseller', displayName: '' },
  });
  const chosen = watch('role');
  const choose = useAction('chooseRole', {
    refusals: { roleAlreadyChosen: t.roleAlreadyChosen },
    onDone: (account) => session.setAccount(account),
    // The role may be set all the same: from another phone, or by a try whose reply was lost.
    onProblem: () => void session.catchUp(),
  });
  const submit = (): void => void handleSubmit(choose.run)();
  // Signing in has made an account, and Settings is out of reach without a role.
  const deletion = useDeleteAccount();

  return (
    <Screen
      title={t.welcome}
      action={<Button variant="text" label={t.signOut} onPress={() => session.signOut()} />}
      footer={<Button label={t.start} busy={choose.busy} onPress={submit} />}
    >
      <Text variant="heading">{t.role}</Text>
      <Column role="radiogroup" aria-label={t.role}>
        {(['reseller', 'merchant'] as const).map((role) => (
          <RoleCard
            key={role}
            role={role}
            chosen={role === chosen}
            onPress={() => setValue('role', role)}
          />
        ))}
      </Column>
      <Text variant="caption" color="muted">
        {t.roleIsFinal}
      </Text>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t.displayName}
          hint={chosen === 'reseller' ? t.alsoSenderHint : t.displayNameHint}
          onSubmitEditing={submit}
        />
        {chosen === 'merchant' && (
          <FormField
            control={control}
            name="shopName"
            label={t.shopName}
            invalid={t.shopNameInvalid}
            onSubmitEditing={submit}
          />
        )}
      </Card>
      <Button small variant="text" {...deletion} />
    </Screen>
  );
}

interface RoleCardProps {
  role: Role;
  chosen: boolean;
  onPress: () => void;
}

function RoleCard({ role, chosen, onPress }: RoleCardProps): ReactNode {
  const t = useStrings(accountStrings);
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress}>
      <Card outline={chosen ? 'red' : undefined}>
        <Row gap="md">
          <Icon
            icon={role === 'reseller' ? Share2 : Store}
            size={26}
            color={chosen ? 'red' : 'muted'}
          />
          <Column grow gap="none">
            <Text variant="heading">{t.roles[role]}</Text>
            <Text variant="caption" color="muted">
              {t.roleHints[role]}
            </Text>
          </Column>
          <CheckMark checked={chosen} />
        </Row>
      </Card>
    </Touchable>
  );
}
