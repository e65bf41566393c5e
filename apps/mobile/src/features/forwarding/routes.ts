import type { WrittenCaption } from '@huoyuan/domain/caption';

export interface ForwardingRoutes {
  /** `again` sends an earlier caption without a further tap, unless something needs her look. */
  Forward: { productId: string; again?: WrittenCaption };
  ForwardQueue: undefined;
}
