import { lockUser } from '../accounts/lock-user';
import { storeAddresses } from '../addresses/save-addresses';
import { addLines } from '../cart/add-lines';
import type { Handler } from '../kernel/handler';

export const addOrdersToCart: Handler<'addOrdersToCart'> = async (work, { orders, inBook }) => {
  const user = await lockUser(work.db, work.caller.userId);
  const addresses = orders.map(({ address }) => address);
  const recipients = await storeAddresses(work, user.id, addresses, { inBook });
  const lines = orders.flatMap(({ items, note }, index) =>
    items.map((item) => ({ ...item, note, addressId: recipients[index]?.id ?? null })),
  );
  return (await addLines(work.db, user, lines)) ?? {};
};
