// Checks all of the phone build that needs neither Xcode nor the Android SDK.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { devOnlyFiles, gradlePaths, packageFolders } from './check-native/faults';
import {
  app,
  fromRoot,
  makeBundle,
  type Platform,
  PLATFORMS,
  reactNative,
  root,
  SETTINGS,
} from './check-native/release-bundle';

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ root: z.string(), platforms: z.record(z.string(), z.unknown()) }),
  ),
});
type Autolinking = z.output<typeof autolinkingSchema>;

function hasNativeCode(folder: string, platform: Platform): boolean {
  return readdirSync(path.join(root, folder)).some((entry) =>
    platform === 'android' ? entry === 'android' : entry.endsWith('.podspec'),
  );
}

async function checkPlatform(
  platform: Platform,
  { dependencies }: Autolinking,
  scratch: string,
): Promise<string[]> {
  const bundle = path.join(scratch, `${platform}.js`);
  const { files, bytecodeMegabytes } = await makeBundle(platform, bundle);
  const code = readFileSync(bundle, 'utf8');

  const linked = Object.values(dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map((library) => fromRoot(library.root));
  // Metro finds any hoisted package, but only the app's own dependencies are linked.
  const unlinked = packageFolders(files)
    .filter((folder) => folder !== 'node_modules/react-native' && !linked.includes(folder))
    .filter((folder) => hasNativeCode(folder, platform));

  const megabytes = bytecodeMegabytes.toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${files.length} modules, ${linked.length} libraries linked`,
  );

  return [
    ...devOnlyFiles(files).map((file) => `${file} is in the bundle`),
    ...unlinked.map((folder) => `${folder} is in the bundle, but its native code is not linked`),
    ...Object.entries(SETTINGS)
      .filter(([, value]) => !code.includes(value))
      .map(([name]) => `${name} did not reach the bundle`),
  ].map((fault) => `${platform}: ${fault}`);
}

function checkGradlePaths(script: string): string[] {
  const file = path.join(app, script);
  return gradlePaths(readFileSync(file, 'utf8'))
    .filter((target) => !existsSync(path.join(path.dirname(file), target)))
    .map((target) => `${script}: ${target} does not exist`);
}

const faults = ['android/settings.gradle', 'android/app/build.gradle'].flatMap(checkGradlePaths);
const autolinking = autolinkingSchema.parse(JSON.parse(await reactNative(['config'])));
const scratch = await mkdtemp(path.join(tmpdir(), 'huoyuan-native-'));
try {
  // One at a time, since Metro uses every core.
  for (const platform of PLATFORMS) {
    faults.push(...(await checkPlatform(platform, autolinking, scratch)));
  }
} finally {
  await rm(scratch, { recursive: true });
}

for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
