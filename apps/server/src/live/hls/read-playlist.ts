import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { newestDurationMs, PLAYLIST_FILE } from './playlist';

const NEARLY_DUE_MS = 350;
const LOOK_AGAIN_MS = 20;

/**
 * A player stays as far behind as it was when it joined. So when the next segment is nearly due,
 * this waits for it: a moment's longer start saves a whole segment of delay.
 */
export async function readFreshPlaylist(folder: string): Promise<string | undefined> {
  const path = join(folder, PLAYLIST_FILE);
  try {
    const writtenAt = (await stat(path)).mtimeMs;
    const playlist = await readFile(path, 'utf8');
    const nextDueAt = writtenAt + newestDurationMs(playlist);
    // File times follow the system's clock, not the clock port.
    while (Math.abs(nextDueAt - Date.now()) < NEARLY_DUE_MS) {
      await sleep(LOOK_AGAIN_MS);
      if ((await stat(path)).mtimeMs !== writtenAt) return await readFile(path, 'utf8');
    }
    return playlist;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}
