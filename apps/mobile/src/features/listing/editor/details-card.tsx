import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_CODE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@huoyuan/contract/endpoints/listing';
import { CATEGORIES } from '@huoyuan/domain/categories';
import { LISTED_SECTIONS } from '@huoyuan/domain/sections';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { FormField } from '../../../ui/form-field';
import { Column } from '../../../ui/layout';
import { Segmented } from '../../../ui/segmented';
import { Text } from '../../../ui/text';
import { categoryNames } from '../category-names';
import type { ProductForm } from './product-form';
import { editorStrings } from './strings';

export function DetailsCard({ form: { control } }: { form: ProductForm }): ReactNode {
  const t = useStrings(editorStrings);
  const names = useStrings(categoryNames);
  const category = useController({ control, name: 'category' });
  const section = useController({ control, name: 'section' }).field;

  return (
    <Card title={t.details}>
      <FormField control={control} name="title" label={t.title} maxLength={MAX_TITLE_LENGTH} />
      <Column gap="none">
        <Text variant="caption" color={category.fieldState.invalid ? 'redDeep' : 'muted'}>
          {category.fieldState.invalid ? t.chooseCategory : t.category}
        </Text>
        <Chips label={t.category}>
          {CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={names[value]}
              selected={value === category.field.value}
              onPress={() => category.field.onChange(value)}
            />
          ))}
        </Chips>
      </Column>
      <Column gap="xs">
        <Text aria-hidden variant="caption" color="muted">
          {t.section}
        </Text>
        <Segmented
          label={t.section}
          options={LISTED_SECTIONS.map((value) => ({ value, label: t.sections[value] }))}
          value={section.value}
          onChange={section.onChange}
        />
      </Column>
      <FormField
        control={control}
        name="itemCode"
        label={t.itemCode}
        placeholder={t.optional}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_ITEM_CODE_LENGTH}
      />
      <FormField
        control={control}
        name="description"
        label={t.description}
        placeholder={t.optional}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </Card>
  );
}
