import { type Plugin, preview, type ProxyOptions } from 'vite';
import { SERVER_PATHS } from '../../../dev/host-config';

const forTests: Plugin = {
  name: 'for-tests',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/blank', (_request, response) =>
      response.end('<!doctype html><link rel="icon" href="data:,">'),
    );
    // Vite would gzip megabytes of script for every phone, only to cross the loopback.
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Serves this run's build of the browser host on a free port, in front of one server at a time. */
export async function serveHost(firstServerUrl?: string) {
  const proxies: ProxyOptions[] = [];
  const host = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [forTests],
    build: { outDir: process.env.HOST_BUILD },
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: {
        [SERVER_PATHS]: {
          target: firstServerUrl,
          ws: true,
          configure: (_proxy, options) => void proxies.push(options),
        },
      },
    },
  });
  const url = host.resolvedUrls!.local[0]!;
  return {
    url,
    blankUrl: `${url}blank`,
    connectTo: (serverUrl: string) => proxies.forEach((proxy) => (proxy.target = serverUrl)),
    close: () => host.close(),
  };
}
