import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  child: ChildProcess;
  url: string;
  statusUrl: string;
  rtmpPort: number;
  /** Every line that it has printed so far, on either stream. */
  output: string[];
  /** Gives the exit code, or null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The least that a server needs, on free loopback ports. */
export function loopbackSettings(databaseUrl: string, mediaDir: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    SECRET: 'only for servers that tests start, and long enough',
    PUBLIC_URL: 'http://127.0.0.1',
    TRUSTED_PROXIES: 'none',
    PORT: '0',
    RTMP_PORT: '0',
    STATUS_PORT: '0',
  };
}

/** A developer's own providers and collectors stay out: only what `pg` reads is inherited. */
export function environmentOf(settings: Record<string, string>): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  return { ...Object.fromEntries(inherited), ...settings };
}

/** Runs `node` with these arguments until the server has started. Rejects with what it printed. */
export async function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, { env: environmentOf(settings) });
  const exited = once(child, 'close').then(([code]) => code);
  const output: string[] = [];

  const { url, statusUrl, rtmpPort } = await new Promise<ServerProcess>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => output.push(line));
    createInterface(child.stdout).on('line', (line) => {
      output.push(line);
      if (line.endsWith('"msg":"started"}')) resolve(JSON.parse(line));
    });
    void exited.then((code) => reject(new Error([`Exit code ${code}`, ...output].join('\n'))));
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { child, url, statusUrl, rtmpPort, output, stop };
}
