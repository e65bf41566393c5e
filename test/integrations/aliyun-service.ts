import { createHmac, hash } from 'node:crypto';
import { type Received, serveOnLoopback } from '../support/loopback-server';

const KEY_ID = 'loopback-key';
const KEY_SECRET = 'loopback-secret';

const percentEncode = (text: string) =>
  encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

/** Aliyun's V3 request signature, worked out without its SDK. */
function authorizationFor({ method, url, headers, body }: Received): string {
  const names = Object.keys(headers)
    .filter((name) => /^(x-acs-.*|host|content-type)$/.test(name))
    .sort();
  url.searchParams.sort();
  const canonical = [
    method,
    url.pathname,
    [...url.searchParams].map((pair) => pair.map(percentEncode).join('=')).join('&'),
    names.map((name) => `${name}:${headers[name]}\n`).join(''),
    names.join(';'),
    hash('sha256', body),
  ].join('\n');
  const signature = createHmac('sha256', KEY_SECRET)
    .update(`ACS3-HMAC-SHA256\n${hash('sha256', canonical)}`)
    .digest('hex');
  return `ACS3-HMAC-SHA256 Credential=${KEY_ID},SignedHeaders=${names.join(';')},Signature=${signature}`;
}

/** Aliyun's SendSms. */
export async function startAliyunService() {
  const messages = [];
  /** Each replaces one of the next answers. */
  const oddAnswers: [status: number, body: string][] = [];

  function answer(request: Received) {
    const { headers, url } = request;
    if (headers.authorization !== authorizationFor(request)) {
      return [400, '{"Code":"SignatureDoesNotMatch"}'];
    }
    messages.push({ action: headers['x-acs-action'], ...Object.fromEntries(url.searchParams) });
    return oddAnswers.shift() ?? [200, '{"Code":"OK","Message":"OK","BizId":"1^0"}'];
  }

  const server = await serveOnLoopback((request, reply) => {
    const [status, body] = answer(request);
    reply.writeHead(status).end(body);
  });

  const settings = {
    ALIYUN_SMS_ENDPOINT: server.url,
    ALIYUN_SMS_ACCESS_KEY_ID: KEY_ID,
    ALIYUN_SMS_ACCESS_KEY_SECRET: KEY_SECRET,
    ALIYUN_SMS_SIGN_NAME: '货源',
    ALIYUN_SMS_TEMPLATE_CODE: 'SMS_1',
  };
  return { ...server, settings, messages, oddAnswers };
}
