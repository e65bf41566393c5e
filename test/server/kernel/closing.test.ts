import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { connect } from '@huoyuan/server/database/database';
import { mediaPath } from '@huoyuan/server/media/media-paths';
import { describe, expect, test, vi } from 'vitest';
import { putFile } from '../../../dev/demo/media';
import { unpaidOrder } from '../../actors/checkout';
import { listProduct } from '../../actors/listing';
import { newStream, watch } from '../../actors/live';
import { plainImage } from '../../actors/media';
import { shippedOrder } from '../../actors/orders';
import { somebodyWaitsForALock } from '../../support/locks';
import { startWorld, type World } from '../../support/world';

/**
 * Holds some work up at a locked table, cuts every connection, and closes the server. Work that then
 * finds the database closed reports an error, which makes the closing fail.
 */
async function closeDuring(table: string, prepare: (world: World) => Promise<() => unknown>) {
  const sockets = [];
  const world = await startWorld({
    extend: (app) => void app.server.on('connection', (socket) => sockets.push(socket)),
  });
  const begin = await prepare(world);
  const holder = await connect(world.services.settings.databaseUrl);
  await holder.query(`begin; lock table ${table}`);

  const call = Promise.allSettled([begin()]);
  await vi.waitUntil(() => somebodyWaitsForALock(world), { timeout: 30_000 });
  for (const socket of sockets) socket.destroy();
  await call;

  // Long enough for a server that does not wait to have given up its database.
  await Promise.all([world.close(), pause(300).then(() => holder.end())]);
}

describe('once its caller has hung up, closing still waits for', () => {
  test('a call', async () => {
    const closing = closeDuring('sessions', async (world) => {
      const { token } = await world.newMerchant();
      const headers = { authorization: `Bearer ${token}` };
      return () => fetch(`${world.url}/api/countOpenReturns`, { method: 'POST', headers });
    });
    await expect(closing).resolves.toBeUndefined();
  });

  test('a public page', async () => {
    const closing = closeDuring('rate_limits', async (world) => {
      const { reseller, orderId } = await shippedOrder(world);
      const { link } = await reseller.call('getParcel', { orderId });
      return () => fetch(link);
    });
    await expect(closing).resolves.toBeUndefined();
  });

  test('an upload', async () => {
    const closing = closeDuring('uploads', async (world) => {
      const [merchant, image] = await Promise.all([world.newMerchant(), plainImage()]);
      const { productId } = await merchant.call('createProduct', {});
      const file = { type: 'image/jpeg', size: image.length };
      const grant = await merchant.call('requestProductUpload', { productId, file });
      return () => putFile(merchant, grant, image, file.type);
    });
    await expect(closing).resolves.toBeUndefined();
  });

  test('a payment notification', async () => {
    const closing = closeDuring('payment_attempts', async (world) => {
      const { reseller, checkoutId } = await unpaidOrder(world);
      await reseller.call('startPayment', { checkoutId });
      return () => world.cashier.notify(world.cashier.tradesOf(checkoutId)[0]);
    });
    await expect(closing).resolves.toBeUndefined();
  });

  test('a chat message', async () => {
    const closing = closeDuring('rate_limits', async (world) => {
      const { host, sessionId } = await newStream(world);
      const viewer = await watch(host, sessionId);
      return () => viewer.post('在吗');
    });
    await expect(closing).resolves.toBeUndefined();
  });
});

test('closing does not wait for a download that was given up', async () => {
  const world = await startWorld();
  const { imageKeys } = await listProduct(await world.newMerchant());
  // More than a connection buffers, so that the server is still sending it.
  await writeFile(join(world.services.settings.mediaDir, imageKeys[0]), Buffer.alloc(32e6));

  const [download] = await once(get(world.url + mediaPath(imageKeys[0])), 'response');
  expect(download.statusCode).toBe(200);
  download.destroy();
  await expect(world.close()).resolves.toBeUndefined();
});
