import type { MediaFile, UploadGrant } from '@huoyuan/contract/endpoints/media';
import type { Actor } from '../server/actor';

/** Sends a file to the address that was granted for it, and gives its key. */
export async function putFile(
  { serverUrl }: Actor,
  { key, path }: UploadGrant,
  bytes: Uint8Array,
  type: MediaFile['type'] = 'image/jpeg',
): Promise<string> {
  const headers = { 'content-type': type };
  const reply = await fetch(serverUrl + path, { method: 'PUT', headers, body: bytes });
  const answer = await reply.text();
  if (!reply.ok) throw new Error(`The upload was refused: ${answer}`);
  return key;
}

export async function uploadToProduct(
  merchant: Actor,
  productId: string,
  bytes: Uint8Array,
  type: MediaFile['type'] = 'image/jpeg',
): Promise<string> {
  const file = { type, size: bytes.length };
  const grant = await merchant.call('requestProductUpload', { productId, file });
  return putFile(merchant, grant, bytes, type);
}
