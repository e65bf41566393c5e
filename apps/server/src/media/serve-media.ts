import { resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { DAY, HOUR, SECOND } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Db } from '../database/database';
import type { Reading } from '../kernel/handler';
import type { Services } from '../kernel/services';
import type { TokenKind } from '../kernel/tokens';
import { mediaPath, productFolder } from './media-paths';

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

const publicFile = z.object({ productId: z.uuid(), name: z.string().regex(/^\w[\w.]*$/) });

async function isTakenDown(db: Db, productId: string): Promise<boolean> {
  const product = await db
    .selectFrom('products')
    .select('takenDownAt')
    .where('id', '=', productId)
    .executeTakeFirst();
  return Boolean(product?.takenDownAt);
}

export async function serveMedia(
  app: FastifyInstance,
  { db, settings, tokens }: Services,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(settings.mediaDir),
    serve: false,
    index: false,
    suppressWarning: true,
    setHeaders: (reply) => void reply.header('x-content-type-options', 'nosniff'),
  });

  app.get(mediaPath(`${productFolder(':productId')}/:name`), async (request, reply) => {
    const file = publicFile.safeParse(request.params).data;
    if (!file || (await isTakenDown(db, file.productId))) return reply.callNotFound();
    // A key is written once.
    const forGood = { immutable: true, maxAge: 365 * DAY };
    return reply.sendFile(`${productFolder(file.productId)}/${file.name}`, forGood);
  });

  app.get<{ Params: { token: string } }>(`${PRIVATE_PATH}/:token`, async (request, reply) => {
    const file = await tokens.verify(readToken, request.params.token);
    if (!file) return reply.callNotFound();
    return reply
      .header('cache-control', `private, max-age=${HOUR / SECOND}`)
      .sendFile(file.key, { cacheControl: false });
  });
}
