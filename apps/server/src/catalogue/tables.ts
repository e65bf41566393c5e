import type { Generated, GeneratedAlways } from 'kysely';

export interface CatalogueTables {
  /** One for each product that has ever been on sale. Only `indexProducts` writes it. */
  searchEntries: {
    productId: string;
    /** Ascends in the order in which products first went on sale. */
    position: Generated<number>;
    /** A run of neighbouring positions, which search reads together. */
    bucket: GeneratedAlways<number>;
    /** The title and item code, folded. */
    text: string;
    /** Empty while the product is off sale. */
    tokens: number[];
  };
}
