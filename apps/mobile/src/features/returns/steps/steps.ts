import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReturnAction } from '@huoyuan/domain/return-actions';
import type { ComponentType } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useAccount } from '../../account/use-account';
import { shortStockOf } from '../exchange-shortage';
import { returnsStrings } from '../strings';
import { DisputeSheet, ParcelSheet, RejectSheet, type StepSheetProps } from './step-sheets';

/** These leave the usual way, so they stand first and are drawn softly. */
export const WAYS_OUT = ['reject', 'dispute', 'withdraw', 'refund'] as const;
const STEPS = [
  ...WAYS_OUT,
  'approve',
  'receive',
  'sendBack',
  'sendExchange',
] as const satisfies ReturnAction[];
type StepName = (typeof STEPS)[number];

export interface SheetStep {
  label: string;
  sheet: ComponentType<StepSheetProps>;
}

export interface CallStep {
  label: string;
  call: 'approveReturn' | 'receiveReturn' | 'refundReturn' | 'withdrawReturn';
  /** Sent along with the request's id. */
  input?: { unlessShort: true };
  /** Asked first, where the step moves money or cannot be undone. */
  question?: { title: string; message: string; confirmLabel?: string };
  done: string;
}

/** The steps that the caller can take next. Correcting a number is none. */
export function nextSteps({ state, actions }: ReturnRequest): StepName[] {
  const isCorrection = (name: StepName): boolean =>
    (name === 'sendBack' && state === 'returning') ||
    (name === 'sendExchange' && state === 'exchanged');
  return STEPS.filter((name) => actions[name] === 'allowed' && !isCorrection(name));
}

export function useSteps(request: ReturnRequest): Record<StepName, SheetStep | CallStep> {
  const t = useStrings(returnsStrings);
  const isBuyer = useAccount().role === 'reseller';
  const isRefund = request.kind === 'refund';
  const amount = formatYuan(request.amount);
  const asRefund = {
    title: t.shortTitle,
    message: t.shortMessage(amount),
    confirmLabel: t.approveAsRefund,
  };
  return {
    reject: { label: t.reject, sheet: RejectSheet },
    dispute: { label: t.dispute, sheet: DisputeSheet },
    sendBack: { label: t.sendBack, sheet: ParcelSheet },
    sendExchange: { label: t.sendExchange, sheet: ParcelSheet },
    approve: {
      label: t.approve,
      call: 'approveReturn',
      done: t.states.approved,
      ...(shortStockOf(request) === null
        ? { input: { unlessShort: true } }
        : { question: asRefund }),
    },
    withdraw: {
      label: t.withdraw,
      call: 'withdrawReturn',
      question: { title: t.withdrawTitle, message: t.withdrawMessage },
      done: t.states.withdrawn,
    },
    receive: {
      label: isRefund ? t.receiveAndRefund : t.receive,
      call: 'receiveReturn',
      question: {
        title: t.receiveTitle,
        message: isRefund ? t.receiveRefund(amount) : t.receiveExchange,
      },
      done: isRefund ? t.states.refunded : t.states.received,
    },
    refund: {
      label: t.refund,
      call: 'refundReturn',
      question: {
        title: t.refundTitle,
        message: isBuyer ? t.buyerTakesRefund(amount) : t.shopRefunds(amount),
      },
      done: t.states.refunded,
    },
  };
}
