import type { OwnLiveSession } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { useAction } from '../../../data/use-action';
import { useOnline } from '../../../data/use-online';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useConfirm } from '../../../ui/overlays';
import { liveStrings } from '../strings';
import { goLiveStrings } from './strings';

export function StreamControls({ session }: { session: OwnLiveSession }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { ended } = useStrings(liveStrings);
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const online = useOnline();
  const start = useAction('startLiveSession', { refusals: { ended } });
  const end = useAction('endLiveSession', {});
  const stream = { sessionId: session.id };
  const isOnAir = session.state === 'live';

  async function askToEnd(): Promise<void> {
    if (await confirm(isOnAir ? t.endQuestion : t.discardQuestion)) await end.run(stream);
  }

  return (
    <Row>
      <Button
        grow
        variant="soft"
        label={isOnAir ? t.end : t.discard}
        busy={end.busy}
        disabled={!online}
        onPress={askToEnd}
      />
      <Button
        grow
        label={isOnAir ? t.openRoom : t.start}
        busy={start.busy}
        disabled={!online}
        onPress={() => (isOnAir ? navigate('LiveRoom', stream) : start.run(stream))}
      />
    </Row>
  );
}
