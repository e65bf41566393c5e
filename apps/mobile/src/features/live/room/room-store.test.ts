import { KEPT_MESSAGES } from '@huoyuan/contract/chat-socket';
import { expect, test } from 'vitest';
import { RoomStore } from './room-store';

const status = (likes: number) => ({
  type: 'statusChanged',
  status: { viewers: 1, likes, hasVideo: true, hasEnded: false },
});
const message = (number: number) => ({
  type: 'messageAdded',
  message: {
    number,
    id: crypto.randomUUID(),
    authorId: crypto.randomUUID(),
    authorName: '芳',
    text: '好',
  },
});

/** A store on a socket whose server is played by the test. */
function enter() {
  const sent = [];
  let handlers;
  const connect = (_path, given) => {
    handlers = given;
    return { send: (request) => sent.push(request) > 0 };
  };
  const ports = { backend: { connect }, randomId: () => crypto.randomUUID() };
  const room = new RoomStore({ userId: 'me', ports }, 'session');
  room.enter();
  const hear = (...events) => handlers.onMessage(events);
  hear(status(0), { type: 'ready' });
  return { room, sent, hear };
}

test('repeated messages and unknown events are skipped, and only the latest are kept', () => {
  const { room, hear } = enter();
  hear(message(1), message(2), { type: 'giftSent' }, message(2), message(3));
  expect(room.messages.map(({ number }) => number)).toEqual([1, 2, 3]);

  hear(...Array.from({ length: KEPT_MESSAGES }, (_, index) => message(4 + index)));
  expect(room.messages[0].number).toBe(4);
});

test('a refused post goes back into the draft, with the reason', () => {
  const { room, sent, hear } = enter();
  room.type('还有货吗');
  room.post();
  expect(room.draft).toBe('');

  hear({ type: 'postRefused', id: sent[0].id, reason: 'rateLimited' });
  expect([room.draft, room.refusal, room.unanswered]).toEqual(['还有货吗', 'rateLimited', []]);
});

test('her likes count at once, and the number never steps back', () => {
  const { room, hear } = enter();
  room.like();
  room.like();
  hear(status(1));
  expect(room.status.likes).toBe(2);
  hear(status(5));
  expect(room.status.likes).toBe(5);
});
