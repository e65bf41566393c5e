import { MAX_RETURN_REASON, type ReturnableLine } from '@huoyuan/contract/endpoints/returns';
import { formatYuan } from '@huoyuan/domain/money';
import { RETURN_KINDS, type ReturnKind } from '@huoyuan/domain/returns';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { CheckMark } from '../../../ui/checkbox';
import { Chip, Chips } from '../../../ui/chip';
import { FormField } from '../../../ui/form-field';
import { Column, Row } from '../../../ui/layout';
import { Price } from '../../../ui/price';
import { Segmented } from '../../../ui/segmented';
import { Stepper } from '../../../ui/stepper';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { GoodsRow } from '../../shipping/order-parts';
import { returnsStrings } from '../strings';
import { requestStrings } from './strings';
import type { ReturnForm } from './use-return-form';

interface LineProps {
  form: ReturnForm;
  /** The chosen one. */
  line: ReturnableLine;
}

/** An exchange with one variant on offer leaves nothing to choose. */
function presetVariant(
  kind: ReturnKind | undefined,
  { variants }: ReturnableLine,
): string | undefined {
  return kind === 'exchange' && variants.length === 1 ? variants[0]?.id : undefined;
}

export function LinesCard({
  form,
  line: chosen,
  lines,
}: LineProps & { lines: ReturnableLine[] }): ReactNode {
  const t = useStrings(requestStrings);
  const { obstacles } = useStrings(returnsStrings);

  function choose(line: ReturnableLine): void {
    if (line.id === chosen.id) return;
    form.setValue('lineId', line.id);
    form.setValue('qty', 1);
    form.setValue('exchangeSkuId', presetVariant(form.getValues('kind'), line));
  }

  return (
    <Card role="radiogroup" aria-label={t.goods}>
      {lines.map((line) => (
        <Column key={line.id} gap="xs">
          <Touchable
            role="radio"
            aria-checked={line === chosen}
            disabled={line.verdict !== 'allowed'}
            onPress={() => choose(line)}
          >
            <GoodsRow goods={line}>
              <Text color="muted">{formatYuan(line.unitPrice)}</Text>
              {lines.length > 1 && line.verdict === 'allowed' && (
                <CheckMark checked={line === chosen} />
              )}
            </GoodsRow>
          </Touchable>
          {line.verdict !== 'allowed' && (
            <Text variant="caption" color="amber">
              {obstacles[line.verdict]}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
}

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
