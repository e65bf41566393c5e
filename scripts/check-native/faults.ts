const DEV_ONLY = [/^(dev|test|bench|scripts)\//, /^(apps|packages)\/.*\.test\.tsx?$/];

/** The bundled files, given from the repository's root, that must never reach a phone. */
export function devOnlyFiles(files: readonly string[]): string[] {
  return files.filter((file) => DEV_ONLY.some((pattern) => pattern.test(file)));
}

/** The folders of the installed packages that the bundled files come from. */
export function packageFolders(files: readonly string[]): string[] {
  const folders = files.flatMap(
    (file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? [],
  );
  return [...new Set(folders)];
}

/** The paths into node_modules that a Gradle script spells out. */
export function gradlePaths(script: string): string[] {
  return script.match(/(?<=["'])(\.\.\/)+node_modules\/[^"']+/g) ?? [];
}
