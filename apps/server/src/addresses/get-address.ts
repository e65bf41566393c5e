import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { selectAddresses } from './select-addresses';

export const getAddress: Handler<'getAddress'> = async ({ db, caller }, { addressId }) => {
  const address = await selectAddresses(db, caller.userId)
    .where('id', '=', addressId)
    .executeTakeFirst();
  return address ?? refuse('notFound');
};
