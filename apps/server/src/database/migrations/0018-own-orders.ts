/**
 * Earlier orders did not copy the mark from their address, and it may have changed since. One that
 * has a margin was for a customer, whatever its address says now.
 */
export const ownOrders = `
  alter table orders add column to_own_address boolean not null default false;

  update orders set to_own_address = true
  where address_id in (select id from addresses where is_own)
    and not exists (
      select from order_lines where order_id = orders.id and resale_price <> unit_price
    );
`;
