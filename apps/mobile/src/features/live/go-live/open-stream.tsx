import type { Encoder, OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import { type ReactNode, useState } from 'react';
import { useAction } from '../../../data/use-action';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { HeaderButtons } from '../../inbox/header-buttons';
import { OnAirBadges } from '../on-air-badges';
import { liveStrings } from '../strings';
import { EncoderCard } from './encoder-card';
import type { Pin } from './pin';
import { PinsCard } from './pins-card';
import { StreamControls } from './stream-controls';
import { goLiveStrings } from './strings';
import { TitleField, useTitleForm } from './title-field';

interface OpenStreamProps {
  session: OwnLiveSession;
  encoder: Encoder;
  refresh: () => Promise<unknown>;
}

/** A stream that is scheduled or on air. */
export function OpenStream({ session, encoder, refresh }: OpenStreamProps): ReactNode {
  const t = useStrings(goLiveStrings);
  const { ended } = useStrings(liveStrings);
  const sessionId = session.id;
  const form = useTitleForm(session.title);
  const [savingPins, setSavingPins] = useState<Pin[]>();
  const update = useAction('updateLiveSession', {
    subject: sessionId,
    refusals: { ended },
    onDone: () => refresh(),
  });
  const saveTitle = form.handleSubmit(({ title }) => update.run({ sessionId, title }));
  const { isDirty } = form.formState;

  async function savePins(pins: Pin[]): Promise<void> {
    setSavingPins(pins);
    await update.run({ sessionId, pinnedProductIds: pins.map((pin) => pin.id) });
    setSavingPins((latest) => (latest === pins ? undefined : latest));
  }

  return (
    <Screen
      title={t.goLive}
      action={<HeaderButtons />}
      footer={<StreamControls session={session} />}
    >
      <Card>
        {session.state === 'live' ? (
          <OnAirBadges counts={session} />
        ) : (
          <Badge label={t.notStarted} />
        )}
        <TitleField form={form} />
        {isDirty && (
          <Button variant="soft" label={t.saveTitle} busy={update.busy} onPress={saveTitle} />
        )}
      </Card>
      <EncoderCard encoder={encoder} />
      <PinsCard pins={savingPins ?? session.pinnedProducts} onChange={savePins} />
    </Screen>
  );
}
