import { formatAmount, formatYuan } from '@huoyuan/domain/money';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Sheet } from '../../../ui/sheet';
import { colors, space } from '../../../ui/theme';
import { categoryNames } from '../../listing/category-names';
import { catalogueStrings } from '../strings';
import { CategoryChips } from './category-chips';
import type { Filters } from './filters';
import { PriceSheet } from './price-sheet';

interface FilterBarProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const names = useStrings(categoryNames);
  const [sheet, setSheet] = useState<'category' | 'price'>();
  const { category, minPrice, maxPrice, freeShipping, returnsAllowed } = filters;
  const close = (): void => setSheet(undefined);

  function change(changed: Filters): void {
    onChange({ ...filters, ...changed });
    close();
  }

  function priceLabel(): string {
    if (minPrice && maxPrice) return `${formatYuan(minPrice)}–${formatAmount(maxPrice)}`;
    if (minPrice) return t.priceFrom(formatYuan(minPrice));
    return maxPrice ? t.priceUpTo(formatYuan(maxPrice)) : t.price;
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          menu
          label={category ? names[category] : t.category}
          selected={category !== undefined}
          onPress={() => setSheet('category')}
        />
        <Chip
          menu
          label={priceLabel()}
          selected={Boolean(minPrice || maxPrice)}
          onPress={() => setSheet('price')}
        />
        <Chip
          toggle
          label={t.returnsFilter}
          selected={Boolean(returnsAllowed)}
          onPress={() => change({ returnsAllowed: !returnsAllowed })}
        />
        <Chip
          toggle
          label={t.freeShippingFilter}
          selected={Boolean(freeShipping)}
          onPress={() => change({ freeShipping: !freeShipping })}
        />
      </ScrollView>
      {sheet === 'category' && (
        <Sheet
          title={t.category}
          onClose={close}
          footer={
            <Button
              variant="neutral"
              label={t.allCategories}
              onPress={() => change({ category: undefined })}
            />
          }
        >
          <CategoryChips value={category} onPick={(picked) => change({ category: picked })} />
        </Sheet>
      )}
      {sheet === 'price' && <PriceSheet range={filters} onApply={change} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 2, backgroundColor: colors.card },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
