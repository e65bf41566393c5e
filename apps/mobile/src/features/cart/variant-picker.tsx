import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { unique } from '@huoyuan/domain/collections';
import { type ReactNode, useState } from 'react';
import { Chip, Chips } from '../../ui/chip';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

type Sku = Pick<Product['skus'][number], 'id' | 'attrs' | 'stock'>;
type Choice = Partial<Sku['attrs']>;

interface VariantPickerProps {
  skus: Sku[];
  skuId: string | undefined;
  /** Without a SKU, the options that these agree on start chosen. */
  likely?: Sku[];
  /** Gets `undefined` while an option is still open. */
  onChange: (skuId: string | undefined) => void;
}

/** A row of chips for each option, such as colour and size. What is sold out is dimmed. */
export function VariantPicker({
  skus,
  skuId,
  likely = skus,
  onChange,
}: VariantPickerProps): ReactNode {
  const names = unique(skus.flatMap((sku) => Object.keys(sku.attrs)));
  const valuesOf = (name: string): string[] => unique(skus.flatMap((sku) => sku.attrs[name] ?? []));
  const [choice, setChoice] = useState<Choice>(
    () => skus.find((sku) => sku.id === skuId)?.attrs ?? sharedBy(likely),
  );

  function toggle(name: string, value: string): void {
    const next = { ...choice, [name]: choice[name] === value ? undefined : value };
    setChoice(next);
    onChange(skus.find((sku) => names.every((other) => sku.attrs[other] === next[other]))?.id);
  }

  const isInStock = (wanted: Choice): boolean =>
    skus.some(
      ({ attrs, stock }) =>
        stock > 0 && names.every((name) => !wanted[name] || wanted[name] === attrs[name]),
    );

  return names.map((name) => (
    <Column key={name} gap="none">
      <Text variant="caption" color="muted">
        {name}
      </Text>
      <Chips label={name}>
        {valuesOf(name).map((value) => (
          <Chip
            key={value}
            label={value}
            selected={choice[name] === value}
            disabled={choice[name] !== value && !isInStock({ ...choice, [name]: value })}
            onPress={() => toggle(name, value)}
          />
        ))}
      </Chips>
    </Column>
  ));
}

/** The options that leave nothing to choose. */
function sharedBy(skus: Sku[]): Choice {
  const options = Object.entries(skus[0]?.attrs ?? {});
  return Object.fromEntries(
    options.filter(([name, value]) => skus.every((sku) => sku.attrs[name] === value)),
  );
}
