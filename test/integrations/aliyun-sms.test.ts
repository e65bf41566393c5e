import { afterAll, beforeEach, expect, test } from 'vitest';
import { createSms } from '../../integrations/src/aliyun-sms';
import { startAliyunService } from './aliyun-service';

const aliyun = await startAliyunService();
afterAll(aliyun.close);
beforeEach(() => void aliyun.messages.splice(0));

const sendWith = (changes = {}) =>
  createSms({ ...aliyun.settings, ...changes }).sendCode('19900000001', '012345');

test('a code goes out signed, in the approved template, with its leading zero', async () => {
  await sendWith();
  expect(aliyun.messages).toEqual([
    {
      action: 'SendSms',
      PhoneNumbers: '19900000001',
      SignName: '货源',
      TemplateCode: 'SMS_1',
      TemplateParam: '{"code":"012345"}',
    },
  ]);
});

test.each([
  [200, '{"Code":"isv.BUSINESS_LIMIT_CONTROL","Message":"触发流控"}', 'isv.BUSINESS_LIMIT_CONTROL'],
  [200, '{}', 'nothing'],
  [503, '{"Code":"ServiceUnavailable"}', 'ServiceUnavailable'],
  [502, '<html>Bad Gateway</html>', 'JSON'],
])('the answer %i %s is a failure, and nothing is sent twice', async (status, body, cause) => {
  aliyun.oddAnswers.push([status, body]);
  await expect(sendWith()).rejects.toThrow(cause);
  expect(aliyun.messages).toHaveLength(1);
});

test('a wrong secret is refused', async () => {
  await expect(sendWith({ ALIYUN_SMS_ACCESS_KEY_SECRET: 'another' })).rejects.toMatchObject({
    code: 'SignatureDoesNotMatch',
  });
});

test('without a key it does not start, so the SDK never looks for one elsewhere', () => {
  expect(() => createSms({ ...aliyun.settings, ALIYUN_SMS_ACCESS_KEY_ID: '' })).toThrow(
    'ALIYUN_SMS_ACCESS_KEY_ID is not set',
  );
});
