// Checks all of the phone build that needs neither Xcode nor the Android SDK.
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { devOnlyFiles, gradlePaths, packageFolders } from './check-native/faults';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const SERVER_URL = 'https://native-check.example';
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = path.join(import.meta.dirname, '..');
const app = path.join(root, 'apps/mobile');
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC[process.platform] ?? 'linux64-bin/hermesc',
);

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ root: z.string(), platforms: z.record(z.string(), z.unknown()) }),
  ),
});
type Autolinking = z.output<typeof autolinkingSchema>;

async function run(program: string, args: string[]): Promise<string> {
  const env = { ...process.env, HUOYUAN_SERVER_URL: SERVER_URL, HUOYUAN_SENTRY_DSN: '' };
  return (await promisify(execFile)(program, args, { cwd: app, env })).stdout;
}

function reactNative(args: string[]): Promise<string> {
  return run(process.execPath, [path.join(root, 'node_modules/react-native/cli.js'), ...args]);
}

function fromRoot(file: string): string {
  return path.relative(root, path.resolve(app, file)).replaceAll(path.sep, '/');
}

/** Makes the release bundle as Gradle and Xcode do, and gives the files that went into it. */
async function makeBundle(platform: Platform, bundle: string): Promise<string[]> {
  await reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  return sections.flatMap(({ map }) => map.sources).map(fromRoot);
}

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
  const files = await makeBundle(platform, bundle);
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);

  const linked = Object.values(dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map((library) => fromRoot(library.root));
  // Metro finds any hoisted package, but only the app's own dependencies are linked.
  const unlinked = packageFolders(files)
    .filter((folder) => folder !== 'node_modules/react-native' && !linked.includes(folder))
    .filter((folder) => hasNativeCode(folder, platform));

  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${files.length} modules, ${linked.length} libraries linked`,
  );

  return [
    ...devOnlyFiles(files).map((file) => `${file} is in the bundle`),
    ...unlinked.map((folder) => `${folder} is in the bundle, but its native code is not linked`),
    ...(readFileSync(bundle, 'utf8').includes(SERVER_URL)
      ? []
      : ['HUOYUAN_SERVER_URL did not reach the bundle']),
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
