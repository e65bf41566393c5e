import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { RtmpConnection } from './connection';
import { RTMP_LIMITS, type RtmpLimits } from './limits';
import { RtmpError } from './rtmp-error';

/** An encoder that asks to publish. Reading its media accepts it; an `RtmpError` refuses it. */
export type Publisher = Pick<RtmpConnection, 'media' | 'close'> & { streamKey: string };

interface ListenerOptions {
  host: string;
  port: number;
  receive: (publisher: Publisher) => Promise<void>;
  /** Hears of our own faults only, never of what a peer did wrong. */
  onFault: (error: unknown) => void;
  limits?: RtmpLimits;
}

export interface RtmpListener {
  port: number;
  /** Drops every connection, and waits until `receive` has tidied up after each. */
  close: () => Promise<void>;
}

/** Opens a publish-only RTMP port. */
export async function listenForEncoders(options: ListenerOptions): Promise<RtmpListener> {
  const { host, port, receive, onFault, limits = RTMP_LIMITS } = options;
  const sockets = new Set<Socket>();
  const strangers = new Set<Socket>();
  const serving = new Set<Promise<void>>();

  /** The longest-waiting stranger gives way, so idle connections cannot lock encoders out. */
  function makeRoomFor({ remoteAddress }: Socket): void {
    const neighbours = [...strangers].filter((other) => other.remoteAddress === remoteAddress);
    const crowded = neighbours.length >= limits.strangersPerAddress;
    const [oldest] = crowded ? neighbours : strangers;
    if (oldest && (crowded || strangers.size >= limits.strangers)) {
      strangers.delete(oldest);
      oldest.destroy();
    }
  }

  async function serve(socket: Socket): Promise<void> {
    makeRoomFor(socket);
    sockets.add(socket);
    strangers.add(socket);
    const deadline = setTimeout(() => socket.destroy(), limits.admissionMs);
    socket.setTimeout(limits.idleMs, () => socket.destroy());
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      clearTimeout(deadline);
      sockets.delete(socket);
      strangers.delete(socket);
    });

    const connection = new RtmpConnection(socket, limits);
    try {
      await receive({
        streamKey: await connection.readStreamKey(),
        close: (reason) => connection.close(reason),
        media() {
          clearTimeout(deadline);
          strangers.delete(socket);
          return connection.media();
        },
      });
    } catch (error) {
      if (error instanceof RtmpError) connection.close(error);
      else onFault(error);
    }
    connection.close();
  }

  const server = createServer({ noDelay: true }, (socket) => {
    const served = serve(socket).finally(() => serving.delete(served));
    serving.add(served);
  });
  await once(server.listen(port, host), 'listening');
  server.on('error', onFault);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await Promise.all([once(server, 'close'), ...serving]);
    },
  };
}
