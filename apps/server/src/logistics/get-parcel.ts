import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { findOwnOrder } from '../orders/own-orders';
import { findCustomerParcel } from './customer-parcels';

export const getParcel: Handler<'getParcel'> = async (context, { orderId, parcelId = orderId }) => {
  const order = await findOwnOrder(context.db, context.caller.userId, orderId);
  const parcel = order && (await findCustomerParcel(context, order, (id) => id === parcelId));
  return parcel ?? refuse('notFound');
};
