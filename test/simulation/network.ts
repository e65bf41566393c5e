import { randomUUID } from 'node:crypto';
import type { Input, Output } from '@huoyuan/contract/calls';
import { IDEMPOTENCY_HEADER } from '@huoyuan/contract/endpoint';
import { type EndpointName, endpoints } from '@huoyuan/contract/endpoints';
import type { Cluster } from './cluster';
import type { Dice } from './dice';
import type { Journal } from './journal';
import type { Ledger } from './ledger';
import { type Answer, type Message, post, postHalf } from './post';

interface User {
  token: string;
}

const isOk = (answer: Answer | null) => answer?.status === 200;

/** What lies between the phones and the servers. It loses and repeats requests and replies. */
export class Network {
  private readonly acknowledged: { compose: () => Message; answer: Answer }[] = [];

  constructor(
    private readonly cluster: Cluster,
    private readonly dice: Dice,
    private readonly journal: Journal,
    private readonly ledger: Ledger,
  ) {}

  /** Calls under one key until there is a definite answer, as the app does. Null is a refusal. */
  async call<Name extends EndpointName>(
    user: User,
    name: Name,
    input: Input<Name>,
  ): Promise<Output<Name> | null> {
    const { kind, refusals = {} } = endpoints[name];
    const key = randomUUID();
    // A repeat may come after this session has ended, so it takes the token that she has by then.
    const compose = () => ({
      path: `/api/${name}`,
      headers: { authorization: `Bearer ${user.token}`, [IDEMPOTENCY_HEADER]: key },
      body: input,
    });
    const message = compose();

    const answers = kind === 'query' ? [await this.insist(message)] : await this.mistreat(message);
    const answer = answers.find(isOk) ?? answers.at(-1);
    const reply = JSON.parse(answer.text);
    if (!isOk(answer)) {
      if (reply.code in refusals) this.journal.count(`refused: ${reply.code}`);
      else this.journal.fault(`${name} was answered with ${answer.text}`);
      return null;
    }

    if (kind === 'command') {
      this.journal.count('command acknowledged');
      this.ledger.add(`key ${key}`);
      this.acknowledged.push({ compose, answer });
      for (const repeat of answers.slice(answers.indexOf(answer))) {
        this.expectSame(message, answer, repeat);
      }
    }
    return reply;
  }

  /** Delivers a copy of a command that was answered long ago. */
  async repeatOldCommand() {
    const old = this.dice.pick(this.acknowledged);
    if (!old) return;
    const message = old.compose();
    const repeat = await this.insist(message);
    const hasExpired = JSON.parse(repeat.text).code === 'replyExpired';
    this.journal.count(`request repeated ${hasExpired ? 'after its reply expired' : 'much later'}`);
    if (!hasExpired) this.expectSame(message, old.answer, repeat);
  }

  /** Sends until a server lives to answer. */
  async insist(message: Message): Promise<Answer> {
    const answer = await this.cluster.ask((origin) => post(origin, message));
    if (answer?.status >= 500) this.journal.fault(`${message.path} answered ${answer.status}`);
    return answer ?? this.insist(message);
  }

  /** Gives the answers to all the copies that got through, in the order in which they ran. */
  private async mistreat(message: Message): Promise<Answer[]> {
    const send = () => this.insist(message);
    const mishap = this.dice.weighted([
      [85, null],
      [3, 'request lost'],
      [6, 'reply lost'],
      [6, 'request sent twice at once'],
    ]);
    if (mishap) this.journal.count(mishap);

    switch (mishap) {
      case 'request lost':
        await this.cluster.ask((origin) => postHalf(origin, message));
        return [await send()];
      case 'reply lost':
        return [await send(), await send()];
      case 'request sent twice at once': {
        // A refusal leaves no trace, so the copy that waited behind one may still succeed.
        const both = await Promise.all([send(), send()]);
        return isOk(both[0]) ? both.reverse() : both;
      }
      default:
        return [await send()];
    }
  }

  private expectSame({ path }: Message, first: Answer, repeat: Answer) {
    if (repeat.text === first.text) return;
    this.journal.fault(`${path} answered ${first.text}, and its repeat ${repeat.text}`);
  }
}
