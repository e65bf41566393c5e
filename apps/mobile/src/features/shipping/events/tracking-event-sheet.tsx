import { zodResolver } from '@hookform/resolvers/zod';
import { trackingEventInput, type TrackingEventInput } from '@huoyuan/contract/tracking';
import {
  inferTrackingKind,
  TRACKING_KINDS,
  TRACKING_PHRASES,
  type TrackingKind,
} from '@huoyuan/domain/tracking';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Chip, Chips } from '../../../ui/chip';
import { FormField } from '../../../ui/form-field';
import { Column } from '../../../ui/layout';
import { useConfirm } from '../../../ui/overlays';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { sharedOrderStrings } from '../../orders/parts/strings';
import { eventStrings } from './strings';

export type NewEvent = TrackingEventInput & { kind: TrackingKind };

interface TrackingEventSheetProps {
  busy: boolean;
  /** Why the last event was not added. */
  error: string | undefined;
  /** What delivery sets off, where that is not an order's return window. */
  deliverMessage?: string;
  onAdd: (event: NewEvent) => Promise<unknown>;
  onClose: () => void;
}

/** Adds an event to any parcel: by one tap on its kind, or from the carrier's pasted text. */
export function TrackingEventSheet({
  busy,
  error,
  deliverMessage,
  onAdd,
  onClose,
}: TrackingEventSheetProps): ReactNode {
  const t = useStrings(eventStrings);
  const shared = useStrings(sharedOrderStrings);
  const language = useLanguage();
  const confirm = useConfirm();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(trackingEventInput),
    defaultValues: { location: '', text: '' },
  });
  const text = useWatch({ control, name: 'text' })?.trim();
  const inferred = text ? inferTrackingKind(text) : undefined;

  function add(kind: TrackingKind): Promise<unknown> {
    return handleSubmit(async (event) => {
      const question = {
        title: t.deliverTitle,
        message: deliverMessage ?? shared.startsReturnWindow,
        confirmLabel: t.markDelivered,
      };
      if (kind !== 'delivered' || (await confirm(question))) await onAdd({ ...event, kind });
    })();
  }

  return (
    <Sheet
      title={t.addEvent}
      unsaved={formState.isDirty}
      onClose={onClose}
      error={error}
      footer={
        inferred && (
          <Button
            label={t.addAs(TRACKING_PHRASES[inferred][language])}
            busy={busy}
            onPress={() => add(inferred)}
          />
        )
      }
    >
      <FormField control={control} name="location" label={t.location} />
      <FormField control={control} name="text" label={t.eventText} hint={t.eventHint} />
      <Column gap="none">
        <Text bold>{t.tapKind}</Text>
        <Chips label={t.tapKind}>
          {TRACKING_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={TRACKING_PHRASES[kind][language]}
              disabled={busy}
              onPress={() => add(kind)}
            />
          ))}
        </Chips>
      </Column>
    </Sheet>
  );
}
