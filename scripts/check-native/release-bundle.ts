import { execFile } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const SETTINGS = {
  HUOYUAN_SERVER_URL: 'https://native-check.example',
  HUOYUAN_SENTRY_DSN: 'https://key@native-check.example/1',
  HUOYUAN_OPERATOR_NAME: 'Native Check Ltd',
  HUOYUAN_OPERATOR_CONTACT: 'privacy@native-check.example',
};
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export const root = path.join(import.meta.dirname, '../..');
export const app = path.join(root, 'apps/mobile');
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC[process.platform] ?? 'linux64-bin/hermesc',
);

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

async function run(program: string, args: string[]): Promise<string> {
  const env = { ...process.env, ...SETTINGS };
  return (await promisify(execFile)(program, args, { cwd: app, env })).stdout;
}

export function reactNative(args: string[]): Promise<string> {
  return run(process.execPath, [path.join(root, 'node_modules/react-native/cli.js'), ...args]);
}

export function fromRoot(file: string): string {
  return path.relative(root, path.resolve(app, file)).replaceAll(path.sep, '/');
}

interface Bundle {
  /** Those that went into it. */
  files: string[];
  bytecodeMegabytes: number;
}

/** Makes the release bundle and compiles it for Hermes, as Gradle and Xcode do. */
export async function makeBundle(platform: Platform, bundle: string): Promise<Bundle> {
  await reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  return {
    files: sections.flatMap(({ map }) => map.sources).map(fromRoot),
    bytecodeMegabytes: statSync(`${bundle}.hbc`).size / 1e6,
  };
}
