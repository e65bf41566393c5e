import { sql } from 'kysely';

// For queries that join `skus` to `products`.

export const skuIsOnSale = sql<boolean>`(status = 'published' and archived_at is null)`;

/** Empty for a product without images, which is never on sale. */
export const coverImageKey = sql<string>`coalesce(image_keys[1], '')`;
