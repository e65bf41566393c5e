import {
  CHAT_SOCKET_PATH,
  chatFrameSchema,
  type ChatMessage,
  type ChatPost,
  chatPostSchema,
  type ChatRequest,
  KEPT_MESSAGES,
  type Participation,
  type PostRefusal,
  type RoomDetails,
  type RoomEvent,
  type RoomStatus,
} from '@huoyuan/contract/chat-socket';
import { makeAutoObservable } from 'mobx';
import type { Socket } from '../../../data/backend';
import type { UserScope } from '../../../data/user-scope';

/**
 * One visit to a stream's room. Across a dropped socket it asks for the messages after its last,
 * and sends its unanswered posts again under the same ids, so that none is lost or doubled.
 */
export class RoomStore {
  connection: 'opening' | 'open' | 'lost' = 'opening';
  status: RoomStatus | null = null;
  details: RoomDetails | null = null;
  messages: ChatMessage[] = [];
  unanswered: ChatPost[] = [];
  participation: Participation | null = null;
  draft = '';
  /** Why the text in the draft was not sent. */
  refusal: Exclude<PostRefusal, 'alreadyPosted'> | 'tooLong' | null = null;
  private socket: Socket | null = null;

  constructor(
    private readonly scope: Pick<UserScope, 'api' | 'ports' | 'userId'>,
    readonly sessionId: string,
  ) {
    // Values are replaced and never changed in place.
    makeAutoObservable(this, {}, { deep: false });
  }

  get isMuted(): boolean {
    return this.details?.mutedIds.includes(this.scope.userId) ?? false;
  }

  get hasEnded(): boolean {
    return this.status?.hasEnded ?? false;
  }

  /** Returns the function that leaves. */
  enter(): () => void {
    const socket = this.scope.ports.backend.connect(CHAT_SOCKET_PATH, {
      onOpen: () => void this.sayHello(socket),
      onMessage: (frame) => this.receive(frame),
      onDrop: () => this.drop(),
    });
    this.socket = socket;
    this.connection = 'opening';
    return () => socket.close();
  }

  type(draft: string): void {
    this.draft = draft;
    this.refusal = null;
  }

  post(): void {
    const id = this.scope.ports.randomId();
    const post = chatPostSchema.safeParse({ type: 'post', id, text: this.draft }).data;
    if (!post) {
      this.refusal = this.draft.trim() ? 'tooLong' : null;
      return;
    }
    this.type('');
    this.unanswered = [...this.unanswered, post];
    this.send(post);
  }

  like(): void {
    if (this.status && this.send({ type: 'like' })) {
      this.status = { ...this.status, likes: this.status.likes + 1 };
    }
  }

  private send(request: ChatRequest): boolean {
    return this.connection === 'open' && Boolean(this.socket?.send(request));
  }

  /** Without a token nothing is said, so the server hangs up and the socket tries again. */
  private async sayHello(socket: Socket): Promise<void> {
    const minted = await this.scope.api('getChatToken', { sessionId: this.sessionId });
    if (!minted.ok) return this.drop();
    const after = this.status ? this.lastNumber : undefined;
    socket.send({ type: 'hello', token: minted.value.token, after } satisfies ChatRequest);
  }

  private drop(): void {
    this.connection = 'lost';
  }

  private get lastNumber(): number {
    return this.messages.at(-1)?.number ?? 0;
  }

  private receive(frame: unknown): void {
    for (const event of chatFrameSchema.safeParse(frame).data ?? []) {
      if (event) this.apply(event);
    }
  }

  private apply(event: RoomEvent): void {
    switch (event.type) {
      case 'messageAdded':
        return this.add(event.message);
      case 'postRefused':
        return this.takeBack(event.id, event.reason);
      case 'statusChanged':
        // Her latest likes may not be counted yet, and the number should never step back.
        this.status = {
          ...event.status,
          likes: Math.max(event.status.likes, this.status?.likes ?? 0),
        };
        return;
      case 'detailsChanged':
        this.details = event.details;
        return;
      case 'ready':
        this.connection = 'open';
        return this.unanswered.forEach((post) => this.send(post));
      default:
        this.participation = event;
    }
  }

  private add(message: ChatMessage): void {
    // After a reconnection, another server process may be a step behind the last.
    if (message.number <= this.lastNumber) return;
    this.messages = [...this.messages, message].slice(-KEPT_MESSAGES);
    if (message.authorId === this.scope.userId) this.settle(message.id);
  }

  private takeBack(id: string, reason: PostRefusal): void {
    const post = this.settle(id);
    if (!post || reason === 'alreadyPosted') return;
    this.draft = `${this.draft} ${post.text}`.trim();
    this.refusal = reason;
  }

  private settle(id: string): ChatPost | undefined {
    const settled = this.unanswered.find((post) => post.id === id);
    this.unanswered = this.unanswered.filter((post) => post !== settled);
    return settled;
  }
}
