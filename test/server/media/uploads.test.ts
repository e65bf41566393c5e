import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { basename, join } from 'node:path';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@huoyuan/contract/endpoints/media';
import { DAY, HOUR, MINUTE } from '@huoyuan/domain/time';
import { grantUpload } from '@huoyuan/server/media/grant-upload';
import { signedMediaPath } from '@huoyuan/server/media/serve-media';
import { operate } from '@huoyuan/server/operator/operate';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { putFile, uploadToProduct } from '../../../dev/demo/media';
import { draftProduct, editOf, editProduct, listProduct } from '../../actors/listing';
import { plainImage } from '../../actors/media';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

/** ffmpeg's test pattern: H.264 and AAC, turned 90°, with a location tag; and the same as VP9. */
const fixture = (name: string) => readFile(new URL(`fixtures/${name}`, import.meta.url));

const canvas = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

async function get(path: string, headers = {}) {
  const reply = await fetch(world.url + path, { headers });
  const body = Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: Object.fromEntries(reply.headers), body };
}

async function put(path: string, body: Uint8Array, type = 'image/jpeg') {
  const reply = await fetch(world.url + path, {
    method: 'PUT',
    headers: { 'content-type': type },
    body,
  });
  return (await reply.json()).code ?? 'ok';
}

async function newDraft() {
  const merchant = await world.newMerchant();
  const { productId } = await merchant.call('createProduct', {});
  const grant = (size: number, type = 'image/jpeg') =>
    merchant.call('requestProductUpload', { productId, file: { type, size } });
  return { merchant, productId, grant };
}

const incoming = () => readdir(join(world.services.settings.mediaDir, 'incoming'));

test('a photo is turned upright, scaled and stripped, and gets a cacheable thumbnail', async () => {
  const sideways = await canvas(2400, 1800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Xiaoman' }, IFD3: { GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Xiaoman')).toBe(true);
  const { imageKeys, thumbnails } = await listProduct(await world.newMerchant(), {
    images: [sideways],
  });
  expect(imageKeys[0]).toMatch(/^products\/[\da-f-]{36}\/[\da-f]{24}\.jpg$/);

  const [full, thumbnail] = await Promise.all([get(`/media/${imageKeys[0]}`), get(thumbnails[0])]);
  for (const [{ headers, body }, width, height] of [
    [full, 1600, 2133],
    [thumbnail, 480, 480],
  ]) {
    const { exif, ...image } = await sharp(body).metadata();
    expect(image).toMatchObject({ format: 'jpeg', width, height });
    expect(exif).toBeUndefined();
    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  }
});

