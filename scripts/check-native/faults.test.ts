import { expect, test } from 'vitest';
import { devOnlyFiles, gradlePaths, packageFolders } from './faults';

test('stand-ins and tests are named, and look-alikes are not', () => {
  const offenders = ['dev/browser/stand-ins/files.ts', 'test/support/skia.ts', 'apps/a.test.ts'];
  const product = ['apps/mobile/src/native/device.ts', 'node_modules/a/dev/b.js'];
  expect(devOnlyFiles([...product, ...offenders])).toEqual(offenders);
});

test('a file belongs to its innermost package', () => {
  const files = ['node_modules/@a/b/c.js', 'node_modules/@a/b/node_modules/d/e.js', 'apps/f.ts'];
  expect(packageFolders(files)).toEqual(['node_modules/@a/b', 'node_modules/@a/b/node_modules/d']);
});

test('Gradle paths are found in either kind of quotes', () => {
  expect(gradlePaths(`file("../node_modules/a"); includeBuild('../../node_modules/b')`)).toEqual([
    '../node_modules/a',
    '../../node_modules/b',
  ]);
});
