import { gridOf } from '@huoyuan/domain/variants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pagesOf, ROWS_PER_PAGE } from './sku-pages';

function grid(colours: number, sizes: number) {
  const option = (name: string, length: number) => ({
    name,
    values: Array.from({ length }, (_, index) => `${name}${index + 1}`),
  });
  return gridOf([option('色', colours), option('码', sizes)]).map((attrs) => ({ attrs }));
}

test('pages are named for their colours, or for their variants when a colour is cut', () => {
  const labels = (skus) => pagesOf(skus).map((page) => page.label);
  expect(labels(grid(4, 6))).toEqual(['色1 – 色3', '色4']);
  expect(labels(grid(1, 21))).toEqual(['色1 / 码1 – 色1 / 码20', '色1 / 码21']);
});

test('every row is on one page, in order, and no page is too long', () => {
  fc.assert(
    fc.property(fc.nat(25), fc.nat(25), (colours, sizes) => {
      const skus = grid(colours, sizes);
      const pages = pagesOf(skus);
      expect(pages.flatMap(({ rows }) => rows.map(({ row }) => row))).toEqual([...skus.keys()]);
      expect(pages.filter(({ rows }) => rows.length > ROWS_PER_PAGE)).toEqual([]);
    }),
  );
});
