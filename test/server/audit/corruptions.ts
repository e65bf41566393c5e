const groupsThat = (state: string) => `(select id from group_buys where state = '${state}')`;

/** For each check of the audit, statements that spoil sound books. */
export const corruptions = {
  balance: {
    'a cent too much captured': `update payment_attempts set captured = captured + 1`,
    'goods that nobody paid for': `update orders set state = 'paid' where state = 'pending_payment'`,
    'a fee that nobody paid': `update orders set shipping_fee = 1 where shipped_at is not null`,
    'a place dearer than its payment': `update group_buys set group_price = 5000 where state = 'open'`,
    'late money that is kept': `delete from refunds where cause = 'stray_payment'`,
  },
  refundCauses: {
    'an unrefunded cancellation': `delete from refunds where cause = 'order_cancelled'`,
    'an unrefunded return': `delete from refunds where cause = 'return'`,
    'an unrefunded failed group': `delete from refunds where cause = 'group_failed'`,
    'an unrefunded late payment': `delete from refunds where cause = 'stray_payment'`,
    'a refund a cent short': `update refunds set amount = amount - 1 where cause = 'return'`,
    'a refund out of another payment': `update refunds
      set attempt_id = (select id from payment_attempts where state = 'stray')`,
    'a refund without a cause': `update return_requests set state = 'lapsed' where state = 'refunded'`,
  },
  orderTotals: {
    'a line with another price': `update order_lines set unit_price = unit_price + 1`,
    'a refund that its order does not count': `update orders set refund_total = 0`,
  },
  payments: {
    'a checkout paid without money': `update checkouts set paid_at = created_at where cancelled_at is null`,
    'a payment that its checkout ignores': `update payment_attempts set state = 'paid' where state = 'stray'`,
  },
  stockLevels: {
    'a unit from nowhere': `update skus set stock = stock + 1`,
    'a reservation without a movement': `update skus set reserved = reserved + 1`,
  },
  reservations: {
    'a cancelled order that holds its units': `delete from stock_movements where kind = 'release'`,
    'a line without a reservation': `delete from stock_movements
      where cause_id in (select id from orders where state = 'pending_payment')`,
    'a place without a reservation': `delete from stock_movements
      where cause_id in (select id from group_places where state = 'held')`,
    'an exchange without a reservation': `delete from stock_movements
      where cause_id in (select id from return_requests where state = 'approved')`,
  },
  unitsGone: {
    'shipped units back on sale': `update stock_movements
      set kind = 'release', stock_change = -reserved_change where kind = 'consume'`,
    'freed units written off': `update stock_movements
      set kind = 'write_off', stock_change = 0 where kind = 'release'`,
  },
  orderHistories: {
    'a skipped state': `delete from order_history where state = 'accepted'`,
    'a missing beginning': `delete from order_history
      where state = 'pending_payment' and order_id in (select id from orders where state = 'paid')`,
    'a move without history': `update orders set state = 'accepted' where state = 'paid'`,
    'no history at all': `delete from order_history`,
  },
  returnHistories: {
    'a refund that was never approved': `delete from return_history where state = 'approved'`,
  },
  checkoutOrders: {
    'a total that is not its orders': `update checkouts set total = total + 1 where paid_at is null`,
    'an unpaid order of a paid checkout': `update orders set state = 'pending_payment' where state = 'paid'`,
  },
  returnedUnits: {
    'a unit returned twice': `update return_requests set qty = 2 where state = 'refunded'`,
  },
  suspendedShops: {
    'a suspension that refunded nobody': `update merchants set suspended_at = '2027-01-01'`,
  },
  groupOrders: {
    'a member without an order': `update group_buys set state = 'succeeded' where state = 'open'`,
    'orders of a failed group': `update group_buys set state = 'failed' where state = 'succeeded'`,
    'an order at another price': `update order_lines set unit_price = 5900`,
  },
  groupOutcomes: {
    'a full group that stays open': `update group_buys set target_size = 2 where state = 'open';
      update checkouts set paid_at = created_at where group_id in ${groupsThat('open')}`,
    'a group that succeeded short': `update group_buys set target_size = 3 where state = 'succeeded'`,
  },
  groupPlaces: {
    'a member who has not paid': `update group_places set state = 'paid' where state = 'held'`,
    'a place held in an ended group': `update group_buys set state = 'failed' where state = 'open'`,
  },
};
