import { groupBy, unique } from './collections';

/** What sets a SKU apart, such as `{ 颜色: '红色', 尺码: 'M' }`. Empty for goods of one kind. */
export type Attrs = Record<string, string>;

/** One side of the grid of variants. */
export interface VariantOption {
  name: string;
  values: string[];
}

/** "红色 / M". Within its product, this label is what identifies a SKU. */
export function variantOf(attrs: Attrs): string {
  return Object.values(attrs).join(' / ');
}

/** The options that some SKUs span, in the order in which they first occur. */
export function optionsOf(skus: readonly { attrs: Attrs }[]): VariantOption[] {
  const pairs = skus.flatMap((sku) => Object.entries(sku.attrs));
  return [...groupBy(pairs, ([name]) => name)].map(([name, same]) => ({
    name,
    values: unique(same.map(([, value]) => value)),
  }));
}

/** Every combination of the options' values. An option without values does not count yet. */
export function gridOf(options: readonly VariantOption[]): Attrs[] {
  return options
    .filter(({ values }) => values.length > 0)
    .reduce<Attrs[]>(
      (grid, { name, values }) =>
        grid.flatMap((attrs) => values.map((value) => ({ ...attrs, [name]: value }))),
      [{}],
    );
}

/** How many combinations `gridOf` would make. */
export function gridSize(options: readonly VariantOption[]): number {
  return options.reduce((size, { values }) => size * Math.max(1, values.length), 1);
}
