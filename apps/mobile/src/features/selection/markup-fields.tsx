import { customTitle, markupSchema } from '@huoyuan/contract/endpoints/selection';
import { MARKUP_TYPES } from '@huoyuan/domain/markup';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStrings } from '../../i18n/strings';
import { FormNumberField } from '../../ui/form-field';
import { Segmented } from '../../ui/segmented';
import { selectionStrings } from './strings';

export const termsForm = z.object({ markup: markupSchema, customTitle: customTitle.optional() });
export type Terms = z.output<typeof termsForm>;

interface MarkupFieldsProps {
  form: UseFormReturn<z.input<typeof termsForm>, unknown, Terms>;
  onSubmit: () => void;
}

export function MarkupFields({ form, onSubmit }: MarkupFieldsProps): ReactNode {
  const t = useStrings(selectionStrings);
  const { markupType, markupValue } = useWatch({ control: form.control, name: 'markup' });

  return (
    <>
      <Segmented
        label={t.markupType}
        options={MARKUP_TYPES.map((value) => ({ value, label: t.markupTypes[value] }))}
        value={markupType}
        onChange={(type) => form.setValue('markup.markupType', type)}
      />
      <FormNumberField
        control={form.control}
        name="markup.markupValue"
        label={t.markup}
        unit={markupType === 'pct' ? 'percent' : 'yuan'}
        invalid={t.markupInvalid[markupType]}
        warning={markupValue === 0 ? t.atCost : undefined}
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
