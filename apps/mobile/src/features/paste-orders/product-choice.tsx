import type { Orderable } from '@huoyuan/contract/order-draft';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { colors, radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ProductSheet } from './product-sheet';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';

const PICTURE_SIZE = 44;

interface ProductLineProps {
  /** Without one, orders are matched against all that she has. */
  product: Orderable | undefined;
  children: ReactNode;
}

/** What the orders are read against, with a second line under its name. */
export function ProductLine({ product, children }: ProductLineProps): ReactNode {
  const t = useStrings(pasteStrings);
  const { backend } = usePorts();
  return (
    <Row style={styles.line}>
      {product ? (
        <Picture uri={backend.url(product.thumbnailPath)} size={PICTURE_SIZE} />
      ) : (
        <AnyProduct />
      )}
      <Column gap="none" grow>
        <Text numberOfLines={1}>{product?.customTitle ?? product?.title ?? t.anyProduct}</Text>
        {children}
      </Column>
    </Row>
  );
}

function AnyProduct(): ReactNode {
  return (
    <View style={styles.any}>
      <Icon icon={PackageSearch} color="muted" />
    </View>
  );
}

interface ProductChoiceProps {
  shelf: Shelf;
  chosen: Orderable | undefined;
  onChoose: (productId: string | undefined) => void;
}

/** Lets her say which product the next paste is for. */
export function ProductChoice({ shelf, chosen, onChoose }: ProductChoiceProps): ReactNode {
  const t = useStrings(pasteStrings);
  const [open, setOpen] = useState(false);
  const hint = chosen ? t.oneProductHint : t.anyProductHint;

  function chooseAny(): void {
    setOpen(false);
    onChoose(undefined);
  }

  return (
    <Card>
      <Touchable accessibilityHint={t.chooseProduct} onPress={() => setOpen(true)}>
        <Row>
          <ProductLine product={chosen}>
            <Text variant="caption" color="muted">
              {shelf.products.length > 0 ? hint : t.noProductsHint}
            </Text>
          </ProductLine>
          <Icon icon={ChevronDown} size={18} color="muted" />
        </Row>
      </Touchable>
      {open && (
        <ProductSheet
          shelf={shelf}
          header={
            shelf.products.length < 2 ? undefined : (
              <ListRow
                title={t.anyProduct}
                subtitle={t.anyProductHint}
                leading={<AnyProduct />}
                onPress={chooseAny}
              />
            )
          }
          onPick={({ id }) => onChoose(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1 },
  any: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
});
