import type { Cents } from '@huoyuan/domain/money';
import type { Generated } from 'kysely';

export interface ListingTables {
  products: {
    id: string;
    merchantId: string;
    title: string;
    description: string;
    itemCode: string;
    category: string;
    imageKeys: string[];
    videoKey: string | null;
    originalPrice: Cents;
    suggestedPrice: Cents;
    section: 'new' | 'deal' | 'brand' | 'factory';
    /** Province codes. */
    freeShipExcludedRegions: string[];
    returnsAllowed: boolean;
    dispatchHours: number;
    forwardAllowed: boolean;
    /** A product is on sale exactly while this is `published`. */
    status: 'draft' | 'published' | 'unpublished';
    publishedAt: Date | null;
  };
  skus: {
    id: string;
    productId: string;
    position: number;
    attrs: Record<string, string>;
    /** The attributes' values as one label, such as "红色 / M". */
    variant: string;
    price: Cents;
    /** Units that can be bought. Only `stock/` writes it. */
    stock: Generated<number>;
    /** Units that are bought but not shipped. Only `stock/` writes it. */
    reserved: Generated<number>;
    archivedAt: Date | null;
  };
}
