import { checkRegion } from '@huoyuan/address/regions';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import { z } from 'zod';
import { addressSchema } from '../address';
import { command, query } from '../endpoint';
import { id, nothing, pageOf, text, typedPhone } from '../fields';
import { notFound } from '../problems';
import { MAX_SHEET_ROWS, sheetTransport } from '../sheets';
import { addLinesRefusals } from './cart';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 20;
export const MAX_DETAIL_LENGTH = 120;
export const MAX_SEARCH_LENGTH = 60;

function oneLine(maxLength: number): z.ZodString {
  return text(maxLength).overwrite((value) => value.replace(/\s+/g, ' '));
}

/** The rules for each field by itself. `addressInput` adds that the regions belong together. */
export const addressFields = z.object({
  name: oneLine(MAX_NAME_LENGTH).min(MIN_NAME_LENGTH),
  phone: typedPhone,
  /** The digits dialled after a privacy number. */
  phoneExtension: text(8).normalize('NFKC').regex(/^\d*$/).default(''),
  /** Regions go by their full Chinese names. */
  province: text(30),
  /** A municipality may leave it empty. */
  city: text(30),
  /** A city without districts may leave it empty. */
  district: text(30),
  detail: oneLine(MAX_DETAIL_LENGTH).min(1),
});

/** An address as somebody enters it. Parsing completes it from the region table. */
export const addressInput = addressFields.transform((fields, context): PostalAddress => {
  const region = checkRegion(fields);
  if (!region) {
    context.addIssue({ code: 'custom', path: ['district'], message: 'Not a known region' });
    return z.NEVER;
  }
  const { provinceCode, province, city, district } = region;
  return { ...fields, provinceCode, province, city, district };
});
export type AddressInput = z.input<typeof addressInput>;

export const addressesEndpoints = {
  listAddresses: query({
    summary: 'List the Address Book: her own addresses, then the latest saved first',
    access: 'reseller',
    input: z.object({
      /** Every word must occur in the name, the phone or the address. */
      search: text(MAX_SEARCH_LENGTH).default(''),
      cursor: id.optional(),
    }),
    output: pageOf(addressSchema),
  }),

  getAddress: query({
    summary: 'Read one of her recipients, in the Address Book or not',
    access: 'reseller',
    input: z.object({ addressId: id }),
    output: addressSchema,
    refusals: { notFound },
  }),

  saveAddresses: command({
    summary: 'Save recipients; one that she already has keeps its id',
    access: 'reseller',
    ...sheetTransport,
    input: z.object({
      addresses: z.array(addressInput).min(1).max(MAX_SHEET_ROWS),
      /** False to use them without listing them. It takes none out of the Address Book. */
      inBook: z.boolean().default(true),
      /** True to mark them as her own. False unmarks none. */
      isOwn: z.boolean().default(false),
    }),
    /** One for each address of the input, in its order. */
    output: z.object({ addresses: z.array(addressSchema) }),
  }),

  updateAddress: command({
    summary: 'Correct a recipient, also in the cart; placed orders keep their copy',
    access: 'reseller',
    input: z.object({ addressId: id, address: addressInput, isOwn: z.boolean() }),
    /** It has another id if the correction made it identical to another, with which it merged. */
    output: addressSchema,
    refusals: addLinesRefusals,
  }),

  setAddressInBook: command({
    summary: 'Remove a recipient from the Address Book, or put it back; the cart keeps it',
    access: 'reseller',
    input: z.object({ addressId: id, inBook: z.boolean() }),
    output: nothing,
    refusals: { notFound },
  }),
};
