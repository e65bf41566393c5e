import type { Socket } from 'node:net';
import { SECOND } from '@huoyuan/domain/time';
import { createAllowance } from '../allowance';
import { type AmfValue, bigEndian, decodeAmf } from './amf0';
import { ByteReader } from './byte-reader';
import { answerHandshake } from './handshake';
import type { RtmpLimits } from './limits';
import { MessageReader } from './message-reader';
import {
  commandMessage,
  controlMessage,
  DEFAULT_CHUNK_SIZE,
  encodeMessage,
  MESSAGE,
  type RtmpMessage,
} from './messages';
import { RtmpError } from './rtmp-error';

/** A connection carries one stream, so its id never varies. */
const STREAM_ID = 1;

/** ffmpeg adopts the server's chunk size, and fewer chunks cost less. */
const CHUNK_SIZE = 65_536;

const ACKNOWLEDGE_EVERY_BYTES = 2_500_000;
const DYNAMIC_BANDWIDTH_LIMIT = 2;
const STOP_COMMANDS = new Set<AmfValue | undefined>(['FCUnpublish', 'closeStream', 'deleteStream']);

/** Closing with input unread resets the connection, which can lose our last words. */
const LINGER_MS = SECOND;

/** The server's side of one encoder's connection. */
export class RtmpConnection {
  private readonly bytes: ByteReader;
  private readonly messages: MessageReader;
  private state: 'greeting' | 'open' | 'closed' = 'greeting';
  private chunkSize = DEFAULT_CHUNK_SIZE;
  private acknowledged = 0;
  private readonly isWithinRate: (bytes: number) => boolean;

  constructor(
    private readonly socket: Socket,
    private readonly limits: RtmpLimits,
  ) {
    this.bytes = new ByteReader(socket);
    this.bytes.limit = limits.admissionBytes;
    this.messages = new MessageReader(this.bytes, limits);
    const spendMessage = createAllowance(limits.rateMessages, limits.ratePeriodMs);
    const spendBytes = createAllowance(limits.rateBytes, limits.ratePeriodMs);
    this.isWithinRate = (bytes) => spendMessage() && spendBytes(bytes);
  }

  /** Answers the encoder until it asks to publish, and returns the key that it gives. */
  async readStreamKey(): Promise<string> {
    await answerHandshake(this.bytes, this.socket);
    this.state = 'open';
    for (;;) {
      const { type, payload } = await this.nextMessage();
      if (type !== MESSAGE.command) continue;
      const [name, transaction, , streamName] = decodeAmf(payload);
      if (name === 'publish' && typeof streamName === 'string') return streamName.trim();
      if (typeof transaction === 'number') this.answer(name, transaction);
    }
  }

  /** Tells the encoder to begin, and yields its audio and video until it stops. */
  async *media(): AsyncGenerator<RtmpMessage> {
    this.bytes.limit = Infinity;
    this.sendStatus('status', 'NetStream.Publish.Start', 'Publishing');
    for (;;) {
      const message = await this.nextMessage();
      if (message.type === MESSAGE.audio || message.type === MESSAGE.video) yield message;
      if (message.type === MESSAGE.command && STOP_COMMANDS.has(decodeAmf(message.payload)[0])) {
        return;
      }
    }
  }

  close(reason?: RtmpError): void {
    if (this.state === 'closed') return;
    if (reason && this.state === 'open') this.sendStatus('error', reason.code, reason.message);
    this.state = 'closed';
    this.socket.end();
    setTimeout(() => this.socket.destroy(), LINGER_MS).unref();
  }

  private answer(command: AmfValue | undefined, transaction: number): void {
    if (command === 'connect') this.acceptConnect(transaction);
    if (command === 'createStream') {
      this.send(commandMessage(0, ['_result', transaction, null, STREAM_ID]));
    }
    if (command === 'play' || command === 'play2') {
      throw new RtmpError('This address only takes streams in', 'NetStream.Play.Failed');
    }
  }

  private acceptConnect(transaction: number): void {
    const window = bigEndian(2 * ACKNOWLEDGE_EVERY_BYTES + this.limits.unfinishedBytes, 4);
    this.send(controlMessage(MESSAGE.windowSize, window));
    this.send(controlMessage(MESSAGE.peerBandwidth, window, Buffer.of(DYNAMIC_BANDWIDTH_LIMIT)));
    this.send(controlMessage(MESSAGE.setChunkSize, bigEndian(CHUNK_SIZE, 4)));
    this.chunkSize = CHUNK_SIZE;
    const server = { fmsVer: 'FMS/3,0,1,123', capabilities: 31 };
    const status = { level: 'status', code: 'NetConnection.Connect.Success', objectEncoding: 0 };
    this.send(commandMessage(0, ['_result', transaction, server, status]));
  }

  private async nextMessage(): Promise<RtmpMessage> {
    const start = this.bytes.position;
    const message = await this.messages.next();
    if (this.state === 'closed') throw new RtmpError('The connection closed');
    if (!this.isWithinRate(this.bytes.position - start)) {
      throw new RtmpError('The bitrate is too high');
    }
    if (this.bytes.position - this.acknowledged >= ACKNOWLEDGE_EVERY_BYTES) {
      this.acknowledged = this.bytes.position;
      this.send(controlMessage(MESSAGE.acknowledgement, bigEndian(this.acknowledged % 2 ** 32, 4)));
    }
    return message;
  }

  private sendStatus(level: 'status' | 'error', code: string, description: string): void {
    this.send(commandMessage(STREAM_ID, ['onStatus', 0, null, { level, code, description }]));
  }

  private send(message: RtmpMessage): void {
    if (this.socket.writable) this.socket.write(encodeMessage(message, this.chunkSize));
  }
}
