import { MAX_OPTIONS, MAX_SKUS } from '@huoyuan/contract/endpoints/listing';
import { gridSize, type VariantOption } from '@huoyuan/domain/variants';
import { type ProductValues, regrid, type SkuValues } from './product-form';

type Grid = Pick<ProductValues, 'options' | 'skus'>;

/** What Undo has to put back: some values of an option, where they stood, and their rows. */
interface Removal extends VariantOption {
  optionPlace: number;
  valuePlace: number;
  rows: SkuValues[];
}

/** Describes the removal of one value from the grid or, without a value, of the whole option. */
export function removalOf({ options, skus }: Grid, option: VariantOption, value?: string): Removal {
  const { name } = option;
  const values = value === undefined ? option.values : [value];
  return {
    name,
    values,
    optionPlace: options.findIndex((other) => other.name === name),
    valuePlace: value === undefined ? 0 : option.values.indexOf(value),
    rows: skus
      .filter(({ attrs }) => values.some((removed) => attrs[name] === removed))
      .map((sku) => ({ ...sku })),
  };
}

/** Undoes a removal, and keeps the edits made since. Null if those have left no room for it. */
export function putBack(removal: Removal, grid: Grid, saved: SkuValues[]): Grid | null {
  const { name, optionPlace, valuePlace, rows } = removal;
  const place = grid.options.findIndex((option) => option.name === name);
  const present = grid.options[place]?.values ?? [];
  const missing = removal.values.filter((value) => !present.includes(value));
  const others = grid.options.filter((option) => option.name !== name);
  const values = inserted(present, valuePlace, missing);
  const options = inserted(others, place < 0 ? optionPlace : place, [{ name, values }]);
  if (options.length > MAX_OPTIONS || gridSize(options) > MAX_SKUS) return null;
  return { options, skus: regrid(options, [...rows, ...grid.skus], saved) };
}

function inserted<Item>(items: Item[], place: number, added: Item[]): Item[] {
  return [...items.slice(0, place), ...added, ...items.slice(place)];
}
