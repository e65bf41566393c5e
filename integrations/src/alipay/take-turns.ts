import { setTimeout as sleep } from 'node:timers/promises';

type InTurn = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with the same key run one at a time, with a pause after each. */
export function takeTurns(pauseMs: number): InTurn {
  const lastTurns = new Map<string, Promise<void>>();

  return (key, task) => {
    const result = Promise.resolve(lastTurns.get(key)).then(task);
    const turn: Promise<void> = Promise.allSettled([result]).then(async () => {
      await sleep(pauseMs);
      if (lastTurns.get(key) === turn) lastTurns.delete(key);
    });
    lastTurns.set(key, turn);
    return result;
  };
}
