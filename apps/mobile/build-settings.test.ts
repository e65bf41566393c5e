import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

const operator = {
  HUOYUAN_OPERATOR_NAME: '示例有限公司',
  HUOYUAN_OPERATOR_CONTACT: 'privacy@example.com',
};

test('the address loses its trailing slash, and Sentry is optional', () => {
  const environment = { ...operator, HUOYUAN_SERVER_URL: 'https://shop.example.com/', HOME: '/' };
  expect(readBuildSettings(environment)).toEqual({
    ...operator,
    HUOYUAN_SERVER_URL: 'https://shop.example.com',
    HUOYUAN_SENTRY_DSN: '',
  });
});

test.each([undefined, '', 'shop.example.com', 'localhost:3000'])(
  'a build with the address %j stops, naming every fault',
  (url) => {
    const environment = {
      HUOYUAN_SERVER_URL: url,
      HUOYUAN_SENTRY_DSN: 'key',
      HUOYUAN_OPERATOR_NAME: ' ',
    };
    expect(() => readBuildSettings(environment)).toThrow(
      /SERVER_URL.*SENTRY_DSN.*OPERATOR_NAME.*OPERATOR_CONTACT/s,
    );
  },
);
