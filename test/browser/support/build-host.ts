import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';
import { hostConfig } from '../../../dev/host-config';

/** Builds the browser host once for a run, and gives the function that removes it again. */
export default async function buildHost() {
  const outDir = await mkdtemp(join(tmpdir(), 'huoyuan-host-'));
  const config = hostConfig();
  await build({
    ...config,
    // React's development build reports mistakes on the console, where they fail a test.
    define: { ...config.define, 'process.env.NODE_ENV': '"development"' },
    build: { outDir, minify: false, reportCompressedSize: false },
  });
  process.env.HOST_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
