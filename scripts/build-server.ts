import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Our own packages are TypeScript, so they are compiled in. Libraries are loaded as installed, which
 * keeps their native code and data files beside them and gives mediabunny its ES module build.
 */
const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@huoyuan/') ? undefined : { external: true },
    );
  },
};

/** A workspace's `dist/` lies inside it, where Node finds the versions that it depends on. */
async function compile(workspace: string, entryPoints: string[]): Promise<void> {
  const absWorkingDir = join(root, workspace);
  await rm(join(absWorkingDir, 'dist'), { recursive: true, force: true });
  await build({
    absWorkingDir,
    entryPoints,
    outbase: 'src',
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    // Keeps lazy imports lazy.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    plugins: [leaveLibrariesOut],
  });
  console.log(`Compiled ${workspace}/dist`);
}

await compile('apps/server', ['./src/**/main.ts']);
await compile('integrations', ['./src/alipay.ts', './src/aliyun-sms.ts']);
