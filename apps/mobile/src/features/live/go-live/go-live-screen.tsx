import type { ReactNode } from 'react';
import { PendingScreen } from '../../../data/pending-screen';
import { useResource } from '../../../data/use-resource';
import { useStrings } from '../../../i18n/strings';
import { HeaderButtons } from '../../inbox/header-buttons';
import { NewStream } from './new-stream';
import { OpenStream } from './open-stream';
import { goLiveStrings } from './strings';

export function GoLiveScreen(): ReactNode {
  const t = useStrings(goLiveStrings);
  const own = useResource('getOwnLiveSession', {});
  const session = own.data?.session;

  if (session === undefined) {
    return <PendingScreen title={t.goLive} action={<HeaderButtons />} resource={own} />;
  }
  if (!session?.encoder) return <NewStream key={session?.id} last={session} />;
  return <OpenStream key={session.id} session={session} encoder={session.encoder} />;
}
