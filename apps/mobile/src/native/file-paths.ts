// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_CHARACTERS = 60;

/** Makes any name one path segment. A long one keeps its end, where the extension is. */
export function safeFileName(name: string): string {
  const characters = [...name.replace(/[\p{Cc}\p{Cs}/\\:*?"<>|]/gu, '_')];
  return characters.slice(-MAX_NAME_CHARACTERS).join('').replace(/^\.*$/, 'file');
}

// blob-util takes plain paths. Every other library takes and gives percent-encoded file URLs.

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}
