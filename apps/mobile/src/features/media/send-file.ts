import {
  type MediaFile,
  mediaFile,
  type UploadGrant,
  uploadRefusals,
} from '@huoyuan/contract/endpoints/media';
import { unreachable } from '@huoyuan/contract/problems';
import { MINUTE } from '@huoyuan/domain/time';
import { z } from 'zod';
import type { Ports } from '../../data/ports';
import type { Outcome } from '../../data/use-action';
import type { LocalFile } from '../../ports/files';

/** Where files go. */
export interface UploadTarget {
  ports: Pick<Ports, 'files' | 'backend' | 'randomId'>;
  /** Calls the endpoint that grants uploads for this product, return or whatever it is. */
  requestGrant: (file: MediaFile) => Promise<Outcome<UploadGrant>>;
}

/** A large file may take long, so only one that stops moving is given up on. */
const STALL_LIMIT = MINUTE;

const refusedPut = z.object({
  response: z.object({
    data: z.object({ code: z.enum(Object.keys(uploadRefusals)), message: z.string() }),
  }),
});

/** Uploads one file under a new grant, and gives its key. */
export async function sendFile(
  { ports, requestGrant }: UploadTarget,
  file: LocalFile,
  { stop, onProgress }: { stop: AbortController; onProgress: (fraction: number) => void },
): Promise<Outcome<string>> {
  const grant = await requestGrant(mediaFile.parse(file));
  if (!grant.ok) return grant;

  let stall = setTimeout(() => stop.abort(), STALL_LIMIT);
  try {
    await ports.files.upload(ports.backend.url(grant.value.path), file, {
      signal: stop.signal,
      onProgress(fraction) {
        clearTimeout(stall);
        stall = setTimeout(() => stop.abort(), STALL_LIMIT);
        onProgress(fraction);
      },
    });
    return { ok: true, value: grant.value.key };
  } catch (error) {
    const refusal = refusedPut.safeParse(error).data?.response.data;
    return { ok: false, problem: { ...unreachable, ...refusal } };
  } finally {
    clearTimeout(stall);
  }
}
