import { join, resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { DAY, HOUR, SECOND } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Reading } from '../kernel/handler';
import type { Services } from '../kernel/services';
import type { TokenKind } from '../kernel/tokens';
import { mediaPath, PUBLIC_FOLDER } from './media-paths';

const PRIVATE_PATH = '/media/private';

const readToken: TokenKind<{ key: string }> = {
  purpose: 'mediaRead',
  claims: z.object({ key: z.string() }),
};

/**
 * Where a private file can be read for the next one to two hours. The path stays the same within
 * an hour, so that a screen which refreshes does not load its photos again.
 */
export async function signedMediaPath({ now, tokens }: Reading, key: string): Promise<string> {
  const expiresAt = new Date((Math.floor(now.getTime() / HOUR) + 2) * HOUR);
  return `${PRIVATE_PATH}/${await tokens.sign(readToken, { key }, expiresAt)}`;
}

export async function serveMedia(
  app: FastifyInstance,
  { settings, tokens }: Services,
): Promise<void> {
  const volume = resolve(settings.mediaDir);
  await app.register(fastifyStatic, {
    root: join(volume, PUBLIC_FOLDER),
    prefix: mediaPath(PUBLIC_FOLDER),
    index: false,
    // A key is written once.
    immutable: true,
    maxAge: 365 * DAY,
    suppressWarning: true,
    setHeaders: (reply) => void reply.header('x-content-type-options', 'nosniff'),
  });

  app.get<{ Params: { token: string } }>(`${PRIVATE_PATH}/:token`, async (request, reply) => {
    const file = await tokens.verify(readToken, request.params.token);
    if (!file) return reply.callNotFound();
    return reply
      .header('cache-control', `private, max-age=${HOUR / SECOND}`)
      .sendFile(file.key, volume, { cacheControl: false });
  });
}