test('what is transparent in a PNG turns white', async () => {
  const { merchant, productId } = await newDraft();
  const clear = await canvas(8, 8, 'transparent').png().toBuffer();
  const { body } = await get(
    `/media/${await uploadToProduct(merchant, productId, clear, 'image/png')}`,
  );
  expect([...(await sharp(body).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a video loses its location, keeps its sound and its turn, and is served by ranges', async () => {
  const { merchant, productId } = await newDraft();
  const filmed = await fixture('located.mov');
  expect(filmed.includes('+30.2741')).toBe(true);
  const path = `/media/${await uploadToProduct(merchant, productId, filmed, 'video/quicktime')}`;

  const { body, headers } = await get(path);
  expect(body.includes('+30.2741')).toBe(false);
  expect(headers['content-type']).toBe('video/mp4');
  const tracks = await new Input({
    source: new BufferSource(body),
    formats: ALL_FORMATS,
  }).getTracks();
  expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['avc', 'aac']);
  expect(await tracks[0].getRotation()).toBe(270);
  expect(await tracks[0].computeDuration()).toBeCloseTo(1);

  const part = await get(path, { range: 'bytes=100-199' });
  expect([part.status, part.body]).toEqual([206, body.subarray(100, 200)]);
});

test('a video loses the names of its tracks', async () => {
  const { merchant, productId } = await newDraft();
  const source = new BufferSource(await fixture('located.mov'));
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const naming = await Conversion.init({
    input: new Input({ source, formats: ALL_FORMATS }),
    output,
    copy: { mode: 'forced', shiftTolerance: Infinity },
  });
  for (const track of output.tracks) track.metadata.name = '小满女装';
  await naming.execute();
  const named = Buffer.from(output.target.buffer);
  expect(named.includes('小满女装')).toBe(true);

  const key = await uploadToProduct(merchant, productId, named, 'video/mp4');
  const { status, body } = await get(`/media/${key}`);
  expect([status, body.includes('小满女装')]).toEqual([200, false]);
});

test('the files of a product are withheld for as long as it is taken down', async () => {
  const { id, imageKeys, thumbnails } = await listProduct(await world.newMerchant());
  const paths = [`/media/${imageKeys[0]}`, thumbnails[0]];
  const statuses = () => Promise.all(paths.map(async (path) => (await get(path)).status));

  await operate(world.services, 'take-down', id);
  expect(await statuses()).toEqual([404, 404]);
  await operate(world.services, 'restore-product', id);
  expect(await statuses()).toEqual([200, 200]);
});

test('a file of another kind or past its limit gets no address', async () => {
  const { merchant, productId } = await newDraft();
  const ask = (type, size) =>
    merchant.outcome('requestProductUpload', { productId, file: { type, size } });
  expect(await ask('image/jpeg', MAX_IMAGE_BYTES)).toBe('ok');
  expect(await ask('image/jpeg', MAX_IMAGE_BYTES + 1)).toBe('invalidInput');
  expect(await ask('video/mp4', MAX_VIDEO_BYTES)).toBe('ok');
  expect(await ask('video/mp4', MAX_VIDEO_BYTES + 1)).toBe('invalidInput');
  expect(await ask('image/svg+xml', 100)).toBe('invalidInput');
  expect(await ask('image/jpeg', 0)).toBe('invalidInput');
});

test('a file that is not what it claims is refused, and nothing of it is served', async () => {
  const { grant } = await newDraft();
  const jpeg = await plainImage('red', 400, 400);
  const film = await fixture('located.mov');
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const vast = Buffer.from(jpeg);
  // The height and width in its frame header: 10,000 each.
  vast.writeUInt32BE(0x2710_2710, jpeg.indexOf('ffc0', 'hex') + 5);

  const refusals = [
    [Buffer.from('<html>'), 'image/jpeg', 'unreadableFile'],
    [svg, 'image/png', 'unreadableFile'],
    [jpeg, 'image/png', 'unreadableFile'],
    [jpeg.subarray(0, -200), 'image/jpeg', 'unreadableFile'],
    [vast, 'image/jpeg', 'tooManyPixels'],
    [jpeg, 'video/mp4', 'unreadableFile'],
    [film.subarray(0, -2500), 'video/quicktime', 'unreadableFile'],
    [await fixture('vp9.mp4'), 'video/mp4', 'unplayableVideo'],
  ];
  for (const [bytes, type, code] of refusals) {
    const { key, path } = await grant(bytes.length, type);
    expect(await put(path, bytes, type)).toBe(code);
    expect((await get(`/media/${key}`)).status).toBe(404);
  }
  expect(await incoming()).toEqual([]);
});

test('an address binds key, type, size and expiry, and its key is written once', async () => {
  const { merchant, grant } = await newDraft();
  const jpeg = await plainImage();
  const [{ path }, unused] = await Promise.all([grant(jpeg.length), grant(jpeg.length)]);

  expect(await put(path, jpeg, 'image/png')).toBe('notAsDeclared');
  expect(await put(path, Buffer.concat([jpeg, jpeg]))).toBe('notAsDeclared');
  expect(await put(`/media/upload/${merchant.token}`, jpeg)).toBe('uploadExpired');
  const raced = await Promise.all([put(path, jpeg), put(path, jpeg)]);
  expect(raced.sort()).toEqual(['alreadyUploaded', 'ok']);

  world.clock.advance(11 * MINUTE);
  expect(await put(unused.path, jpeg)).toBe('uploadExpired');
});

test('an upload that breaks off cannot be saved, and can be sent again', async () => {
  const merchant = await world.newMerchant();
  const product = await draftProduct(merchant);
  const jpeg = await plainImage();
  const file = { type: 'image/jpeg', size: jpeg.length };
  const { key, path } = await merchant.call('requestProductUpload', {
    productId: product.id,
    file,
  });

  const headers = { 'content-type': file.type, 'content-length': file.size };
  const broken = request(world.url + path, { method: 'PUT', headers });
  broken.write(jpeg.subarray(0, 100));
  await expect.poll(incoming).toEqual([basename(key)]);
  await Promise.all([once(broken, 'error'), broken.destroy()]);

  const edit = editOf(product, { imageKeys: [...product.imageKeys, key] });
  expect(await merchant.attempt('saveProduct', edit)).toMatchObject({
    problem: { code: 'uploadsMissing', details: { keys: [key] } },
  });
  await expect.poll(() => put(path, jpeg)).toBe('ok');
  expect(await merchant.outcome('saveProduct', edit)).toBe('ok');
});

test('unused files are cleared after a week; those in use or once on sale stay', async () => {
  const merchant = await world.newMerchant();
  const [sold, draft] = await Promise.all([listProduct(merchant), draftProduct(merchant)]);
  const deleted = await merchant.call('deleteDraft', {
    productId: (await draftProduct(merchant)).id,
  });
  const jpeg = await plainImage();
  const abandoned = await uploadToProduct(merchant, sold.id, jpeg);
  const inUse = await uploadToProduct(merchant, sold.id, jpeg);
  await editProduct(merchant, sold.id, { imageKeys: [inUse] });
  await editProduct(merchant, draft.id, { imageKeys: [] });
  const paths = [
    ...[inUse, sold.imageKeys[0], abandoned].map((key) => `/media/${key}`),
    draft.thumbnails[0],
    deleted.thumbnails[0],
  ];
  async function statusesAfter(days: number) {
    world.clock.advance(days * DAY);
    await world.runJobs('clearUploads');
    return Promise.all(paths.map(async (path) => (await get(path)).status));
  }

  expect(await statusesAfter(6)).toEqual([200, 200, 200, 200, 200]);
  expect(await statusesAfter(1)).toEqual([200, 200, 404, 404, 404]);
  expect(await merchant.outcome('saveProduct', editOf(sold, { imageKeys: [abandoned] }))).toBe(
    'uploadsMissing',
  );
});

test('a file outside the products folder is read only by a signed path, for a while', async () => {
  const reseller = await world.newReseller();
  const jpeg = await plainImage();
  const reading = { ...world.services, now: world.clock.now() };
  const file = { type: 'image/jpeg', size: jpeg.length };
  const grant = await grantUpload(reading, {
    userId: reseller.account.id,
    folder: 'returns/1',
    file,
  });
  const key = await putFile(reseller, grant, jpeg);
  const signed = await signedMediaPath(reading, key);

  expect((await get(`/media/${key}`)).status).toBe(404);
  expect((await get(grant.path.replace('upload', 'private'))).status).toBe(404);
  expect(await get(signed)).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'private, max-age=3600' },
  });
  world.clock.advance(2 * HOUR);
  expect((await get(signed)).status).toBe(404);
});
