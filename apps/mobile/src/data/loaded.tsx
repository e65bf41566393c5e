import type { ReactNode } from 'react';
import { ErrorState } from '../ui/empty-state';
import { Skeleton } from '../ui/skeleton';
import { type AnyProblem, useProblemText, type Worded } from './problem-text';
import type { Resource } from './use-resource';

interface LoadedProps<Value, Failure> {
  resource: Pick<Resource<Value, Failure>, 'data' | 'problem' | 'refresh'>;
  skeleton?: ReactNode;
  children: (data: Value) => ReactNode;
}

/** Draws a resource: its skeleton, then its data, or else why there is none, with Retry. */
export function Loaded<Value, Failure extends AnyProblem>({
  resource: { data, problem, refresh },
  skeleton = <Skeleton />,
  refusals,
  children,
}: LoadedProps<Value, Failure> & NoInfer<Worded<Failure>>): ReactNode {
  const textOf = useProblemText<Failure>(refusals);
  if (data !== undefined) return children(data);
  if (!problem) return skeleton;
  const message = textOf(problem);
  return message === null ? null : <ErrorState message={message} onRetry={refresh} />;
}
