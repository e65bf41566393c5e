import type { Actor } from '../../dev/server/actor';

/** The first page of a user's notices, newest first. */
export async function inboxOf(user: Actor) {
  return (await user.call('listNotices', {})).items;
}
