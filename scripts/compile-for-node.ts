import { build, type BuildOptions, type Plugin } from 'esbuild';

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

type Places = Pick<BuildOptions, 'absWorkingDir' | 'entryPoints' | 'outbase' | 'outdir'>;

/** `outdir` must lie inside the workspace, where Node finds the versions that it depends on. */
export async function compileForNode(places: Places): Promise<void> {
  await build({
    ...places,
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
}
