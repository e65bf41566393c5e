import { afterAll, describe, expect, test } from 'vitest';
import { Cashier } from '../../dev/server/cashier';
import { createPayments } from '../../integrations/src/alipay';
import { serveOnLoopback } from '../support/loopback-server';
import { startAlipayGateway } from './alipay-gateway';
import { newPaymentRequest, newRefund } from './payment-request';

// What the server relies on in a payment provider. To try another one, add its row to `providers`.

const gateway = await startAlipayGateway();
const notifications = [];
const hook = await serveOnLoopback((notification, reply) => {
  notifications.push(notification);
  reply.end();
});
afterAll(() => [gateway, hook].forEach((server) => server.close()));

const cashier = new Cashier();
cashier.buyer = 'walksAway';

const providers = [
  {
    name: 'Alipay',
    provider: createPayments(gateway.settings, 0),
    openPage: gateway.open,
    tryToPay: ({ reference }) => gateway.pay(reference),
    refundedOf: ({ reference }) => gateway.refundedOf(reference),
    notificationOf: ({ reference }) => gateway.notificationOf(reference),
    withAnswerLost(call) {
      gateway.oddAnswers.push('lost');
      return call();
    },
  },
  {
    name: 'the cashier stand-in',
    provider: cashier,
    openPage() {},
    async tryToPay(request) {
      cashier.buyer = 'pays';
      await cashier.start(request);
      cashier.buyer = 'walksAway';
    },
    refundedOf: ({ checkoutId }) => cashier.refundedOf(checkoutId),
    async notificationOf(request) {
      await cashier.notify({ ...request, notifyUrl: hook.url });
      return notifications.pop();
    },
    withAnswerLost(call) {
      cashier.answers = false;
      return call().finally(() => (cashier.answers = true));
    },
  },
];

describe.each(providers)('$name', ({ provider, ...outside }) => {
  async function started() {
    const request = newPaymentRequest();
    await outside.openPage((await provider.start(request)).payUrl);
    return request;
  }

  async function paid() {
    const request = await started();
    await outside.tryToPay(request);
    return request;
  }

  test('a payment that it never heard of is pending, and can be closed', async () => {
    const { reference } = newPaymentRequest();
    await provider.close(reference);
    expect(await provider.lookUp(reference)).toEqual({ status: 'pending' });
  });

  test('a payment is pending until she pays, and starting it again does not undo that', async () => {
    const request = await started();
    const { reference, checkoutId, amount } = request;
    expect(await provider.lookUp(reference)).toEqual({ status: 'pending' });

    await outside.tryToPay(request);
    await outside.openPage((await provider.start(request)).payUrl);
    expect(await provider.lookUp(reference)).toEqual({
      status: 'paid',
      reference,
      checkoutId,
      amount,
      providerRef: expect.stringMatching(/\w/),
    });
  });

  test('a closed payment has failed for good', async () => {
    const request = await started();
    await provider.close(request.reference);
    await provider.close(request.reference);
    await outside.tryToPay(request);
    expect(await provider.lookUp(request.reference)).toEqual({ status: 'failed' });
  });

  test('closing too late leaves it paid', async () => {
    const { reference } = await paid();
    await provider.close(reference);
    expect(await provider.lookUp(reference)).toMatchObject({ status: 'paid' });
  });

  test('a lost answer is an error, and never a failed payment', async () => {
    const { reference } = await paid();
    await expect(outside.withAnswerLost(() => provider.lookUp(reference))).rejects.toThrow();
  });

  test.each([1001, 3439])(
    'a refund of %i goes back once, however often it is sent',
    async (amount) => {
      const request = await paid();
      const refund = newRefund(request, amount);
      await expect(outside.withAnswerLost(() => provider.refund(refund))).rejects.toThrow();

      expect(await provider.refund(refund)).toBe('refunded');
      expect(await provider.refund(refund)).toBe('refunded');
      expect(outside.refundedOf(request)).toBe(amount);
    },
  );

  test('partial refunds add up to the payment, and no further', async () => {
    const request = await paid();
    const refund = (amount) => provider.refund(newRefund(request, amount));
    expect(await Promise.all([1, 3000].map(refund))).toEqual(['refunded', 'refunded']);
    await expect(refund(439)).rejects.toThrow();
    expect(await refund(438)).toBe('refunded');
    expect(outside.refundedOf(request)).toBe(3439);
  });

  test('what was never paid cannot be refunded', async () => {
    await expect(provider.refund(newRefund(await started(), 1))).rejects.toThrow();
  });

  test('a notification counts only as it was signed', async () => {
    const request = await paid();
    const { reference } = request;
    const { headers, body } = await outside.notificationOf(request);
    expect(await provider.verifyNotification({ headers, body })).toEqual({
      reference,
      acknowledgement: 'success',
    });

    for (const other of [body.replace(reference, newPaymentRequest().reference), '', '%=%&{']) {
      expect(await provider.verifyNotification({ headers, body: other })).toBeNull();
    }
  });
});
