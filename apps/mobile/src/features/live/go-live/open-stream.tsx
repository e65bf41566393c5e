import type { Encoder, OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import { SECOND } from '@huoyuan/domain/time';
import type { ReactNode } from 'react';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Screen } from '../../../ui/screen';
import { HeaderButtons } from '../../inbox/header-buttons';
import { OnAirBadges } from '../on-air-badges';
import { liveStrings } from '../strings';
import { EncoderCard } from './encoder-card';
import { StreamControls } from './stream-controls';
import { StreamPins } from './stream-pins';
import { goLiveStrings } from './strings';
import { TitleField, useTitleForm } from './title-field';
import { useUpdateStream } from './use-update-stream';

interface OpenStreamProps {
  session: OwnLiveSession;
  encoder: Encoder;
}

/** A stream that is scheduled or on air. */
export function OpenStream({ session, encoder }: OpenStreamProps): ReactNode {
  const t = useStrings(goLiveStrings);
  const { pinnedProducts } = useStrings(liveStrings);
  // Nothing pushes the encoder's state, so it is asked for while the stream is open.
  useResource('getOwnLiveSession', {}, { pollMs: 1.5 * SECOND });
  const sessionId = session.id;
  const form = useTitleForm(session.title);
  const update = useUpdateStream(sessionId);
  const saveTitle = form.handleSubmit(({ title }) => update.run({ sessionId, title }));
  const { isDirty } = form.formState;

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
      <Card title={pinnedProducts}>
        <StreamPins session={session} />
      </Card>
    </Screen>
  );
}
