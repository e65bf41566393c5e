import { expect, test, vi } from 'vitest';
import { createShare } from './share';

const image = (n: number) => ({ uri: `file:///${n}.jpg`, name: '', size: 1, type: 'image/jpeg' });

function shareOn(os: string, success = true) {
  const open = vi.fn(async ({ failOnCancel = true }) => {
    if (!success && failOnCancel) throw new Error('User did not share');
    return { success, message: '' };
  });
  return { share: createShare({ open }, os), sent: () => open.mock.lastCall![0] };
}

test('one image is no multi-share, which Moments would refuse', async () => {
  const { share, sent } = shareOn('android');
  expect(await share.images([image(1)], '¥70.80')).toBe('handedOver');
  expect(sent()).toMatchObject({ url: 'file:///1.jpg', type: 'image/jpeg', message: '¥70.80' });
  expect(sent()).not.toHaveProperty('urls');
});

test('iOS gets the images in order, without the caption that would displace them', async () => {
  const { share, sent } = shareOn('ios');
  await share.images([image(2), image(1)], '¥70.80');
  expect(sent()).toEqual({ urls: ['file:///2.jpg', 'file:///1.jpg'], failOnCancel: false });
});

test('cancelling is an outcome, not an error', async () => {
  expect(await shareOn('ios', false).share.text('SF123')).toBe('cancelled');
});
