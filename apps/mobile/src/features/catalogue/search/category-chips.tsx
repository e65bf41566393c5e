import { CATEGORIES, type Category } from '@huoyuan/domain/categories';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Chip, Chips } from '../../../ui/chip';
import { categoryNames } from '../../listing/category-names';

interface CategoryChipsProps {
  value?: Category;
  onPick: (category: Category) => void;
}

export function CategoryChips({ value, onPick }: CategoryChipsProps): ReactNode {
  const names = useStrings(categoryNames);
  return (
    <Chips>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={names[category]}
          selected={category === value}
          onPress={() => onPick(category)}
        />
      ))}
    </Chips>
  );
}
