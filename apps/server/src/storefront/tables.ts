export interface StorefrontTables {
  /** A storefront is on exactly while it has a row. */
  storefronts: {
    userId: string;
    /** The random part of its link. */
    key: string;
  };
}
