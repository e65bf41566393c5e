import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';

export const setAddressInBook: Handler<'setAddressInBook'> = async (
  { db, caller },
  { addressId, inBook },
) => {
  const changed = await db
    .updateTable('addresses')
    .set({ inBook })
    .where('id', '=', addressId)
    .where('userId', '=', caller.userId)
    .returning('id')
    .executeTakeFirst();
  return changed ? {} : refuse('notFound');
};
