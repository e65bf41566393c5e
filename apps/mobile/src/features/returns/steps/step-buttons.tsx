import type { ReturnRequest } from '@huoyuan/contract/endpoints/returns';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useConfirm, useToast } from '../../../ui/overlays';
import { returnsStrings } from '../strings';
import { type CallStep, nextSteps, type SheetStep, useSteps, WAYS_OUT } from './steps';
import { useReturnMoved } from './use-return-actions';

interface StepButtonProps<Step> {
  step: Step;
  request: ReturnRequest;
  look: { small: boolean; grow: boolean; variant?: 'soft' };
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
  const { label, call, input, question, done } = step;
  const t = useStrings(returnsStrings);
  const toast = useToast();
  const confirm = useConfirm();
  const action = useAction(call, {
    refusals: { returnMoved: useReturnMoved(), exchangeShort: t.ranShort },
    onDone: () => toast(done),
  });

  async function take(): Promise<void> {
    if (question && !(await confirm({ confirmLabel: label, ...question }))) return;
    await action.run({ returnId: request.id, ...input });
  }

  return <Button {...look} label={label} busy={action.busy} onPress={take} />;
}
