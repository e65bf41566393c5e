import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gridOf, gridSize, optionsOf, variantOf } from './variants';

test('colour × size gives each colour in every size', () => {
  const grid = gridOf([
    { name: '颜色', values: ['红色', '蓝色'] },
    { name: '尺码', values: ['M', 'L'] },
  ]);
  expect(grid.map(variantOf)).toEqual(['红色 / M', '红色 / L', '蓝色 / M', '蓝色 / L']);
});

test('a grid holds distinct variants, and gives back the options that have values', () => {
  const option = fc.record({
    name: fc.constantFrom('颜色', '尺码', 'Pack'),
    values: fc.uniqueArray(fc.stringMatching(/^[红蓝SML\d]{1,3}$/), { maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(option, { selector: ({ name }) => name }), (options) => {
      const grid = gridOf(options);
      expect(grid).toHaveLength(gridSize(options));
      expect(new Set(grid.map(variantOf)).size).toBe(grid.length);
      expect(optionsOf(grid.map((attrs) => ({ attrs })))).toEqual(
        options.filter(({ values }) => values.length > 0),
      );
    }),
  );
});
