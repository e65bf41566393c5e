import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

test('the address loses its trailing slash, and Sentry is optional', () => {
  expect(readBuildSettings({ HUOYUAN_SERVER_URL: 'https://shop.example.com/', HOME: '/' })).toEqual(
    {
      HUOYUAN_SERVER_URL: 'https://shop.example.com',
      HUOYUAN_SENTRY_DSN: '',
    },
  );
});

test.each([undefined, '', 'shop.example.com', 'localhost:3000'])(
  'a build with the address %j stops, naming every fault',
  (url) => {
    expect(() => readBuildSettings({ HUOYUAN_SERVER_URL: url, HUOYUAN_SENTRY_DSN: 'key' })).toThrow(
      /HUOYUAN_SERVER_URL.*HUOYUAN_SENTRY_DSN/s,
    );
  },
);
