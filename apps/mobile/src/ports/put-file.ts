import axios from 'axios';
import type { UploadOptions } from './files';

/**
 * The request behind `FilesPort.upload`. `body` is whatever the platform's XMLHttpRequest reads a
 * file from: a Blob in a browser, `{ uri }` in React Native.
 */
export async function putFile(
  url: string,
  body: object,
  type: string,
  { onProgress, signal }: UploadOptions = {},
): Promise<unknown> {
  const reply = await axios.put<unknown>(url, body, {
    headers: { 'Content-Type': type },
    // Left to itself, axios would send `{ uri }` as JSON.
    transformRequest: [],
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    signal,
  });
  return reply.data;
}
