import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';
import { formatYuan } from '@huoyuan/domain/money';
import type { ReturnAction } from '@huoyuan/domain/return-actions';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useConfirm, useToast } from '../../../ui/overlays';
import { useAccount } from '../../account/use-account';
import { returnsStrings } from '../strings';
import { DisputeSheet, ParcelSheet, RejectSheet, type StepSheetProps } from './step-sheets';
import { useReturnMoved } from './use-return-actions';

/** These leave the usual way, so they stand first and are drawn softly. */
const WAYS_OUT = ['reject', 'dispute', 'withdraw', 'refund'] as const;
const STEPS = [
  ...WAYS_OUT,
  'approve',
  'receive',
  'sendBack',
  'sendExchange',
] as const satisfies ReturnAction[];
type StepName = (typeof STEPS)[number];

interface SheetStep {
  label: string;
  sheet: ComponentType<StepSheetProps>;
}

interface CallStep {
  label: string;
  call: 'approveReturn' | 'receiveReturn' | 'refundReturn' | 'withdrawReturn';
  /** Asked first, where the step moves money or cannot be undone. */
  question?: { title: string; message: string };
  done: string;
}

interface StepButtonProps<Step> {
  step: Step;
  request: ReturnRequest;
  look: { small: boolean; grow: boolean; variant?: 'soft' };
}

/** The steps that the caller can take next. Correcting a number is none. */
export function nextSteps({ state, actions }: ReturnRequest): StepName[] {
  const isCorrection = (name: StepName): boolean =>
    (name === 'sendBack' && state === 'returning') ||
    (name === 'sendExchange' && state === 'exchanged');
  return STEPS.filter((name) => actions[name] === 'allowed' && !isCorrection(name));
}

function useSteps(request: ReturnRequest): Record<StepName, SheetStep | CallStep> {
  const t = useStrings(returnsStrings);
  const isBuyer = useAccount().role === 'reseller';
  const isRefund = request.kind === 'refund';
  const amount = formatYuan(request.amount);
  return {
    reject: { label: t.reject, sheet: RejectSheet },
    dispute: { label: t.dispute, sheet: DisputeSheet },
    sendBack: { label: t.sendBack, sheet: ParcelSheet },
    sendExchange: { label: t.sendExchange, sheet: ParcelSheet },
    approve: { label: t.approve, call: 'approveReturn', done: t.states.approved },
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

/** A request's next steps: across a screen's footer or, `small`, at the foot of a card. */
export function StepButtons({
  request,
  small = false,
}: {
  request: ReturnRequest;
  small?: boolean;
}): ReactNode {
  const steps = useSteps(request);
  const names = nextSteps(request);
  if (names.length === 0) return null;
  return (
    <Row justify="flex-end">
      {names.map((name) => {
        const step = steps[name];
        const variant = WAYS_OUT.some((way) => way === name) ? ('soft' as const) : undefined;
        const look = { small, variant, grow: !small && name === names.at(-1) };
        // A list reuses its rows, and an open sheet must not pass to another request.
        const key = `${request.id} ${name}`;
        return 'sheet' in step ? (
          <SheetButton key={key} step={step} request={request} look={look} />
        ) : (
          <CallButton key={key} step={step} request={request} look={look} />
        );
      })}
    </Row>
  );
}

function SheetButton({ step, request, look }: StepButtonProps<SheetStep>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...look} label={step.label} onPress={() => setOpen(true)} />
      {open && <step.sheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

function CallButton({ step, request, look }: StepButtonProps<CallStep>): ReactNode {
  const { label, call, question, done } = step;
  const toast = useToast();
  const confirm = useConfirm();
  const action = useAction(call, {
    refusals: { returnMoved: useReturnMoved() },
    onDone: () => toast(done),
  });

  async function take(): Promise<void> {
    if (question && !(await confirm({ ...question, confirmLabel: label }))) return;
    await action.run({ returnId: request.id });
  }

  return <Button {...look} label={label} busy={action.busy} onPress={take} />;
}
