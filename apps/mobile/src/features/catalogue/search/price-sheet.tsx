import { zodResolver } from '@hookform/resolvers/zod';
import { priceRangeSchema } from '@huoyuan/contract/endpoints/catalogue';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { FormNumberField } from '../../../ui/form-field';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { catalogueStrings } from '../strings';

type PriceRange = z.input<typeof priceRangeSchema>;

interface PriceSheetProps {
  range: PriceRange;
  onApply: (range: PriceRange) => void;
  onClose: () => void;
}

export function PriceSheet({ range, onApply, onClose }: PriceSheetProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(priceRangeSchema),
    defaultValues: { minPrice: range.minPrice ?? null, maxPrice: range.maxPrice ?? null },
  });
  const clear = (): void => onApply({ minPrice: null, maxPrice: null });

  return (
    <Sheet
      title={t.price}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          <Button grow variant="neutral" label={t.anyPrice} onPress={clear} />
          <Button grow label={t.apply} onPress={handleSubmit(onApply)} />
        </Row>
      }
    >
      <Row align="flex-start">
        <Column grow>
          <FormNumberField
            control={control}
            name="minPrice"
            unit="yuan"
            label={t.lowestPrice}
            invalid={common.priceInvalid}
          />
        </Column>
        <Column grow>
          <FormNumberField
            control={control}
            name="maxPrice"
            unit="yuan"
            label={t.highestPrice}
            invalid={t.badHighestPrice}
          />
        </Column>
      </Row>
    </Sheet>
  );
}
