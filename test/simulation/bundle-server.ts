import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** Inside the project, so that the bundle finds the packages that it leaves out. */
const SCRATCH = join(import.meta.dirname, '../../.data');

/** Native code, and large libraries that no money path loads. */
const LEFT_OUT = ['sharp', 'pg-native', 'pdfkit', 'bwip-js', 'mediabunny', 'typescript'];

/** Makes one file of the server and its libraries, which starts several times as fast. */
export async function bundleServer() {
  await mkdir(SCRATCH, { recursive: true });
  const folder = await mkdtemp(join(SCRATCH, 'simulation-'));
  const file = join(folder, 'server.mjs');
  await build({
    entryPoints: [join(import.meta.dirname, 'server-process.ts')],
    outfile: file,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: LEFT_OUT,
    // The CommonJS libraries in it expect a `require`.
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
  });
  return { file, remove: () => rm(folder, { recursive: true }) };
}
