import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { catalogueStrings } from '../strings';

const SHOWN_AT_FIRST = 6;

export function Variants({ skus }: Pick<Product, 'skus'>): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? skus : skus.slice(0, SHOWN_AT_FIRST);

  return (
    <Card title={t.variants}>
      <Column role="list">
        {shown.map(({ id, variant, stock, price }) => (
          <Row key={id} role="listitem" wrap justify="flex-end" style={styles.variant}>
            <Text color={stock > 0 ? 'text' : 'muted'} style={styles.name}>
              {variant || common.onlyVariant}
            </Text>
            <Row>
              <Text variant="caption" color="muted">
                {stock > 0 ? t.inStock(stock) : common.soldOut}
              </Text>
              <View style={styles.price}>
                <Price amount={price} size="small" color={stock > 0 ? 'red' : 'muted'} />
              </View>
            </Row>
          </Row>
        ))}
      </Column>
      {shown.length < skus.length && (
        <Button
          variant="text"
          label={t.showAllVariants(skus.length)}
          onPress={() => setExpanded(true)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  variant: { rowGap: 0 },
  // A long name takes the whole line, and sends its stock and price to the next.
  name: { flexGrow: 1 },
  price: { minWidth: 60, alignItems: 'flex-end' },
  more: { marginVertical: -space.sm },
});
