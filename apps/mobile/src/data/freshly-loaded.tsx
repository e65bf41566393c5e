import { type ReactNode, useState } from 'react';
import { PendingScreen, type PendingScreenProps } from './pending-screen';

interface FreshlyLoadedProps<Value> extends PendingScreenProps<Value> {
  /** Draws the whole screen. */
  children: (data: Value) => ReactNode;
}

/** For a form, which is filled only once: it waits for the fetch, even if a reply is remembered. */
export function FreshlyLoaded<Value>({
  children,
  ...pending
}: FreshlyLoadedProps<Value>): ReactNode {
  const { data, fetching, problem } = pending.resource;
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && data && !fetching && !problem) setIsFresh(true);

  if (isFresh && data) return children(data);
  return <PendingScreen {...pending} />;
}
