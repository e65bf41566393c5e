import type { Input, Output, Problem } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import { useState } from 'react';
import { useToast } from '../ui/overlays';
import type { ChangeOptions } from './api';
import { digestOf } from './intents';
import { type AnyProblem, useProblemText, type Worded } from './problem-text';
import { useUserScope } from './user-scope';

export type Outcome<Value, Failure = AnyProblem> =
  { ok: true; value: Value } | { ok: false; problem: Failure };

interface Reactions<Args, Value, Failure> {
  onDone?: (value: Value, input: Args) => unknown;
  onProblem?: (problem: Failure, input: Args) => unknown;
  /** The screen shows `error` itself. Otherwise a failure is shown as a toast. */
  inline?: boolean;
}

export interface Action<Args, Value, Failure> {
  /** Never rejects on a problem. A repeat tap joins the run that is under way. */
  run: (input: Args) => Promise<Outcome<Value, Failure>>;
  busy: boolean;
  /** Why the last run failed, and the same in the user's words. */
  problem: Failure | undefined;
  error: string | undefined;
  /** Forgets the last failure. */
  reset: () => void;
}

export type ActionOf<Name extends EndpointName> = Action<Input<Name>, Output<Name>, Problem<Name>>;

/** Something that the user does through one endpoint. */
export function useAction<Name extends EndpointName>(
  name: Name,
  options: NoInfer<
    Reactions<Input<Name>, Output<Name>, Problem<Name>> & Worded<Problem<Name>> & ChangeOptions
  >,
): ActionOf<Name> {
  const { api } = useUserScope();
  return useTask<Input<Name>, Output<Name>, Problem<Name>>(
    (input) => api(name, input, options),
    options,
  );
}

/** As `useAction`, for any function that gives a call's result, such as a store's method. */
export function useTask<Args = void, Value = unknown, Failure extends AnyProblem = never>(
  perform: (input: Args) => Promise<Outcome<Value, Failure>>,
  options: NoInfer<Reactions<Args, Value, Failure> & Worded<Failure>>,
): Action<Args, Value, Failure> {
  const { refusals, onDone, onProblem, inline } = options;
  const toast = useToast();
  const textOf = useProblemText<Failure>(refusals);
  const [runs] = useState(() => new Map<string, Promise<Outcome<Value, Failure>>>());
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Failure>();

  async function attempt(input: Args): Promise<Outcome<Value, Failure>> {
    setBusy(true);
    setProblem(undefined);
    const outcome = await perform(input);
    if (outcome.ok) {
      await onDone?.(outcome.value, input);
    } else {
      const text = textOf(outcome.problem);
      if (text && !inline) toast(text);
      setProblem(outcome.problem);
      await onProblem?.(outcome.problem, input);
    }
    return outcome;
  }

  function run(input: Args): Promise<Outcome<Value, Failure>> {
    const key = digestOf(input);
    const running =
      runs.get(key) ??
      attempt(input).finally(() => {
        runs.delete(key);
        setBusy(runs.size > 0);
      });
    runs.set(key, running);
    return running;
  }

  return {
    run,
    busy,
    problem,
    error: (problem && textOf(problem)) ?? undefined,
    reset: () => setProblem(undefined),
  };
}
