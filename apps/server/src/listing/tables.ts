import type { ProductStatus } from '@huoyuan/contract/endpoints/listing';
import type { Category } from '@huoyuan/domain/categories';
import type { Cents } from '@huoyuan/domain/money';
import type { ListedSection } from '@huoyuan/domain/sections';
import type { Attrs } from '@huoyuan/domain/variants';
import type { Generated } from 'kysely';

export interface ListingTables {
  products: {
    id: string;
    merchantId: string;
    /** Empty in a draft that has never been saved. */
    title: string;
    description: string;
    itemCode: string;
    category: Category;
    imageKeys: string[];
    videoKey: string | null;
    originalPrice: Cents;
    suggestedPrice: Cents;
    section: ListedSection;
    isBrand: Generated<boolean>;
    /** Calendar days in Beijing, such as "2027-01-08". */
    dealDays: Generated<string[]>;
    /** Province codes. */
    freeShipExcludedRegions: string[];
    returnsAllowed: boolean;
    dispatchHours: number;
    forwardAllowed: boolean;
    /** A product is on sale exactly while this is `published`. */
    status: ProductStatus;
    /** When it first went on sale. */
    publishedAt: Date | null;
    takenDownAt: Date | null;
  };
  skus: {
    id: string;
    productId: string;
    position: number;
    attrs: Attrs;
    /** The attributes' values as one label, such as "红色 / M". */
    variant: string;
    price: Cents;
    /** Units that can be bought. Only `stock/` writes it. */
    stock: Generated<number>;
    /** Units that are bought but not shipped. Only `stock/` writes it. */
    reserved: Generated<number>;
    /** The group-buy offer: all three, or none. */
    groupPrice: Cents | null;
    groupSize: number | null;
    groupHours: number | null;
    archivedAt: Date | null;
  };
  /** A row for each time that a shop's record has changed since it was last rated. */
  shopsToRate: { id: string; merchantId: string; dueAt: Date };
}
