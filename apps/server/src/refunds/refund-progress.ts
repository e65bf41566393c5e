import type { Cents } from '@huoyuan/domain/money';
import { type AliasedRawBuilder, sql } from 'kysely';

/**
 * Two columns for a select: what is back with the buyer, and what is still on its way, of the
 * refunds whose `column` equals the outer query's `owner`, such as "orders.id".
 */
export function refundProgress(
  column: 'checkoutId' | 'orderId',
  owner: string,
): [AliasedRawBuilder<Cents, 'refunded'>, AliasedRawBuilder<Cents, 'refundPending'>] {
  const sum = sql`
    select coalesce(sum(amount), 0) from refunds
    where ${sql.ref(`refunds.${column}`)} = ${sql.ref(owner)}`;
  return [
    sql<Cents>`(${sum} and confirmed_at is not null)`.as('refunded'),
    sql<Cents>`(${sum} and confirmed_at is null)`.as('refundPending'),
  ];
}
