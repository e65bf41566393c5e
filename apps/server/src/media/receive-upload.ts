import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { type UploadRefusal, uploadRefusals } from '@huoyuan/contract/endpoints/media';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../database/database';
import { sendRefusal } from '../http/refusals';
import { refuse } from '../kernel/refusal';
import type { Services } from '../kernel/services';
import { isVideo, UPLOAD_PATH, uploadToken } from './grant-upload';
import { filesOf, type UploadFiles } from './media-paths';
import { processImage } from './process-image';
import { processVideo } from './process-video';
import type { MediaTables } from './tables';

type State = MediaTables['uploads']['state'];

/** Takes the PUT to a signed address. */
export function receiveUploads(app: FastifyInstance, services: Services): void {
  // The body is left unread, to be streamed to disk once its signature has been checked.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put<{ Params: { token: string } }>(`${UPLOAD_PATH}/:token`, async (request, reply) => {
    const refused = await receive(services, request.params.token, request.raw);
    return refused ? sendRefusal(reply, refuse(refused), uploadRefusals) : {};
  });
}

async function receive(
  { db, settings, tokens }: Services,
  token: string,
  body: IncomingMessage,
): Promise<UploadRefusal | null> {
  const grant = await tokens.verify(uploadToken, token);
  if (!grant) return 'uploadExpired';
  const { key, type, size } = grant;
  // Node reads no more of a body than its declared length.
  if (body.headers['content-type'] !== type || Number(body.headers['content-length']) !== size) {
    return 'notAsDeclared';
  }
  if (!(await move(db, key, 'granted', 'receiving'))) return 'alreadyUploaded';

  const files = filesOf(settings, key);
  let outcome: State = 'granted';
  try {
    const refused = (await spool(body, files)) ?? (await store(type, files));
    if (!refused) outcome = 'stored';
    return refused;
  } finally {
    await rm(files.incoming, { force: true });
    await move(db, key, 'receiving', outcome);
  }
}

async function move(db: Db, key: string, from: State, to: State): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('uploads')
    .set({ state: to })
    .where((row) => row.and({ key, state: from }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function spool(body: IncomingMessage, files: UploadFiles): Promise<UploadRefusal | null> {
  await mkdir(dirname(files.incoming), { recursive: true });
  try {
    await pipeline(body, createWriteStream(files.incoming));
    return null;
  } catch (error) {
    // A phone that loses its signal is no failure of the server's.
    if ((error as NodeJS.ErrnoException).code === 'ECONNRESET') return 'notAsDeclared';
    throw error;
  }
}

async function store(type: string, files: UploadFiles): Promise<UploadRefusal | null> {
  await mkdir(dirname(files.stored), { recursive: true });
  if (isVideo(type)) return processVideo(files.incoming, files.stored);

  const image = await processImage(files.incoming, type);
  if (typeof image === 'string') return image;
  await Promise.all([
    writeFile(files.stored, image.full),
    writeFile(files.thumbnail, image.thumbnail),
  ]);
  return null;
}
