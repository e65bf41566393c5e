import { expect, test, vi } from 'vitest';
import { createPickers } from './pickers';

function pickersWith({ media = {}, pick = vi.fn() }) {
  const launchImageLibrary = vi.fn().mockResolvedValue(media);
  const documents = {
    pick,
    types: {},
    keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///copy' }],
    isErrorWithCode: (error: object) => 'code' in error,
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  };
  const pickers = createPickers(
    { launchImageLibrary, documents: documents as never },
    { adopt: async (uri, label) => ({ uri, size: 1, ...label }) },
  );
  return { ...pickers, launchImageLibrary };
}

test('images get a real media type, and stay within the limit', async () => {
  const assets = ['a', 'b', 'c'].map((uri) => ({ uri, fileName: uri, type: 'image/jpg' }));
  expect(await pickersWith({ media: { assets } }).images(2)).toMatchObject([
    { uri: 'a', type: 'image/jpeg' },
    { uri: 'b', type: 'image/jpeg' },
  ]);
});

test('with no room for an image, no picker opens', async () => {
  const { images, launchImageLibrary } = pickersWith({});
  expect(await images(0)).toEqual([]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a spreadsheet is a local copy under its own name', async () => {
  const pick = vi.fn().mockResolvedValue([{ uri: 'content://1', name: '订单.csv', type: null }]);
  expect(await pickersWith({ pick }).spreadsheet()).toMatchObject({
    uri: 'file:///copy',
    name: '订单.csv',
  });
});

test('cancelling gives nothing, and a failure is not taken for it', async () => {
  const cancelled = pickersWith({
    media: { didCancel: true },
    pick: vi.fn().mockRejectedValue({ code: 'OPERATION_CANCELED' }),
  });
  expect(await cancelled.video()).toBeNull();
  expect(await cancelled.spreadsheet()).toBeNull();

  const failed = pickersWith({
    media: { errorCode: 'others' },
    pick: vi.fn().mockRejectedValue({ code: 'NULL_PRESENTER' }),
  });
  await expect(failed.video()).rejects.toThrow('others');
  await expect(failed.spreadsheet()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
