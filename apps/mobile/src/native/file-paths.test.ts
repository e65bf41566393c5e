import { posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { safeFileName, toFileUri, toPath } from './file-paths';

const names = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({ unit: fc.constantFrom('.', '/', '%', '#', '?', ' ', '单') }),
);

test('any name stays in its folder, fits a file system, and survives a file URL', () => {
  fc.assert(
    fc.property(names, (name) => {
      const path = posix.join('/cache/one', safeFileName(name));
      expect(posix.dirname(path)).toBe('/cache/one');
      expect(Buffer.byteLength(posix.basename(path))).toBeLessThanOrEqual(255);
      expect(fileURLToPath(toFileUri(path))).toBe(path);
      expect(toPath(toFileUri(path))).toBe(path);
    }),
  );
});

test('a plain name is kept, and a long one keeps its extension', () => {
  expect(safeFileName('订单 2027-01-08.xlsx')).toBe('订单 2027-01-08.xlsx');
  expect(safeFileName(`${'裙'.repeat(200)}.jpg`)).toMatch(/^裙+\.jpg$/);
});
