import { MAX_OPTIONS, MAX_SKUS } from '@huoyuan/contract/endpoints/listing';
import { variantOf } from '@huoyuan/domain/variants';
import { expect, test } from 'vitest';
import { regrid } from './product-form';
import { putBack, removalOf } from './removal';

const colours = (...values: string[]) => ({ name: '颜色', values });
const sizes = (...values: string[]) => ({ name: '尺码', values });
const withOptions = ({ skus }, ...options) => ({ options, skus: regrid(options, skus, []) });
const rowsOf = ({ skus }) =>
  skus.map(({ attrs, price, stock }) => [variantOf(attrs), price, stock]);

const [colour, size] = [colours('红色'), sizes('M', 'XXL', 'L')];
const dress = {
  options: [colour, size],
  skus: regrid([colour, size], [], []).map((sku, row) => ({
    ...sku,
    price: 5900 + row,
    stock: 10 + row,
  })),
};

test('Undo puts a size back in its place, and keeps a size and a price entered since', () => {
  const edited = withOptions(dress, colour, sizes('M', 'L', 'S'));
  edited.skus[0].price = 6600;

  expect(rowsOf(putBack(removalOf(dress, size, 'XXL'), edited, []))).toEqual([
    ['红色 / M', 6600, 10],
    ['红色 / XXL', 5901, 11],
    ['红色 / L', 5902, 12],
    ['红色 / S', 5900, null],
  ]);
});

test('Undo puts a whole option back in its place, and keeps a size added since', () => {
  const edited = withOptions(dress, sizes(...size.values, 'S'));

  expect(rowsOf(putBack(removalOf(dress, colour), edited, []))).toEqual([
    ...rowsOf(dress),
    ['红色 / S', 5900, null],
  ]);
});

test('Undo leaves alone a size or an option that has been typed in again', () => {
  const sizeRetyped = withOptions({ skus: [] }, colour, sizes('M', 'L', 'XXL'));
  const colourRetyped = withOptions({ skus: [] }, size, colour);

  expect(putBack(removalOf(dress, size, 'XXL'), sizeRetyped, [])).toEqual(sizeRetyped);
  expect(putBack(removalOf(dress, colour), colourRetyped, [])).toEqual(colourRetyped);
});

test('Undo does not take the grid past its limits', () => {
  const numbers = (length: number) => Array.from({ length }, (_, number) => `${number}`);
  const mostSkus = withOptions(dress, colour, sizes(...numbers(MAX_SKUS)));
  const mostOptions = withOptions(
    dress,
    ...numbers(MAX_OPTIONS).map((name) => ({ name, values: [] })),
  );

  expect(putBack(removalOf(dress, size, 'XXL'), mostSkus, [])).toBeNull();
  expect(putBack(removalOf(dress, size), mostOptions, [])).toBeNull();
});
