import { resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { HOUR, SECOND } from '@huoyuan/domain/time';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Db } from '../database/database';
import type { Services } from '../kernel/services';
import { thumbnailKey } from '../media/media-paths';
import { imagePath, itemAddress } from './links';
import { findOwner, loadImageKeys } from './shown-goods';

const imageAddress = itemAddress.extend({ image: z.string().regex(/^(cover|\d)$/) });

async function findFile(
  db: Db,
  { key, itemId, image }: z.output<typeof imageAddress>,
): Promise<string | undefined> {
  const owner = await findOwner(db, key);
  const imageKeys = owner ? await loadImageKeys(db, owner, itemId) : [];
  return image === 'cover' ? imageKeys.map(thumbnailKey)[0] : imageKeys[Number(image)];
}

/**
 * An image's usual path holds the product's id, with which any account finds the supplier. These
 * paths hold none, and stop working together with the storefront's link.
 */
export async function serveImages(app: FastifyInstance, { db, settings }: Services): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(settings.mediaDir), serve: false });

  app.get(imagePath(':key', ':itemId', ':image'), async (request, reply) => {
    const address = imageAddress.safeParse(request.params).data;
    const file = address && (await findFile(db, address));
    if (!file) return reply.callNotFound();
    return reply
      .header('cache-control', `private, max-age=${HOUR / SECOND}`)
      .header('x-content-type-options', 'nosniff')
      .sendFile(file, { cacheControl: false });
  });
}
