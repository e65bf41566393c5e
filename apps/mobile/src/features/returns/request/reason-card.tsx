import { MAX_RETURN_REASON } from '@huoyuan/contract/endpoints/returns';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { FormField } from '../../../ui/form-field';
import { requestStrings } from './strings';
import type { ReturnForm } from './use-return-form';

export function ReasonCard({ form: { control, setValue } }: { form: ReturnForm }): ReactNode {
  const t = useStrings(requestStrings);
  const given = useWatch({ control, name: 'reason' });
  return (
    <Card title={t.reason}>
      <Chips label={t.reason}>
        {t.reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === given}
            onPress={() => setValue('reason', reason === given ? '' : reason)}
          />
        ))}
      </Chips>
      <FormField
        control={control}
        name="reason"
        label={t.ownWords}
        maxLength={MAX_RETURN_REASON}
        multiline
      />
    </Card>
  );
}
