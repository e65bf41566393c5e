import { resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { id } from '@huoyuan/contract/fields';
import { SECOND } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Services } from '../kernel/services';
import type { Settings } from '../settings';
import { PLAYLIST_FILE } from './hls/playlist';
import { readFreshPlaylist } from './hls/read-playlist';

const MAX_WATCHED_STREAMS = 10_000;

const paramsSchema = z.object({
  sessionId: id,
  file: z.literal(PLAYLIST_FILE).or(z.string().regex(/^\d{1,10}\.ts$/)),
});

export function videoFolder({ mediaDir }: Settings, sessionId: string): string {
  return resolve(mediaDir, 'live', sessionId);
}

export function playbackPath(sessionId: string): string {
  return `/live/${sessionId}/${PLAYLIST_FILE}`;
}

/** Serves HLS from the media volume, between a stream's Start and its End. */
export async function servePlayback(app: FastifyInstance, services: Services): Promise<void> {
  // Requests that overlap share one look-up, however large the audience.
  const shared = { max: MAX_WATCHED_STREAMS, ignoreFetchAbort: true };
  const foldersOnAir = new LRUCache<string, string>({
    ...shared,
    ttl: SECOND,
    fetchMethod: (sessionId) => findFolderOnAir(services, sessionId),
  });
  const playlists = new LRUCache<string, string>({
    ...shared,
    ttl: 10,
    fetchMethod: readFreshPlaylist,
  });

  await app.register(fastifyStatic, { serve: false, maxAge: 30 * SECOND });
  app.get('/live/:sessionId/:file', async (request, reply) => {
    const params = paramsSchema.safeParse(request.params).data;
    const folder = params && (await foldersOnAir.fetch(params.sessionId));
    if (!folder) return reply.code(404).send();

    if (params.file !== PLAYLIST_FILE) return reply.sendFile(params.file, folder);

    const playlist = await playlists.fetch(folder);
    if (!playlist) return reply.code(404).send();
    reply.type('application/vnd.apple.mpegurl').header('cache-control', 'no-cache');
    return reply.send(playlist);
  });
}

async function findFolderOnAir(
  { db, settings }: Services,
  sessionId: string,
): Promise<string | undefined> {
  const session = await db
    .selectFrom('liveSessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('state', '=', 'live')
    .executeTakeFirst();
  return session && videoFolder(settings, session.id);
}
