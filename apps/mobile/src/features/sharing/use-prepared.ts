import { useEffect, useState } from 'react';

export interface Prepared<Value> {
  value?: Value;
  failed?: boolean;
  retry: () => void;
}

type Prepare<Value> = () => Promise<Value>;

/** Runs `prepare`, and again whenever it is another function. An outdated value is never given. */
export function usePrepared<Value>(prepare: Prepare<Value> | undefined): Prepared<Value> {
  const [attempt, setAttempt] = useState(0);
  const [last, setLast] = useState<{
    outcome: Omit<Prepared<Value>, 'retry'>;
    prepare: Prepare<Value>;
    attempt: number;
  }>();

  useEffect(() => {
    let isAwaited = true;
    void prepare?.()
      .then((value) => ({ value }))
      .catch(() => ({ failed: true }))
      .then((outcome) => {
        if (isAwaited) setLast({ outcome, prepare, attempt });
      });
    return () => {
      isAwaited = false;
    };
  }, [prepare, attempt]);

  const isCurrent = last?.attempt === attempt && last.prepare === prepare;
  return { ...(isCurrent && last.outcome), retry: () => setAttempt(attempt + 1) };
}
