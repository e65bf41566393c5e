import type { PushEvent } from '@huoyuan/contract/socket';
import { useEffect, useEffectEvent } from 'react';
import { useUserScope } from './user-scope';

/** Listens to one type of push event. Listen to `ready` as well, to catch up after a reconnect. */
export function usePush<Type extends PushEvent['type']>(
  type: Type,
  listener: (event: Extract<PushEvent, { type: Type }>) => void,
): void {
  const { push } = useUserScope();
  const onEvent = useEffectEvent((event: PushEvent) => {
    if (event.type === type) listener(event as Extract<PushEvent, { type: Type }>);
  });
  useEffect(() => push.subscribe((event) => onEvent(event)), [push]);
}
