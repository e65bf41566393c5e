import type { PostalAddress } from '@huoyuan/domain/postal-address';
import { z } from 'zod';
import { id } from './fields';

/** An address in a reply, as an order or a shop holds it. */
export const postalAddressSchema = z.object({
  name: z.string(),
  phone: z.string(),
  phoneExtension: z.string(),
  provinceCode: z.string(),
  province: z.string(),
  city: z.string(),
  district: z.string(),
  detail: z.string(),
}) satisfies z.ZodType<PostalAddress>;

/** One of a reseller's recipients, in a reply. */
export const addressSchema = postalAddressSchema.extend({
  id,
  /** A hint for the reseller. It never sets a price. */
  isRemote: z.boolean(),
  /** Her own address: what she buys for it earns no margin. */
  isOwn: z.boolean(),
  /** False for a recipient that she used without saving, or removed from the Address Book. */
  inBook: z.boolean(),
});
export type Address = z.output<typeof addressSchema>;
