import { connect, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { type AmfValue, decodeAmf } from '@huoyuan/server/live/rtmp/amf0';
import { ByteReader } from '@huoyuan/server/live/rtmp/byte-reader';
import { CHALLENGE_BYTES, greeting } from '@huoyuan/server/live/rtmp/handshake';
import { RTMP_LIMITS } from '@huoyuan/server/live/rtmp/limits';
import { MessageReader } from '@huoyuan/server/live/rtmp/message-reader';
import {
  commandMessage,
  encodeMessage,
  MESSAGE,
  type RtmpMessage,
} from '@huoyuan/server/live/rtmp/messages';
import { z } from 'zod';
import { loopClip } from './clip';

const RTMP_PORT = 1935;
const PACE_MS = 50;

/** Players start three segments from the end, so that many go out at once. */
const HEAD_START_MS = 4200;

const statusSchema = z.object({ level: z.string(), description: z.string() });

/** Does what OBS does, with a looped clip for a camera. */
export class StandInEncoder {
  /** Resolves when the connection is over, with the server's reason if it gave one. */
  readonly disconnected: Promise<string>;
  private readonly clip = loopClip();
  private upcoming = this.clip.next().value;
  private sentMs = 0;

  private constructor(
    private readonly socket: Socket,
    messages: MessageReader,
  ) {
    this.disconnected = nextStatus(messages)
      .then((status) => status.description)
      .catch((error: Error) => error.message)
      .finally(() => socket.destroy());
  }

  /** Rejects with the server's words if it is refused. */
  static async connect(
    { serverUrl, streamKey }: { serverUrl: string; streamKey: string },
    request: 'publish' | 'play' = 'publish',
  ): Promise<StandInEncoder> {
    const { hostname, port, pathname } = new URL(serverUrl);
    const socket = connect({ host: hostname, port: Number(port || RTMP_PORT), noDelay: true });
    socket.on('error', () => socket.destroy());
    const bytes = new ByteReader(socket);
    const messages = new MessageReader(bytes, RTMP_LIMITS);
    const command = (streamId: number, values: AmfValue[]): boolean =>
      socket.write(encodeMessage(commandMessage(streamId, values)));

    socket.write(greeting());
    socket.write((await bytes.read(1 + 2 * CHALLENGE_BYTES)).subarray(1, 1 + CHALLENGE_BYTES));
    command(0, ['connect', 1, { app: pathname.slice(1), tcUrl: serverUrl }]);
    command(0, ['createStream', 2, null]);
    command(1, [request, 3, null, streamKey, 'live']);

    const { level, description } = await nextStatus(messages);
    if (level !== 'error') return new StandInEncoder(socket, messages);
    socket.destroy();
    throw new Error(description);
  }

  send(message: RtmpMessage): void {
    if (this.socket.writable) this.socket.write(encodeMessage(message));
  }

  /** Sends the next stretch of the clip at once. */
  sendClip(milliseconds: number): void {
    this.sentMs += milliseconds;
    while (this.upcoming.timestamp < this.sentMs) {
      this.send(this.upcoming);
      this.upcoming = this.clip.next().value;
    }
  }

  /** Sends the clip at its natural pace until the connection is over. */
  async stream(): Promise<void> {
    const zero = performance.now() - this.sentMs - HEAD_START_MS;
    while (this.socket.writable) {
      this.sendClip(performance.now() - zero - this.sentMs);
      await sleep(PACE_MS);
    }
  }

  /** Hangs up without a goodbye, as a crashed encoder does. */
  async drop(): Promise<void> {
    this.socket.end();
    await this.disconnected;
  }
}

async function nextStatus(messages: MessageReader): Promise<z.output<typeof statusSchema>> {
  for (;;) {
    const { type, payload } = await messages.next();
    const [name, , , status] = type === MESSAGE.command ? decodeAmf(payload) : [];
    if (name === 'onStatus') return statusSchema.parse(status);
  }
}
