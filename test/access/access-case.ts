import type { Input } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import type { Actor } from '../../dev/server/actor';
import type { World } from '../support/world';

/** A call that succeeds, made by a new user on rows of her own. */
export interface AccessCase<Name extends EndpointName = EndpointName> {
  caller: Actor;
  input: Input<Name>;
  /** Fields whose ids anybody may use, such as a published product's `productId`. */
  openIds?: string[];
}

export type AccessCases = {
  [Name in EndpointName]?: (world: World) => Promise<AccessCase<Name>>;
};
