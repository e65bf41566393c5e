import { id } from '@huoyuan/contract/fields';
import type { LinksPort } from '../ports/links';
import type { Unsubscribe } from '../ports/signals';
import type { Destination } from './navigator';

const GROUP_LINK = /^huoyuan:\/\/group\/([^/?#]+)/i;

function destinationOf(url: string | null): Destination | undefined {
  const groupId = id.safeParse(url?.match(GROUP_LINK)?.[1]).data;
  return groupId ? ['Group', { groupId }] : undefined;
}

/** Links from outside the app. One that comes before sign-in waits until it can be followed. */
export class IncomingLinks {
  private waiting: Destination | undefined;
  private follower: ((to: Destination) => void) | undefined;

  listenTo(links: LinksPort): Unsubscribe {
    const receive = (url: string | null): void => {
      this.waiting = destinationOf(url) ?? this.waiting;
      this.deliver();
    };
    void links.initial().then(receive);
    return links.subscribe(receive);
  }

  follow(follower: (to: Destination) => void): Unsubscribe {
    this.follower = follower;
    this.deliver();
    return () => (this.follower = undefined);
  }

  private deliver(): void {
    if (!this.waiting || !this.follower) return;
    this.follower(this.waiting);
    this.waiting = undefined;
  }
}
