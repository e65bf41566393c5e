import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig, ProxyOptions } from 'vite';

/** Libraries ship their browser builds as `.web.*` files beside the native ones. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Vite's settings for the page that runs the app in a browser. */
export function hostConfig(): InlineConfig {
  const define = { global: 'globalThis', __DEV__: 'true' };
  return {
    configFile: false,
    root: fileURLToPath(new URL('browser', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../.data/vite', import.meta.url)),
    logLevel: 'error',
    plugins: [react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, transform: { define } } },
  };
}

export const SERVER_PATHS = '^/(api|socket|media|live|hooks|p|dev)([/?]|$)';

/** Passes the server's paths on to it, so that the page and the server share one address. */
export function proxyTo(serverUrl: string): Record<string, ProxyOptions> {
  return { [SERVER_PATHS]: { target: serverUrl, ws: true } };
}
