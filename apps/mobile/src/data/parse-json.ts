/** Gives `undefined` for what is not JSON, so that the schema which follows refuses it. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
