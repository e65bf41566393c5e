import { z } from 'zod';
import { cents, id } from './fields';

export const byOrderId = z.object({ orderId: id });

/** What a line was sold as. Merchants read it too, so it has no place for the resale price. */
export const soldGoodsSchema = z.object({
  title: z.string(),
  variant: z.string(),
  itemCode: z.string(),
  image: z.string(),
  unitPrice: cents,
});

export const orderLineSchema = soldGoodsSchema.extend({ id, qty: z.int() });
