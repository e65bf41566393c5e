import type { OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { useAction } from '../../../data/use-action';
import { useOnline } from '../../../data/use-online';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { liveStrings } from '../strings';
import { goLiveStrings } from './strings';
import { useEndStream } from './use-end-stream';

export function StreamControls({ session }: { session: OwnLiveSession }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { ended } = useStrings(liveStrings);
  const { navigate } = useNavigation();
  const online = useOnline();
  const stream = { sessionId: session.id };
  const isOnAir = session.state === 'live';
  const openRoom = (): void => navigate('LiveRoom', stream);
  const start = useAction('startLiveSession', {
    refusals: { ended },
    // Until there is video, she still needs the key on this screen.
    onDone: () => session.encoder?.state === 'streaming' && openRoom(),
  });
  const end = useEndStream(session.id, isOnAir ? t.endQuestion : t.discardQuestion);

  return (
    <Row>
      <Button grow variant="soft" label={isOnAir ? t.end : t.discard} disabled={!online} {...end} />
      <Button
        grow
        label={isOnAir ? t.openRoom : t.start}
        busy={start.busy}
        disabled={!online}
        onPress={() => (isOnAir ? openRoom() : start.run(stream))}
      />
    </Row>
  );
}
