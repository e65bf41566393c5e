import {
  type ScratchOptions,
  type ScratchServer,
  startScratchServer,
} from '../../dev/server/scratch-server';

export interface World extends ScratchServer {
  /** Hands over the errors reported so far, for a test that expects some. */
  takeErrors(): unknown[];
}

/** The real server on its own database. Closing it fails if it reported an unexpected error. */
export async function startWorld(options: ScratchOptions = {}): Promise<World> {
  const errors: unknown[] = [];
  const monitoring = { report: (error: unknown) => void errors.push(error) };
  const server = await startScratchServer({
    templateUrl: process.env.TEMPLATE_DATABASE_URL,
    ...options,
    ports: { monitoring, ...options.ports },
  });

  return {
    ...server,
    takeErrors: () => errors.splice(0),
    async close() {
      await server.close();
      if (errors.length > 0) {
        throw new Error(`The server reported ${errors.length} error(s)`, { cause: errors[0] });
      }
    },
  };
}
