import type { ReturnableLine } from '@huoyuan/contract/endpoints/returns';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { CheckMark } from '../../../ui/checkbox';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { GoodsRow } from '../../orders/parts/goods-row';
import { returnsStrings } from '../strings';
import { type LineProps, presetVariant } from './chosen-line';
import { requestStrings } from './strings';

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
            <GoodsRow goods={line} price={line.unitPrice}>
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
