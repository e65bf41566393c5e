import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { formatYuan } from '@huoyuan/domain/money';
import { brandFloor, dealCeiling } from '@huoyuan/domain/price-rules';
import { variantOf } from '@huoyuan/domain/variants';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { FormNumberField } from '../../../ui/form-field';
import { Column, Divider, Row } from '../../../ui/layout';
import { NumberField } from '../../../ui/number-field';
import { Text } from '../../../ui/text';
import { GroupOfferSheet } from './group-offer-sheet';
import type { ProductForm } from './product-form';
import { SkuColumns } from './sku-row';
import { SkuTable } from './sku-table';
import { editorStrings } from './strings';
import type { Reveal } from './use-reveal';

/** In characters. A longer variant would run down its column. */
const LONGEST_VARIANT_BESIDE = 18;

interface PricesCardProps {
  form: ProductForm;
  product: MerchantProduct;
  reveal: Reveal;
  submitCount: number;
}

export function PricesCard({ form, product, ...table }: PricesCardProps): ReactNode {
  const t = useStrings(editorStrings);
  const { control } = form;
  const { fields } = useFieldArray({ control, name: 'skus' });
  const [offerRow, setOfferRow] = useState<number>();

  const stacked = fields.some(({ attrs }) => variantOf(attrs).length > LONGEST_VARIANT_BESIDE);
  const heading = (words: string): ReactNode => (
    <Text aria-hidden variant="caption" color="muted">
      {words}
    </Text>
  );

  return (
    <Card title={t.prices}>
      <Row align="flex-start">
        {(['originalPrice', 'suggestedPrice'] as const).map((name) => (
          <Column key={name} grow>
            <RetailPriceField form={form} name={name} />
          </Column>
        ))}
      </Row>
      <PriceLimits form={form} product={product} />
      <Divider />
      <SkuColumns
        stacked={stacked}
        price={heading(t.price)}
        stock={heading(t.stock)}
        group={heading(t.group)}
      />
      {fields.length > 1 && (
        <>
          <SkuColumns
            stacked={stacked}
            variant={
              <Text variant="caption" bold>
                {t.everyVariant}
              </Text>
            }
            price={<BulkField form={form} column="price" />}
            stock={<BulkField form={form} column="stock" />}
          />
          <Divider />
        </>
      )}
      <SkuTable {...table} form={form} skus={fields} stacked={stacked} onGroupOffer={setOfferRow} />
      {offerRow !== undefined && (
        <GroupOfferSheet
          form={form}
          row={offerRow}
          isBrand={product.isBrand}
          onClose={() => setOfferRow(undefined)}
        />
      )}
    </Card>
  );
}

interface RetailPriceFieldProps {
  form: ProductForm;
  name: 'originalPrice' | 'suggestedPrice';
}

/** A retail price below what a variant costs is allowed, but is more likely a slip. */
function RetailPriceField({ form: { control }, name }: RetailPriceFieldProps): ReactNode {
  const t = useStrings(editorStrings);
  const higherPrice = useWatch({
    control,
    name: [name, 'skus'],
    compute([retail, skus]) {
      const highest = Math.max(...skus.map(({ price }) => price || 0));
      return retail && retail < highest ? highest : null;
    },
  });
  return (
    <FormNumberField
      control={control}
      name={name}
      unit="yuan"
      label={t[name]}
      warning={higherPrice === null ? undefined : t.belowPrice(formatYuan(higherPrice))}
    />
  );
}

function PriceLimits({
  form: { control },
  product,
}: Pick<PricesCardProps, 'form' | 'product'>): ReactNode {
  const t = useStrings(editorStrings);
  const original = useWatch({ control, name: 'originalPrice' });
  if (!original) return null;
  const limits = [
    product.dealDays.length > 0 && t.dealLimit(formatYuan(dealCeiling(original))),
    product.isBrand && t.brandLimit(formatYuan(brandFloor(original))),
  ].filter(Boolean);
  return limits.length > 0 && <Banner tone="neutral" message={limits.join(' ')} />;
}

/** What is typed here goes into every row at once. It empties afterwards, as rows may then differ. */
function BulkField({ form, column }: { form: ProductForm; column: 'price' | 'stock' }): ReactNode {
  const t = useStrings(editorStrings);
  const [value, setValue] = useState<number | null>(null);

  function fill(typed: number | null): void {
    setValue(typed);
    if (typed === null || Number.isNaN(typed)) return;
    const skus = form.getValues('skus').map((sku) => ({ ...sku, [column]: typed }));
    form.setValue('skus', skus);
    const cells = skus.map((_sku, row) => `skus.${row}.${column}` as const);
    const marked = cells.filter((cell) => form.getFieldState(cell).invalid);
    if (marked.length > 0) form.clearErrors(marked);
  }

  return (
    <NumberField
      hideLabel
      unit={column === 'price' ? 'yuan' : 'count'}
      label={t.cell(t[column], t.everyVariant)}
      value={value}
      onChange={fill}
      onBlur={() => setValue(null)}
    />
  );
}
