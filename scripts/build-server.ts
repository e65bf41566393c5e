import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileForNode } from './compile-for-node';

const root = fileURLToPath(new URL('..', import.meta.url));

async function compile(workspace: string, entryPoints: string[]): Promise<void> {
  const absWorkingDir = join(root, workspace);
  await rm(join(absWorkingDir, 'dist'), { recursive: true, force: true });
  await compileForNode({ absWorkingDir, entryPoints, outbase: 'src', outdir: 'dist' });
  console.log(`Compiled ${workspace}/dist`);
}

await compile('apps/server', ['./src/**/main.ts']);
await compile('integrations', ['./src/alipay.ts', './src/aliyun-sms.ts']);
