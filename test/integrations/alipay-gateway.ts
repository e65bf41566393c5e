import { generateKeyPairSync, randomUUID, sign, verify } from 'node:crypto';
import { sumBy } from '@huoyuan/domain/collections';
import { serveOnLoopback } from '../support/loopback-server';

const APP_ID = '2021000000000001';
const appKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const alipayKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const succeeded = (fields = {}) => ({ code: '10000', msg: 'Success', ...fields });
export const failed = (sub_code: string, code = '40004') => ({ code, msg: 'Failed', sub_code });

const signatureOf = (text: string, keys = alipayKeys) =>
  sign('sha256', Buffer.from(text), keys.privateKey).toString('base64');

/** What a signature covers: the parameters by name, not URL-encoded. */
const signedText = (fields: object) =>
  Object.keys(fields)
    .sort()
    .map((name) => `${name}=${fields[name]}`)
    .join('&');

const centsOf = (yuan: string) => Number(yuan.replace('.', ''));

/** What each method does to a trade that exists. */
const methods = {
  'alipay.trade.query': (trade) => succeeded(trade.fields),

  'alipay.trade.close'({ fields }) {
    if (fields.trade_status !== 'WAIT_BUYER_PAY') return failed('ACQ.TRADE_STATUS_ERROR');
    fields.trade_status = 'TRADE_CLOSED';
    return succeeded();
  },

  'alipay.trade.refund'({ fields, refunds }, { out_request_no, refund_amount }) {
    if (fields.trade_status === 'TRADE_CLOSED') return failed('ACQ.TRADE_HAS_CLOSE');
    if (fields.trade_status !== 'TRADE_SUCCESS') return failed('ACQ.TRADE_STATUS_ERROR');
    if (refunds.has(out_request_no)) return succeeded({ fund_change: 'N' });

    const left =
      centsOf(fields.total_amount) - sumBy([...refunds.values(), refund_amount], centsOf);
    if (left < 0) return failed('ACQ.REFUND_AMT_NOT_EQUAL_TOTAL');
    refunds.set(out_request_no, refund_amount);
    if (left === 0) fields.trade_status = 'TRADE_CLOSED';
    return succeeded({ fund_change: 'Y' });
  },

  'alipay.trade.fastpay.refund.query': ({ refunds }, { out_request_no }) =>
    succeeded(refunds.has(out_request_no) ? { refund_status: 'REFUND_SUCCESS' } : {}),
};

/** Alipay's gateway, as its documentation describes it. It shares no code with the SDK. */
export async function startAlipayGateway() {
  const trades = new Map();
  const requests = [];
  /** Each replaces one of the next answers: other fields, a wrong signature, or none at all. */
  const oddAnswers: (object | 'forged' | 'lost')[] = [];

  function openTrade({ out_trade_no, total_amount, passback_params, product_code }) {
    if (product_code !== 'QUICK_WAP_WAY' || !/^\d+\.\d\d$/.test(total_amount)) {
      return failed('ACQ.INVALID_PARAMETER');
    }
    const fields = { out_trade_no, total_amount, passback_params, trade_no: `2027${trades.size}` };
    const trade = { fields: { ...fields, trade_status: 'WAIT_BUYER_PAY' }, refunds: new Map() };
    if (!trades.has(out_trade_no)) trades.set(out_trade_no, trade);
    return succeeded();
  }

  function carryOut({ sign: signature = '', ...params }) {
    const text = Buffer.from(signedText(params));
    const isSigned = verify('sha256', text, appKeys.publicKey, Buffer.from(signature, 'base64'));
    if (!isSigned) return failed('isv.invalid-signature', '40002');

    const content = JSON.parse(params.biz_content);
    requests.push({ ...params, ...content });
    if (params.method === 'alipay.trade.wap.pay') return openTrade(content);
    const trade = trades.get(content.out_trade_no);
    return trade ? methods[params.method](trade, content) : failed('ACQ.TRADE_NOT_EXIST');
  }

  const server = await serveOnLoopback(({ url, body }, reply) => {
    const params = Object.fromEntries([...url.searchParams, ...new URLSearchParams(body)]);
    const odd = oddAnswers.shift();
    const answer = JSON.stringify(typeof odd === 'object' ? odd : carryOut(params));
    if (odd === 'lost') return reply.writeHead(504).end();
    if (params.app_id !== APP_ID) {
      return reply.end(JSON.stringify({ error_response: failed('isv.invalid-app-id', '40002') }));
    }
    const signature = signatureOf(answer, odd === 'forged' ? appKeys : alipayKeys);
    reply.end(`{"${params.method.replaceAll('.', '_')}_response":${answer},"sign":"${signature}"}`);
  });

  return {
    ...server,
    requests,
    oddAnswers,
    appKeys,
    alipayKeys,
    settings: {
      ALIPAY_APP_ID: APP_ID,
      ALIPAY_GATEWAY: `${server.url}/gateway.do`,
      ALIPAY_PRIVATE_KEY: appKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ALIPAY_PUBLIC_KEY: alipayKeys.publicKey
        .export({ type: 'spki', format: 'der' })
        .toString('base64'),
    },

    /** The buyer signs in on Alipay's page. */
    open: (payUrl: string) => fetch(payUrl).then((page) => page.text()),

    /** The buyer, who has opened the page, pays if she still can. */
    pay(reference: string) {
      const { fields } = trades.get(reference);
      if (fields.trade_status === 'WAIT_BUYER_PAY') fields.trade_status = 'TRADE_SUCCESS';
    },

    refundedOf: (reference: string) => sumBy([...trades.get(reference).refunds.values()], centsOf),

    notificationOf(reference: string, changes = {}) {
      const fields = {
        ...trades.get(reference).fields,
        app_id: APP_ID,
        notify_id: randomUUID(),
        notify_type: 'trade_status_sync',
        // Decoding this twice would throw.
        subject: '货源订单 100% + 1',
        ...changes,
      };
      const signed = { ...fields, sign_type: 'RSA2', sign: signatureOf(signedText(fields)) };
      const headers = { 'content-type': 'application/x-www-form-urlencoded; charset=utf-8' };
      return { headers, body: String(new URLSearchParams(signed)) };
    },
  };
}
