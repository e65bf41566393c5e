import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { formatBeijing } from '@huoyuan/domain/time';
import { type Environment, readEnvironment } from '@huoyuan/server/production/environment';
import { AlipaySdk } from 'alipay-sdk';
import { z } from 'zod';
import { ProviderError } from '../provider-error';

/** Takes PEM, or the bare base64 that Alipay's key tool and console show. Gives PEM. */
function rsaKey(read: (der: Buffer) => KeyObject, type: 'pkcs8' | 'spki'): z.ZodType<string> {
  return z.string().transform((text, context) => {
    try {
      const der = Buffer.from(text.replace(/-----[A-Z ]+-----/g, ''), 'base64');
      return read(der).export({ type, format: 'pem' }).toString().trim();
    } catch {
      context.addIssue('must be an RSA key, as PEM or base64');
      return z.NEVER;
    }
  });
}

const variables = z.object({
  ALIPAY_APP_ID: z.string().regex(/^\d+$/, 'must be digits'),
  // OpenSSL's reader of PKCS #1 reads PKCS #8 too.
  ALIPAY_PRIVATE_KEY: rsaKey(
    (key) => createPrivateKey({ key, format: 'der', type: 'pkcs1' }),
    'pkcs8',
  ),
  ALIPAY_PUBLIC_KEY: rsaKey((key) => createPublicKey({ key, format: 'der', type: 'spki' }), 'spki'),
  // No default, so that a trial never reaches the live gateway by omission.
  ALIPAY_GATEWAY: z.url({ protocol: /^https?$/, error: "must be the gateway's address" }),
});

// Alipay's console shows both public keys. With ours, buyers could pay and never be credited.
const distinctKeys = variables.refine(
  (given) =>
    !createPublicKey(given.ALIPAY_PRIVATE_KEY).equals(createPublicKey(given.ALIPAY_PUBLIC_KEY)),
  { path: ['ALIPAY_PUBLIC_KEY'], error: "must be Alipay's key, and not the application's own" },
);

/** The SDK's errors about signatures have no code that tells the operator what is wrong. */
class ExplainingSdk extends AlipaySdk {
  override checkResponseSign(answer: string, key: string, sign: string, traceId: string): void {
    // Alipay cannot sign for an application that it does not know, and says so unsigned.
    const claim = /"sub_code":"([\w.-]+)"/.exec(answer)?.[1] ?? 'answer';
    if (!sign) throw new ProviderError(`unsigned ${claim}`);
    try {
      super.checkResponseSign(answer, key, sign, traceId);
    } catch {
      throw new ProviderError('wrong signature');
    }
  }
}

const SUCCESS = '10000';

interface Answer {
  /** Alipay's most exact code for what went wrong. */
  fault: string | null;
  fields: Record<string, unknown>;
}

export interface Gateway {
  /** A signed address for the buyer's browser. Alipay hears nothing until she opens it. */
  pageUrl(method: string, bizContent: object, notifyUrl: string): string;
  /** Throws unless the answer bears Alipay's signature. */
  call(method: string, bizContent: object): Promise<Answer>;
  /** Null unless Alipay signed it, for this application. */
  readNotification(body: string): Record<string, string> | null;
}

export function toAlipayTime(moment: Date): string {
  return formatBeijing(moment, 'YYYY-MM-DD HH:mm:ss');
}

export function openGateway(env: Environment): Gateway {
  const given = readEnvironment(distinctKeys, env);
  const sdk = new ExplainingSdk({
    appId: given.ALIPAY_APP_ID,
    privateKey: given.ALIPAY_PRIVATE_KEY,
    keyType: 'PKCS8',
    alipayPublicKey: given.ALIPAY_PUBLIC_KEY,
    gateway: given.ALIPAY_GATEWAY,
    endpoint: new URL(given.ALIPAY_GATEWAY).origin,
    camelcase: false,
  });
  // The SDK would write the time in this machine's zone.
  const timestamp = (): string => toAlipayTime(new Date());

  return {
    pageUrl: (method, bizContent, notifyUrl) =>
      sdk.pageExecute(method, 'GET', { bizContent, notifyUrl, timestamp: timestamp() }),

    async call(method, bizContent) {
      const params = { bizContent, timestamp: timestamp() };
      const fields = await sdk.exec(method, params, { validateSign: true });
      return { fault: fields.code === SUCCESS ? null : (fields.sub_code ?? fields.code), fields };
    },

    readNotification(body) {
      const fields = Object.fromEntries(new URLSearchParams(body));
      // The SDK lets the sender choose the algorithm, and throws on one that it does not know.
      const isOurs = fields.sign_type === 'RSA2' && fields.app_id === given.ALIPAY_APP_ID;
      return isOurs && sdk.checkNotifySignV2(fields) ? fields : null;
    },
  };
}
