import type { RegionNames } from './regions';

export type RecipientField = 'name' | 'phone' | 'province' | 'city' | 'district' | 'detail';

/** One person read from a paste. A field that is absent or ambiguous is ''. */
export interface Recipient extends RegionNames {
  name: string;
  /** Eleven digits. */
  phone: string;
  /** The digits to dial after a privacy number. They must reach the label. */
  extension: string;
  detail: string;
  /** The fields to fill in before saving. The district of 东莞 may be empty without being here. */
  missing: RecipientField[];
  /** What a missing field could be, likeliest first. A candidate region may itself be partial. */
  candidates: { name: string[]; phone: string[]; region: RegionNames[] };
  /** The part of the paste that this was read from. */
  source: string;
  /** Goods, remarks and any other words that went into no field. */
  leftover: string;
  /** What was understood and set aside: ID numbers, postcodes, other phones, chat headers. */
  ignored: string[];
}
