import { parseYuan, toDecimal } from '@huoyuan/domain/money';
import { SECOND } from '@huoyuan/domain/time';
import type {
  PaymentOutcome,
  PaymentProvider,
  PaymentRequest,
  RefundRequest,
} from '@huoyuan/server/ports/payments';
import type { Environment } from '@huoyuan/server/production/environment';
import { z } from 'zod';
import { type Gateway, openGateway, toAlipayTime } from './alipay/gateway';
import { takeTurns } from './alipay/take-turns';
import { ProviderError } from './provider-error';

/** Alipay asks for this long between two refunds of one trade. */
const REFUND_PAUSE = 3 * SECOND;

/** Alipay makes the trade only once the buyer has signed in on its page. */
const NO_SUCH_TRADE = 'ACQ.TRADE_NOT_EXIST';

const NOT_AWAITING_PAYMENT = [
  NO_SUCH_TRADE,
  'ACQ.TRADE_STATUS_ERROR',
  'ACQ.REASON_ILLEGAL_STATUS',
  'ACQ.REASON_TRADE_STATUS_INVALID',
];

const tradeStatus = z.enum(['WAIT_BUYER_PAY', 'TRADE_CLOSED', 'TRADE_SUCCESS', 'TRADE_FINISHED']);

const paidTrade = z.object({
  out_trade_no: z.string(),
  trade_no: z.string(),
  total_amount: z.coerce.string().transform(parseYuan).pipe(z.int().positive()),
  passback_params: z.string().optional(),
});

/** Alipay's mobile web payment. */
export function createPayments(env: Environment, refundPause = REFUND_PAUSE): PaymentProvider {
  const gateway = openGateway(env);
  const inTurn = takeTurns(refundPause);

  return {
    start: (request) => Promise.resolve({ payUrl: payUrlOf(gateway, request) }),
    lookUp: (reference) => lookUp(gateway, reference),
    refund: (request) => inTurn(request.reference, () => refund(gateway, request)),

    async close(reference) {
      const { fault } = await gateway.call('alipay.trade.close', { out_trade_no: reference });
      if (fault && !NOT_AWAITING_PAYMENT.includes(fault)) throw new ProviderError(fault);
    },

    verifyNotification({ body }) {
      const reference = gateway.readNotification(body)?.out_trade_no;
      return Promise.resolve(reference ? { reference, acknowledgement: 'success' } : null);
    },
  };
}

function payUrlOf(gateway: Gateway, request: PaymentRequest): string {
  const trade = {
    product_code: 'QUICK_WAP_WAY',
    subject: '货源订单',
    out_trade_no: request.reference,
    total_amount: toDecimal(request.amount),
    passback_params: request.checkoutId,
    // The relative `timeout_express` would start only when she signs in.
    time_expire: toAlipayTime(request.expiresAt),
  };
  return gateway.pageUrl('alipay.trade.wap.pay', trade, request.notifyUrl);
}

async function lookUp(gateway: Gateway, reference: string): Promise<PaymentOutcome> {
  const { fault, fields } = await gateway.call('alipay.trade.query', { out_trade_no: reference });
  if (fault === NO_SUCH_TRADE) return { status: 'pending' };
  if (fault) throw new ProviderError(fault);

  const status = tradeStatus.parse(fields.trade_status);
  if (status === 'WAIT_BUYER_PAY') return { status: 'pending' };
  // Closed unpaid, or refunded in full: either way it holds no money, and can take none.
  if (status === 'TRADE_CLOSED') return { status: 'failed' };

  const trade = paidTrade.parse(fields);
  return {
    status: 'paid',
    reference: trade.out_trade_no,
    checkoutId: trade.passback_params || null,
    amount: trade.total_amount,
    providerRef: trade.trade_no,
  };
}

async function refund(gateway: Gateway, request: RefundRequest): Promise<'refunded' | 'later'> {
  const names = { out_trade_no: request.reference, out_request_no: request.refundReference };
  const { fault, fields } = await gateway.call('alipay.trade.refund', {
    ...names,
    refund_amount: toDecimal(request.amount),
  });
  if (!fault && fields.fund_change === 'Y') return 'refunded';

  // This call moved no money that Alipay is sure of. An earlier one may have.
  const found = await gateway.call('alipay.trade.fastpay.refund.query', names);
  if (!found.fault && found.fields.refund_status === 'REFUND_SUCCESS') return 'refunded';
  if (fault && fault !== 'ACQ.SYSTEM_ERROR') throw new ProviderError(fault);
  return 'later';
}
