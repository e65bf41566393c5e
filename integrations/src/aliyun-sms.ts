import { createRequire } from 'node:module';
import type * as Dysms from '@alicloud/dysmsapi20170525';
import { $OpenApiUtil } from '@alicloud/openapi-core';
import type { SmsSender } from '@huoyuan/server/ports/ports';
import { type Environment, readEnvironment } from '@huoyuan/server/production/environment';
import { z } from 'zod';
import { ProviderError } from './provider-error';

// Its client is a CommonJS `default`, which Node and bundlers import differently.
const sdk = createRequire(import.meta.url)('@alicloud/dysmsapi20170525') as typeof Dysms;

/** To connect, and again to answer: together less than the phone waits. */
const TIMEOUT_MS = 4000;

const variables = z.object({
  ALIYUN_SMS_ACCESS_KEY_ID: z.string(),
  ALIYUN_SMS_ACCESS_KEY_SECRET: z.string(),
  ALIYUN_SMS_SIGN_NAME: z.string(),
  ALIYUN_SMS_TEMPLATE_CODE: z.string(),
  ALIYUN_SMS_ENDPOINT: z.url({ protocol: /^https?$/, error: "must be the service's address" }),
});

/** Sends an approved template whose one variable is `code`. */
export function createSms(env: Environment): SmsSender {
  const given = readEnvironment(variables, env);
  const { host, protocol } = new URL(given.ALIYUN_SMS_ENDPOINT);
  const client = new sdk.default(
    new $OpenApiUtil.Config({
      accessKeyId: given.ALIYUN_SMS_ACCESS_KEY_ID,
      accessKeySecret: given.ALIYUN_SMS_ACCESS_KEY_SECRET,
      endpoint: host,
      protocol: protocol.replace(':', ''),
      connectTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      disableSdkUserAgentInsights: true,
    }),
  );

  return {
    async sendCode(phone, code) {
      const { body } = await client.sendSms(
        new sdk.SendSmsRequest({
          phoneNumbers: phone,
          signName: given.ALIYUN_SMS_SIGN_NAME,
          templateCode: given.ALIYUN_SMS_TEMPLATE_CODE,
          templateParam: JSON.stringify({ code }),
        }),
      );
      // A refused message is still an HTTP 200, on which the SDK does not throw.
      if (body?.code !== 'OK') throw new ProviderError(body?.code ?? 'nothing');
    },
  };
}
