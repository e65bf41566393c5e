import { zodResolver } from '@hookform/resolvers/zod';
import { parcelNumberSchema } from '@huoyuan/contract/endpoints/shipping';
import { CARRIER_NAMES, CARRIERS, suggestCarrier } from '@huoyuan/domain/carriers';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Chip, Chips } from '../../ui/chip';
import { FormField } from '../../ui/form-field';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { shippingStrings } from './strings';

type ParcelNumber = z.output<typeof parcelNumberSchema>;

interface TrackingNumberSheetProps {
  title: string;
  submitLabel: string;
  current?: ParcelNumber;
  /** Why the last submission failed. */
  error: string | undefined;
  onSubmit: (number: ParcelNumber) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for any parcel's tracking number, and suggests its carrier as the number is typed. */
export function TrackingNumberSheet({
  title,
  submitLabel,
  current,
  error,
  onSubmit,
  onClose,
}: TrackingNumberSheetProps): ReactNode {
  const t = useStrings(shippingStrings);
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(parcelNumberSchema),
    defaultValues: current ?? { trackingNo: '' },
  });
  const { field: carrier, fieldState } = useController({ control, name: 'carrier' });
  const submit = handleSubmit((number) => onSubmit(number));

  function suggest(typed: string): void {
    if (!fieldState.isTouched) carrier.onChange(suggestCarrier(typed) ?? current?.carrier ?? null);
  }

  return (
    <Sheet
      title={title}
      unsaved={formState.dirtyFields.trackingNo}
      onClose={onClose}
      error={error}
      footer={<Button label={submitLabel} busy={formState.isSubmitting} onPress={submit} />}
    >
      <FormField
        control={control}
        name="trackingNo"
        label={t.trackingNumber}
        invalid={t.invalidNumber}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        onChangeText={suggest}
        onSubmitEditing={() => void submit()}
      />
      <Column gap="none">
        <Text variant="caption" color={fieldState.error ? 'redDeep' : 'muted'}>
          {fieldState.error ? t.chooseCarrier : t.carrier}
        </Text>
        <Chips label={t.carrier}>
          {CARRIERS.map((code) => (
            <Chip
              key={code}
              label={CARRIER_NAMES[code][language]}
              selected={code === carrier.value}
              onPress={() => {
                carrier.onChange(code);
                // Marks the field as touched, so that no suggestion overrules the choice.
                carrier.onBlur();
              }}
            />
          ))}
        </Chips>
      </Column>
    </Sheet>
  );
}
