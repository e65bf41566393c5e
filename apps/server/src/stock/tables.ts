import type { StockMove } from '@huoyuan/domain/stock';
import type { Generated } from 'kysely';

export interface StockTables {
  /** A SKU's `stock` and `reserved` are the sums of these rows' changes. */
  stockMovements: {
    id: Generated<number>;
    skuId: string;
    kind: StockMove;
    stockChange: number;
    reservedChange: number;
    /** The order, group place or exchange that moved the units. Null for the merchant's count. */
    causeId: string | null;
    createdAt: Date;
  };
}
