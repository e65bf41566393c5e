import type { Forward } from '@huoyuan/contract/endpoints/forwarding';

export interface ForwardingTables {
  forwardRecords: Forward & { id: string; userId: string; createdAt: Date };
}
