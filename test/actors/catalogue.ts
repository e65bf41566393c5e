import type { Input } from '@huoyuan/contract/calls';
import type { Actor } from '../../dev/server/actor';

/** The titles on every page of a feed or a search, in order. */
export async function allTitles<Name extends 'listFeed' | 'searchProducts'>(
  reseller: Actor,
  name: Name,
  input: Input<Name>,
): Promise<string[]> {
  const { items, nextCursor: cursor } = await reseller.call(name, input);
  const rest = cursor ? await allTitles(reseller, name, { ...input, cursor }) : [];
  return [...items.map((card) => card.title), ...rest];
}
