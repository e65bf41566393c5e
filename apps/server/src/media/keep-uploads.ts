import { after } from '@huoyuan/domain/time';
import { anyOf } from '../database/rows';
import { type Refusal, refuse } from '../kernel/refusal';
import type { Work } from '../kernel/work';
import { UNUSED_LIFETIME } from './grant-upload';

/** Keeps uploaded files from being cleared away. All must lie in the folder, which is the caller's. */
export async function keepUploads(
  { db }: Work,
  folder: string,
  keys: string[],
): Promise<Refusal<'notFound', undefined> | Refusal<'uploadsMissing', { keys: string[] }> | null> {
  if (keys.some((key) => !key.startsWith(`${folder}/`))) return refuse('notFound');
  const kept = await db
    .updateTable('uploads')
    .set({ clearAt: null })
    .where('key', '=', anyOf(keys))
    .where('state', '=', 'stored')
    .returning('key')
    .execute();
  const missing = keys.filter((key) => !kept.some((upload) => upload.key === key));
  return missing.length > 0 ? refuse('uploadsMissing', { keys: missing }) : null;
}

/** Lets files that nothing uses any more be cleared away. */
export async function releaseUploads({ db, now }: Work, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db
    .updateTable('uploads')
    .set({ clearAt: after(now, UNUSED_LIFETIME) })
    .where('key', '=', anyOf(keys))
    .execute();
}
