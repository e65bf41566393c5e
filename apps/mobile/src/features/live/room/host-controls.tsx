import type { ReactNode } from 'react';
import { Loaded } from '../../../data/loaded';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import { StreamPins } from '../go-live/stream-pins';
import { goLiveStrings } from '../go-live/strings';
import { useEndStream } from '../go-live/use-end-stream';

export function EndButton({ sessionId }: { sessionId: string }): ReactNode {
  const t = useStrings(goLiveStrings);
  const { finish } = useNavigation();
  const end = useEndStream(sessionId, t.endQuestion, finish);
  return <Button small variant="soft" label={t.end} {...end} />;
}

/** Lets the host change what is on show without leaving her viewers. */
export function HostPins(): ReactNode {
  return (
    <Loaded resource={useResource('getOwnLiveSession', {})}>
      {({ session }) => session && <StreamPins session={session} />}
    </Loaded>
  );
}
