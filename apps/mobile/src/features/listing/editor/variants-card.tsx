import { MAX_OPTION_LENGTH, MAX_OPTIONS, MAX_SKUS } from '@huoyuan/contract/endpoints/listing';
import { unique } from '@huoyuan/domain/collections';
import { gridSize, type VariantOption } from '@huoyuan/domain/variants';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useToast } from '../../../ui/overlays';
import { Text } from '../../../ui/text';
import { type Adders, AddField, setUnadded } from './add-field';
import { type ProductForm, regrid, type SkuValues, splitValues } from './product-form';
import { putBack, removalOf } from './removal';
import { editorStrings } from './strings';

interface VariantsCardProps {
  form: ProductForm;
  adders: Adders;
  saved: SkuValues[];
}

/** The sides of the grid: options such as colour and size, and the values of each. */
export function VariantsCard({ form, adders, saved }: VariantsCardProps): ReactNode {
  const t = useStrings(editorStrings);
  const toast = useToast();
  const options = useWatch({ control: form.control, name: 'options' });
  const [isNaming, setIsNaming] = useState(() =>
    form.getValues('unadded').some(({ option }) => option === null),
  );

  function show(next: VariantOption[], skus = regrid(next, form.getValues('skus'), saved)): void {
    form.clearErrors('skus');
    form.setValue('options', next);
    form.setValue('skus', skus);
  }

  function remove(next: VariantOption[], option: VariantOption, value?: string): void {
    const name = value ?? option.name;
    const removal = removalOf(form.getValues(), option, value);
    show(next);
    if (value === undefined) setUnadded(form, option.name, '');
    toast(t.removed(name), {
      undo() {
        const grid = putBack(removal, form.getValues(), saved);
        if (grid) show(grid.options, grid.skus);
        else toast(t.noRoomFor(name));
      },
    });
  }

  function withValues({ name }: VariantOption, values: string[]): VariantOption[] {
    return form
      .getValues('options')
      .map((option) => (option.name === name ? { name, values } : option));
  }

  function addValues(option: VariantOption, typed: string): string | undefined {
    const values = unique([...option.values, ...splitValues(typed)]);
    const next = withValues(option, values);
    if (values.some((value) => value.length > MAX_OPTION_LENGTH)) return t.valueTooLong;
    if (gridSize(next) > MAX_SKUS) return t.tooManySkus;
    show(next);
  }

  function addOption(name: string): string | undefined {
    if (name.length > MAX_OPTION_LENGTH) return t.valueTooLong;
    if (options.some((option) => option.name === name)) return t.optionTaken;
    form.setValue('options', [...form.getValues('options'), { name, values: [] }]);
    setIsNaming(false);
  }

  return (
    <Card title={t.variants}>
      {options.every(({ values }) => values.length === 0) && (
        <Text variant="caption" color="muted">
          {t.variantsHint}
        </Text>
      )}
      {options.map((option) => (
        <OptionValues
          key={option.name}
          form={form}
          option={option}
          adders={adders}
          onAdd={(typed) => addValues(option, typed)}
          onRemove={() =>
            remove(
              options.filter((other) => other !== option),
              option,
            )
          }
          onRemoveValue={(value) => {
            const others = option.values.filter((other) => other !== value);
            remove(withValues(option, others), option, value);
          }}
        />
      ))}
      {isNaming && (
        <AddField
          autoFocus
          label={t.optionName}
          placeholder={t.optionPlaceholder}
          form={form}
          option={null}
          adders={adders}
          onAdd={addOption}
        />
      )}
      {!isNaming && options.length < MAX_OPTIONS && (
        <Row>
          <Button
            variant="text"
            icon={Plus}
            label={t.addOption}
            onPress={() => setIsNaming(true)}
          />
        </Row>
      )}
    </Card>
  );
}

interface OptionValuesProps {
  form: ProductForm;
  option: VariantOption;
  adders: Adders;
  onAdd: (typed: string) => string | undefined;
  onRemove: () => void;
  onRemoveValue: (value: string) => void;
}

function OptionValues({
  form,
  option,
  adders,
  onAdd,
  onRemove,
  onRemoveValue,
}: OptionValuesProps): ReactNode {
  const t = useStrings(editorStrings);
  const { name, values } = option;
  return (
    <Column gap="none">
      <Row>
        <Text grow>{name}</Text>
        <IconButton icon={Trash} variant="muted" label={t.remove(name)} onPress={onRemove} />
      </Row>
      <Column gap="xs">
        <AddField
          hideLabel
          label={t.addValues(name)}
          placeholder={t.valuesPlaceholder}
          form={form}
          option={name}
          adders={adders}
          onAdd={onAdd}
        />
        <Chips label={name}>
          {values.map((value) => (
            <Chip
              key={value}
              icon={X}
              label={value}
              accessibilityLabel={t.remove(value)}
              onPress={() => onRemoveValue(value)}
            />
          ))}
        </Chips>
      </Column>
    </Column>
  );
}
