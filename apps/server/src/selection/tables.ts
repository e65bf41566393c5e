import type { Markup } from '@huoyuan/domain/markup';

export interface SelectionTables {
  selectionItems: Markup & {
    id: string;
    userId: string;
    productId: string;
    customTitle: string | null;
    createdAt: Date;
  };
}
