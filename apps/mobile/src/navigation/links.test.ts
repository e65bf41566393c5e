import { expect, test } from 'vitest';
import type { LinksPort } from '../ports/links';
import { IncomingLinks } from './links';

const groupId = '3f2b8c1e-5a4d-4e6f-8a7b-9c0d1e2f3a4b';

test('a link that came before sign-in is followed once, and unknown links never', async () => {
  let receive: (url: string) => void = () => {};
  const initial = Promise.resolve(`huoyuan://group/${groupId}?from=wechat`);
  const links = new IncomingLinks();
  links.listenTo({
    initial: () => initial,
    subscribe(listener) {
      receive = listener;
      return () => {};
    },
  } as LinksPort);
  await initial;

  const followed: unknown[] = [];
  links.follow((to) => followed.push(to))();
  links.follow((to) => followed.push(to));
  receive('huoyuan://group/42');
  receive(`huoyuan://order/${groupId}`);

  expect(followed).toEqual([['Group', { groupId }]]);
});
