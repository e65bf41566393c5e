import type { CommonProblem } from '@huoyuan/contract/calls';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded';
import type { AnyProblem } from '../../data/problem-text';
import type { Resource } from '../../data/use-resource';
import { Screen } from '../../ui/screen';

interface FreshlyLoadedProps<Value> {
  title: string;
  resource: Resource<Value, CommonProblem | (AnyProblem & { code: 'notFound' })>;
  /** Draws the whole screen. */
  children: (data: Value) => ReactNode;
}

/** For a form, which is filled only once: it waits for the fetch, even if a reply is remembered. */
export function FreshlyLoaded<Value>({
  title,
  resource,
  children,
}: FreshlyLoadedProps<Value>): ReactNode {
  const { data, fetching } = resource;
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && data && !fetching) setIsFresh(true);

  if (isFresh && data) return children(data);
  return (
    <Screen title={title}>
      <Loaded resource={{ ...resource, data: undefined }}>{children}</Loaded>
    </Screen>
  );
}
