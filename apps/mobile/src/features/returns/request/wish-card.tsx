import { RETURN_KINDS, type ReturnKind } from '@huoyuan/domain/returns';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Chip, Chips } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { Price } from '../../../ui/price';
import { Segmented } from '../../../ui/segmented';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { returnsStrings } from '../strings';
import { type LineProps, presetVariant } from './chosen-line';
import { requestStrings } from './strings';

export function WishCard({ form, line }: LineProps): ReactNode {
  const t = useStrings(requestStrings);
  const common = useStrings(commonStrings);
  const { kinds } = useStrings(returnsStrings);
  const [kind = 'refund', qty] = useWatch({ control: form.control, name: ['kind', 'qty'] });

  function chooseKind(chosen: ReturnKind): void {
    form.setValue('kind', chosen);
    form.setValue('exchangeSkuId', presetVariant(chosen, line));
  }

  return (
    <Card>
      <Segmented
        label={t.kind}
        options={RETURN_KINDS.map((value) => ({ value, label: kinds[value] }))}
        value={kind}
        onChange={chooseKind}
      />
      <Row justify="space-between">
        <Text>{common.quantity}</Text>
        <Stepper
          label={common.quantity}
          value={qty}
          min={1}
          max={line.qtyLeft}
          onChange={(value) => form.setValue('qty', value)}
        />
      </Row>
      {kind === 'exchange' ? (
        <Variants form={form} line={line} qty={qty} />
      ) : (
        <Row>
          <Column grow gap="none">
            <Text>{t.refund}</Text>
            <Text variant="caption" color="muted">
              {t.refundHint}
            </Text>
          </Column>
          <Price amount={qty * line.unitPrice} />
        </Row>
      )}
    </Card>
  );
}

function Variants({
  form: { control },
  line: { variants },
  qty,
}: LineProps & { qty: number }): ReactNode {
  const t = useStrings(requestStrings);
  const { exchangeFor } = useStrings(returnsStrings);
  const { field, fieldState } = useController({ control, name: 'exchangeSkuId' });
  const wanted = variants.find(({ id }) => id === field.value);
  if (variants.length === 0) return <Banner message={t.noVariants} />;
  return (
    <Column gap="none">
      <Text color={fieldState.error ? 'redDeep' : 'text'}>
        {fieldState.error ? t.chooseVariant : t.exchangeFor}
      </Text>
      <Chips label={t.exchangeFor}>
        {variants.map(({ id, variant }) => (
          <Chip
            key={id}
            label={variant || exchangeFor('')}
            selected={id === wanted?.id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </Chips>
      {wanted && wanted.stock < qty && <Banner message={t.short} />}
    </Column>
  );
}
