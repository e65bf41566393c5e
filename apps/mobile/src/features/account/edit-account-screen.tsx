import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@huoyuan/contract/endpoints';
import { MAX_MARKUP, percentMarkup, resalePrice } from '@huoyuan/domain/markup';
import { formatPercent, formatYuan } from '@huoyuan/domain/money';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useLeaveGuard } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField, FormNumberField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import type { AccountRoutes } from './routes';
import { accountStrings } from './strings';
import { useAccount } from './use-account';
import { useAccountSaved } from './use-account-saved';

const SAMPLE_COST = 10_000;

export function EditAccountScreen({ field }: AccountRoutes['EditAccount']): ReactNode {
  const t = useStrings(accountStrings);
  const common = useStrings(commonStrings);
  const account = useAccount();
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(endpoints.updateAccount.input),
    defaultValues: { [field]: account[field] ?? '' },
  });
  const save = useAction('updateAccount', {
    subject: field,
    inline: true,
    onDone: useAccountSaved(),
  });
  useLeaveGuard(formState.isDirty);

  const submit = (): void => void handleSubmit(save.run)();
  const shared = {
    control,
    name: field,
    label: t[field],
    autoFocus: true,
    onSubmitEditing: submit,
  };
  const samplePrice = resalePrice(SAMPLE_COST, percentMarkup(watch('defaultMarkupBp') || 0));

  return (
    <Screen
      title={t[field]}
      error={save.error}
      footer={<Button label={common.save} busy={save.busy} onPress={submit} />}
    >
      <Card>
        {field === 'displayName' && <FormField {...shared} hint={t.displayNameHint} />}
        {field === 'senderName' && <FormField {...shared} hint={t.senderHint} />}
        {field === 'senderPhone' && (
          <FormField {...shared} inputMode="tel" hint={t.senderHint} invalid={t.phoneInvalid} />
        )}
        {field === 'defaultMarkupBp' && (
          <FormNumberField
            {...shared}
            unit="percent"
            hint={t.markupHint(formatYuan(SAMPLE_COST), formatYuan(samplePrice))}
            invalid={t.markupInvalid(formatPercent(MAX_MARKUP))}
          />
        )}
      </Card>
    </Screen>
  );
}
