import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createPhotos } from './photos';

const images = ['a', 'b', 'c'].map((uri) => ({ uri, name: uri, size: 1, type: 'image/jpeg' }));
const rejection = (code: string, domain = 'RCTErrorDomain') =>
  Object.assign(new Error('From a native module'), { code, domain });

const photosWith = (library: object) =>
  createPhotos({
    androidApiLevel: null,
    requestStoragePermission: async () => false,
    saveAsset: async () => {},
    openSettings: async () => {},
    ...library,
  });

test('each image is saved before the next is begun', async () => {
  const steps: string[] = [];
  const saveAsset = async (uri: string) => {
    steps.push(`(${uri}`);
    await setImmediate();
    steps.push(')');
  };
  await photosWith({ saveAsset }).save(images, (count) => steps.push(`${count}`));
  expect(steps.join('')).toBe('(a)1(b)2(c)3');
});

test('a photo that add-only access cannot read back is saved, once', async () => {
  const saveAsset = vi.fn().mockRejectedValue(rejection('E_UNABLE_TO_SAVE'));
  expect(await photosWith({ saveAsset }).save(images)).toBe('saved');
  expect(saveAsset.mock.calls.flat()).toEqual(['a', 'b', 'c']);
});

test('a real failure rejects, and the count says where to resume', async () => {
  const diskFull = rejection('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain');
  const saveAsset = vi.fn().mockResolvedValueOnce({}).mockRejectedValue(diskFull);
  const onSaved = vi.fn();
  await expect(photosWith({ saveAsset }).save(images, onSaved)).rejects.toBe(diskFull);
  expect(onSaved.mock.calls).toEqual([[1]]);
});

test.each(['DENIED', 'RESTRICTED'])('iOS access that is %s reads as denied', async (state) => {
  const saveAsset = vi.fn().mockRejectedValue(rejection(`E_PHOTO_LIBRARY_AUTH_${state}`));
  expect(await photosWith({ saveAsset }).save(images)).toBe('denied');
});

test('Android needs the storage permission only up to API 28', async () => {
  expect(await photosWith({ androidApiLevel: 28 }).save(images)).toBe('denied');
  expect(await photosWith({ androidApiLevel: 29 }).save(images)).toBe('saved');
});
