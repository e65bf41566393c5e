/** The counts on a user's notices of one kind. */
export async function noticesOf(world, actor, kind) {
  const notices = await world.services.db
    .selectFrom('notices')
    .select('count')
    .where('userId', '=', actor.account.id)
    .where('kind', '=', kind)
    .orderBy('id')
    .execute();
  return notices.map(({ count }) => count);
}

export function ordersWithIds(merchant, orderIds) {
  return Promise.all(orderIds.map((orderId) => merchant.call('getMerchantOrder', { orderId })));
}
