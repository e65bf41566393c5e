import type { Recipient } from '@huoyuan/address/recipient';
import { checkRegion } from '@huoyuan/address/regions';
import { z } from 'zod';
import { postalAddressSchema } from './address';
import { addressFields } from './endpoints/addresses';

const draftFields = postalAddressSchema.omit({ provinceCode: true });
export type DraftFields = z.output<typeof draftFields>;
export type DraftField = keyof DraftFields;

/** An address as it was recognised or typed so far. It may be incomplete. */
export const addressDraftSchema = z.object({
  fields: draftFields,
  /** What an empty field could be, likeliest first. */
  candidates: z.object({
    name: z.array(z.string()),
    phone: z.array(z.string()),
    region: z.array(draftFields.pick({ province: true, city: true, district: true })),
  }),
  /** The text that it was read from. */
  source: z.string(),
  /** The words of it that went into no field. */
  leftover: z.string(),
  /** What was understood and set aside, such as an ID number or a second phone. */
  ignored: z.array(z.string()),
});
export type AddressDraft = z.output<typeof addressDraftSchema>;

export const REGION_LEVELS = ['province', 'city', 'district'] as const;
export type RegionLevel = (typeof REGION_LEVELS)[number];

const FIELDS = draftFields.keyof().options;

const BLANK: DraftFields = {
  name: '',
  phone: '',
  phoneExtension: '',
  province: '',
  city: '',
  district: '',
  detail: '',
};

export function typedDraft(known?: Partial<DraftFields> | null): AddressDraft {
  return {
    fields: draftFields.parse({ ...BLANK, ...known }),
    candidates: { name: [], phone: [], region: [] },
    source: '',
    leftover: '',
    ignored: [],
  };
}

/** Enough for the districts of most cities. The region picker has the rest. */
const MAX_REGION_CANDIDATES = 16;

export function recognisedDraft(recipient: Recipient): AddressDraft {
  const { extension, candidates, source, leftover, ignored } = recipient;
  const fields = draftFields.parse({ ...recipient, phoneExtension: extension });
  const region = candidates.region.slice(0, MAX_REGION_CANDIDATES);
  return { fields, candidates: { ...candidates, region }, source, leftover, ignored };
}

/** The fields for which `addressInput` refuses a draft; none when it can be saved. */
export function faultsOf(fields: DraftFields): DraftField[] {
  const issues = addressFields.safeParse(fields).error?.issues ?? [];
  const faults = issues.map(({ path }) => path[0]);
  if (!checkRegion(fields)) {
    faults.push('district', ...REGION_LEVELS.filter((level) => !fields[level]));
  }
  return FIELDS.filter((field) => faults.includes(field));
}
