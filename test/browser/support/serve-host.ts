import { preview } from 'vite';
import { proxyTo } from '../../../dev/host-config';

/** Serves this run's build of the browser host on a free port, in front of a server. */
export async function serveHost(serverUrl: string) {
  const host = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.HOST_BUILD },
    preview: { host: '127.0.0.1', port: 0, proxy: proxyTo(serverUrl) },
  });
  return { url: host.resolvedUrls!.local[0]!, close: () => host.close() };
}
