import { mkdir } from 'node:fs/promises';
import type { EncoderFault } from '@huoyuan/contract/endpoints/live';
import type { Services } from '../kernel/services';
import { readPacket } from './hls/flv-packets';
import type { StoredSegment } from './hls/playlist';
import { Segmenter } from './hls/segmenter';
import { UnusableStream } from './hls/unusable-stream';
import { writeSegment } from './hls/write-segment';
import { claimLease, type Lease, releaseLease, RENEW_EVERY_MS, renewLease } from './lease';
import { videoFolder } from './playback';
import { listenForEncoders, type Publisher, type RtmpListener } from './rtmp/listener';
import { RtmpError } from './rtmp/rtmp-error';
import { sessionChanged } from './topics';

/** Opens the RTMP port. An entry point calls it, and closes the listener before the services. */
export function receiveStreams(
  services: Services,
  address: { host: string; port: number },
): Promise<RtmpListener> {
  const onFault = (error: unknown): void => services.report(error, { source: 'rtmp' });

  async function receive(publisher: Publisher): Promise<void> {
    const { segments, ...lease } = await claimLease(services, publisher.streamKey);
    const unsubscribe = services.events.subscribe(sessionChanged(lease.sessionId), () => {
      keepLease(services, publisher, lease).catch(onFault);
    });
    let fault: EncoderFault | undefined;
    try {
      await remux(services, publisher, lease, segments);
    } catch (error) {
      if (error instanceof UnusableStream) fault = error.fault;
      throw error;
    } finally {
      unsubscribe();
      await releaseLease(services, lease, fault);
    }
  }

  return listenForEncoders({ ...address, receive, onFault });
}

async function remux(
  services: Services,
  publisher: Publisher,
  lease: Lease,
  earlier: StoredSegment[],
): Promise<void> {
  const folder = videoFolder(services.settings, lease.sessionId);
  await mkdir(folder, { recursive: true });
  const segmenter = new Segmenter();
  let segments = earlier;
  let renewedAt = performance.now();

  for await (const message of publisher.media()) {
    const packet = readPacket(message);
    const segment = packet && segmenter.add(packet);
    if (segment) segments = await writeSegment(folder, segments, segment);
    if (segment || performance.now() - renewedAt > RENEW_EVERY_MS) {
      await keepLease(services, publisher, lease, segment && segments);
      renewedAt = performance.now();
    }
  }
}

async function keepLease(
  services: Services,
  publisher: Publisher,
  lease: Lease,
  segments?: StoredSegment[],
): Promise<void> {
  const isHeld = await renewLease(services, lease, segments);
  if (!isHeld) publisher.close(new RtmpError('The stream has ended'));
}
