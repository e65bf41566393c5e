import type { DevServer } from '../server/dev-server';

export interface Step {
  ago: number;
  take: () => Promise<unknown>;
}

/** Takes the steps whose time has come, oldest first, each with the clock turned back to it. */
export async function replay(server: DevServer, steps: Step[]): Promise<void> {
  const past = steps.filter(({ ago }) => ago > 0).sort((one, other) => other.ago - one.ago);
  for (const { ago, take } of past) {
    server.clock.advance(-ago);
    await take().finally(() => server.clock.advance(ago));
  }
}
