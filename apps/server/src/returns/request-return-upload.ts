import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { grantUpload } from '../media/grant-upload';
import { findPartyOrder } from './party-returns';

export function photoFolder(orderId: string): string {
  return `returns/${orderId}`;
}

export const requestReturnUpload: Handler<'requestReturnUpload'> = async (
  context,
  { orderId, file },
) => {
  if (!(await findPartyOrder(context, orderId))) return refuse('notFound');
  const upload = { userId: context.caller.userId, folder: photoFolder(orderId), file };
  return grantUpload({ ...context, now: context.clock.now() }, upload);
};
