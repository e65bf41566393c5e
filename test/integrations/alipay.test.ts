import { generateKeyPairSync } from 'node:crypto';
import { HOUR } from '@huoyuan/domain/time';
import { afterAll, expect, test } from 'vitest';
import { createPayments } from '../../integrations/src/alipay';
import { takeTurns } from '../../integrations/src/alipay/take-turns';
import { unpaidOrder } from '../actors/checkout';
import { worldForFile } from '../support/world-for-file';
import { failed, startAlipayGateway, succeeded } from './alipay-gateway';
import { newPaymentRequest, newRefund } from './payment-request';

const gateway = await startAlipayGateway();
afterAll(gateway.close);
const alipay = createPayments(gateway.settings, 0);
const world = worldForFile({ ports: { payments: alipay } });

const request = newPaymentRequest();
const { reference } = request;

function lookUpAnswered(answer) {
  gateway.oddAnswers.push(answer);
  return alipay.lookUp(reference);
}

function refundAnswered(...answers) {
  gateway.oddAnswers.push(...answers);
  return alipay.refund(newRefund(request, 100));
}

test('the page is asked for in yuan and Beijing time', async () => {
  await gateway.open((await alipay.start({ ...request, amount: 5900 })).payUrl);

  const asked = gateway.requests.at(-1);
  expect(asked).toMatchObject({
    total_amount: '59.00',
    time_expire: '2099-01-09 00:30:00',
    notify_url: request.notifyUrl,
  });
  expect(Math.abs(Date.parse(`${asked.timestamp}+08:00`) - Date.now())).toBeLessThan(HOUR);
});

test('a finished trade is paid, with its amount as a number and no checkout named', async () => {
  const { reseller, checkoutId, total } = await unpaidOrder(world);
  await gateway.open((await reseller.call('startPayment', { checkoutId })).payUrl);
  const { out_trade_no } = gateway.requests.at(-1);
  const trade = { out_trade_no, trade_no: '1', total_amount: total / 100 };
  gateway.oddAnswers.push(succeeded({ ...trade, trade_status: 'TRADE_FINISHED' }));

  expect((await reseller.call('confirmPayment', { checkoutId })).paymentState).toBe('paid');
});

test.each([
  [failed('ACQ.SYSTEM_ERROR'), 'ACQ.SYSTEM_ERROR'],
  [failed('isp.unknow-error', '20000'), 'isp.unknow-error'],
  [succeeded({ trade_status: 'SOMETHING_NEW' }), 'Invalid option'],
  [succeeded({ trade_status: 'TRADE_SUCCESS' }), 'total_amount'],
  ['forged', 'wrong signature'],
])('the answer %j to a look-up decides nothing', async (answer, cause) => {
  await expect(lookUpAnswered(answer)).rejects.toThrow(cause);
});

test.each([succeeded(), succeeded({ fund_change: 'N' }), failed('ACQ.SYSTEM_ERROR')])(
  'after the answer %j, a refund counts only once it is found',
  async (answer) => {
    expect(await refundAnswered(answer, succeeded())).toBe('later');
    expect(await refundAnswered(answer, succeeded({ refund_status: 'REFUND_SUCCESS' }))).toBe(
      'refunded',
    );
  },
);

test('a refund that the balance cannot cover fails under its code', async () => {
  const code = 'ACQ.SELLER_BALANCE_NOT_ENOUGH';
  await expect(refundAnswered(failed(code), succeeded())).rejects.toMatchObject({ code });
});

test("one trade's refunds wait for each other, even for one that fails, and no other's", async () => {
  const inTurn = takeTurns(0);
  const begun = [];
  const turns = ['a1', 'a2', 'b1'].map((name) =>
    inTurn(name[0], () => Promise.reject(begun.push(name))),
  );
  await Promise.allSettled(turns);
  expect(begun).toEqual(['a1', 'b1', 'a2']);
});

test('a notification for another application, or under another algorithm, is not believed', async () => {
  await gateway.open((await alipay.start(request)).payUrl);
  const theirs = gateway.notificationOf(reference, { app_id: '2021000000000002' });
  expect(await alipay.verifyNotification(theirs)).toBeNull();

  const body = gateway.notificationOf(reference).body.replace('=RSA2', '=MD5');
  expect(await alipay.verifyNotification({ headers: {}, body })).toBeNull();
});

test("the application's own public key is refused, and a wrong app id fails under its code", async () => {
  const ownKey = gateway.appKeys.publicKey.export({ type: 'spki', format: 'pem' });
  expect(() => createPayments({ ...gateway.settings, ALIPAY_PUBLIC_KEY: ownKey })).toThrow(
    "ALIPAY_PUBLIC_KEY must be Alipay's key",
  );

  const stranger = createPayments({ ...gateway.settings, ALIPAY_APP_ID: '1' });
  await expect(stranger.lookUp('unknown')).rejects.toMatchObject({
    code: 'unsigned isv.invalid-app-id',
  });
});

test.each(['pkcs1', 'pkcs8'])(
  'a %s key works as bare base64, and a wrong one does not',
  async (type) => {
    const lookUpWith = ({ privateKey }) =>
      createPayments({
        ...gateway.settings,
        ALIPAY_PRIVATE_KEY: privateKey.export({ type, format: 'der' }).toString('base64'),
      }).lookUp('unknown');

    expect(await lookUpWith(gateway.appKeys)).toEqual({ status: 'pending' });
    const otherKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
    await expect(lookUpWith(otherKeys)).rejects.toThrow('isv.invalid-signature');
  },
);
