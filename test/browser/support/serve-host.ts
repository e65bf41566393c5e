import { type Plugin, preview } from 'vite';
import { proxyTo } from '../../../dev/host-config';

/** Vite would gzip megabytes of script anew for every phone, only to cross the loopback. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Serves this run's build of the browser host on a free port, in front of a server. */
export async function serveHost(serverUrl: string) {
  const host = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [uncompressed],
    build: { outDir: process.env.HOST_BUILD },
    preview: { host: '127.0.0.1', port: 0, proxy: proxyTo(serverUrl) },
  });
  return { url: host.resolvedUrls!.local[0]!, close: () => host.close() };
}
