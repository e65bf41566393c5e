import type { CommonProblem } from '@huoyuan/contract/calls';
import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { Loaded } from './loaded';
import type { AnyProblem } from './problem-text';
import type { Resource } from './use-resource';

export interface PendingScreenProps<Value> {
  title: string;
  action?: ReactNode;
  resource: Resource<Value, CommonProblem | (AnyProblem & { code: 'notFound' })>;
  skeleton?: ReactNode;
  /** In place of the usual words for `notFound`. */
  notFound?: string;
}

/** Stands in for a screen that cannot be drawn without its data: a skeleton, or the failure. */
export function PendingScreen<Value>({
  title,
  action,
  resource,
  skeleton,
  notFound,
}: PendingScreenProps<Value>): ReactNode {
  return (
    <Screen title={title} action={action}>
      <Loaded
        resource={{ ...resource, data: undefined }}
        skeleton={skeleton}
        refusals={notFound === undefined ? undefined : { notFound }}
      >
        {() => null}
      </Loaded>
    </Screen>
  );
}
