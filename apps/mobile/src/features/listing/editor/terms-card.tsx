import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { FormNumberField } from '../../../ui/form-field';
import { Switch } from '../../../ui/switch';
import { ExcludedRegions } from './excluded-regions';
import type { ProductForm } from './product-form';
import { editorStrings } from './strings';

export function TermsCard({ form: { control } }: { form: ProductForm }): ReactNode {
  const t = useStrings(editorStrings);
  const regions = useController({ control, name: 'freeShipExcludedRegions' }).field;
  const returns = useController({ control, name: 'returnsAllowed' }).field;
  const forwarding = useController({ control, name: 'forwardAllowed' }).field;
  return (
    <Card title={t.terms}>
      <FormNumberField
        control={control}
        name="dispatchHours"
        unit="count"
        label={t.dispatchHours}
        suffix={t.hours}
        invalid={t.dispatchInvalid}
      />
      <ExcludedRegions codes={regions.value} onChange={regions.onChange} />
      <Switch
        label={t.returnsAllowed}
        hint={t.returnsHint}
        value={returns.value}
        onChange={returns.onChange}
      />
      <Switch
        label={t.forwardAllowed}
        hint={t.forwardHint}
        value={forwarding.value}
        onChange={forwarding.onChange}
      />
    </Card>
  );
}
