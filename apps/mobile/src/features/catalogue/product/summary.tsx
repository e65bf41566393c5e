import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { formatMarkup, margin, resalePrice } from '@huoyuan/domain/markup';
import { formatYuan } from '@huoyuan/domain/money';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Column, Divider, Row } from '../../../ui/layout';
import { Earn, OriginalPrice, Price } from '../../../ui/price';
import { Text } from '../../../ui/text';
import { useMarkup } from '../../selection/use-markup';
import { DiscountBadge } from '../discount-badge';
import { catalogueStrings } from '../strings';

/** What it is, what it costs her, and what she would sell it for. */
export const Summary = observer(function Summary({ product }: { product: Product }): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const markup = useMarkup(product.id);
  const { price, suggestedPrice, section, itemCode } = product;

  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="muted">
          {t.supplierPrice}
        </Text>
        <Row wrap>
          <Row align="baseline">
            <Price amount={price} size="large" from={product.pricesDiffer} />
            {product.originalPrice > price && <OriginalPrice amount={product.originalPrice} />}
          </Row>
          <DiscountBadge product={product} />
          {(section === 'brand' || section === 'factory') && <Badge label={t.flags[section]} />}
          {product.soldOut && <Badge tone="dark" label={common.soldOut} />}
        </Row>
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="heading" selectable>
          {product.title}
        </Text>
        {itemCode !== '' && (
          <Text variant="caption" color="muted" selectable>
            {t.itemCode(itemCode)}
          </Text>
        )}
      </Column>
      <Divider />
      <Row wrap gap="lg">
        <Figure label={t.suggestedRetail} value={formatYuan(suggestedPrice)} />
        <Figure
          label={t.yourPrice(formatMarkup(markup))}
          value={formatYuan(resalePrice(price, markup))}
        >
          <Earn amount={margin(price, markup)} />
        </Figure>
      </Row>
      {product.skus.some((sku) => suggestedPrice < sku.price) && (
        <Text variant="caption" color="amber">
          {suggestedPrice < price ? t.suggestedLoses : t.suggestedLosesOnSome}
        </Text>
      )}
    </Card>
  );
});

interface FigureProps {
  label: string;
  value: string;
  children?: ReactNode;
}

function Figure({ label, value, children }: FigureProps): ReactNode {
  return (
    <Column gap="none" style={{ flexGrow: 1 }}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Row>
        <Text variant="heading">{value}</Text>
        {children}
      </Row>
    </Column>
  );
}
