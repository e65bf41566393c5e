import { CARRIERS } from '@huoyuan/domain/carriers';
import { sumBy } from '@huoyuan/domain/collections';
import { formatBeijing } from '@huoyuan/domain/time';
import { z } from 'zod';

/**
 * All that may be printed on a parcel, which the reseller's customer will hold. There is no place
 * for a shop, a price or an item code, nor for the buyer's note, which is written to the merchant.
 * The brand makes parsing the only way to get one, and parsing drops every other field.
 */
export const waybillSchema = z
  .object({
    number: z.string(),
    recipient: z.object({
      name: z.string(),
      phone: z.string(),
      phoneExtension: z.string(),
      province: z.string(),
      city: z.string(),
      district: z.string(),
      detail: z.string(),
    }),
    sender: z.object({ name: z.string(), phone: z.string() }),
    items: z.array(z.object({ title: z.string(), variant: z.string(), qty: z.int() })),
    carrier: z.enum(CARRIERS).nullable(),
    trackingNo: z.string().nullable(),
  })
  .brand<'Waybill'>();

export type Waybill = z.output<typeof waybillSchema>;

export function unitCount({ items }: Waybill): number {
  return sumBy(items, ({ qty }) => qty);
}

/** The name of a file of waybills, without its extension. */
export function printoutName(kind: string, now: Date): string {
  return `${kind}-${formatBeijing(now, 'YYYYMMDD-HHmm')}`;
}
