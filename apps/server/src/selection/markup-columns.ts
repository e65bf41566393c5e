import type { Markup } from '@huoyuan/domain/markup';
import { sql } from 'kysely';

// Her markup on a product: that of its item in her selection, or else her default. For queries that
// join her row of `users`, and left-join `selection_items` as `item`.

export const markupType = sql<Markup['markupType']>`coalesce(item.markup_type, 'pct')`;

export const markupValue = sql<number>`coalesce(item.markup_value, default_markup_bp)`;
