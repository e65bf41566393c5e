import { id } from '@huoyuan/contract/fields';
import type { Destination } from './navigator';

const GROUP_LINK = /^huoyuan:\/\/group\/([^/?#]+)/i;

/** Where a link leads, or `null` for one that the app does not know. */
export function destinationOf(url: string): Destination | null {
  const groupId = id.safeParse(GROUP_LINK.exec(url)?.[1]).data;
  return groupId ? ['Group', { groupId }] : null;
}
