import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_RETURN_REASON,
  rejectionInput,
  type ReturnRequest,
} from '@huoyuan/contract/endpoints/returns';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { FormField } from '../../../ui/form-field';
import { Sheet } from '../../../ui/sheet';
import { shippingStrings } from '../../shipping/strings';
import { TrackingNumberSheet } from '../../shipping/tracking-number-sheet';
import { returnsStrings } from '../strings';
import { useReturnMoved } from './use-return-actions';

export interface StepSheetProps {
  request: ReturnRequest;
  onClose: () => void;
}

export function RejectSheet(props: StepSheetProps): ReactNode {
  const t = useStrings(returnsStrings);
  return (
    <ReasonSheet
      {...props}
      call="rejectReturn"
      title={t.rejectTitle}
      hint={t.rejectHint}
      label={t.reject}
    />
  );
}

export function DisputeSheet(props: StepSheetProps): ReactNode {
  const t = useStrings(returnsStrings);
  return (
    <ReasonSheet
      {...props}
      call="disputeReturn"
      title={t.disputeTitle}
      hint={t.disputeHint}
      label={t.dispute}
    />
  );
}

interface ReasonSheetProps extends StepSheetProps {
  call: 'rejectReturn' | 'disputeReturn';
  title: string;
  hint: string;
  label: string;
}

function ReasonSheet({ request, onClose, call, title, hint, label }: ReasonSheetProps): ReactNode {
  const t = useStrings(returnsStrings);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(rejectionInput),
    defaultValues: { reason: '' },
  });
  const step = useAction(call, {
    inline: true,
    refusals: { returnMoved: useReturnMoved() },
    onDone: onClose,
  });
  const submit = handleSubmit(({ reason }) => step.run({ returnId: request.id, reason }));
  return (
    <Sheet
      title={title}
      unsaved={formState.isDirty}
      onClose={onClose}
      error={step.error}
      footer={<Button label={label} busy={step.busy} onPress={submit} />}
    >
      <FormField
        control={control}
        name="reason"
        label={t.reason}
        hint={hint}
        invalid={t.reasonNeeded}
        maxLength={MAX_RETURN_REASON}
        autoFocus
        multiline
      />
    </Sheet>
  );
}

/** Gives or corrects the number of the caller's parcel: the buyer's return, or the shop's exchange. */
export function ParcelSheet({ request, onClose }: StepSheetProps): ReactNode {
  const t = useStrings(returnsStrings);
  const { correctNumber, saveNumber, sharedNumber } = useStrings(shippingStrings);
  const { name, title, current } =
    request.actions.sendBack === 'otherParty'
      ? { name: 'sendExchange' as const, title: t.sendExchange, current: request.exchangeParcel }
      : { name: 'sendReturn' as const, title: t.sendBack, current: request.returnParcel };
  const send = useAction(name, {
    inline: true,
    subject: request.id,
    refusals: { returnMoved: useReturnMoved(), sharedNumber },
    onDone: onClose,
  });
  return (
    <TrackingNumberSheet
      title={current ? correctNumber : title}
      submitLabel={saveNumber}
      current={current ?? undefined}
      error={send.error}
      onSubmit={(number) => send.run({ returnId: request.id, ...number })}
      onClose={onClose}
    />
  );
}
