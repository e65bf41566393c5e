import {
  type AddressDraft,
  type DraftField,
  type DraftFields,
  REGION_LEVELS,
} from '@huoyuan/contract/address-draft';
import { unique } from '@huoyuan/domain/collections';

/** One tap's worth of correction. */
interface Suggestion {
  label: string;
  fields: Partial<DraftFields>;
}

export function isRegionLevel(field: DraftField): boolean {
  return REGION_LEVELS.some((level) => level === field);
}

export function withFields(draft: AddressDraft, fields: Partial<DraftFields>): AddressDraft {
  return { ...draft, fields: { ...draft.fields, ...fields } };
}

/** The candidates that agree with the regions she has by now, and add something to them. */
function openRegions({ fields, candidates }: AddressDraft): AddressDraft['candidates']['region'] {
  return candidates.region.filter(
    (region) =>
      REGION_LEVELS.every((level) => !fields[level] || fields[level] === region[level]) &&
      REGION_LEVELS.some((level) => !fields[level] && region[level]),
  );
}

/** The name that all candidates share although they lie apart, such as 朝阳区. */
export function ambiguousPlace(draft: AddressDraft): string | undefined {
  const regions = openRegions(draft);
  const names = unique(regions.map(({ city, district }) => district || city));
  return regions.length > 1 && names.length === 1 ? names[0] || undefined : undefined;
}

export function suggestionsFor(draft: AddressDraft, field: DraftField): Suggestion[] {
  if (field === 'name' || field === 'phone') {
    return draft.candidates[field].map((value) => ({ label: value, fields: { [field]: value } }));
  }
  if (!isRegionLevel(field)) return [];

  const known = [ambiguousPlace(draft), ...REGION_LEVELS.map((level) => draft.fields[level]), ''];
  return openRegions(draft).map((region) => ({
    label: unique(REGION_LEVELS.map((level) => region[level]))
      .filter((name) => !known.includes(name))
      .join(' '),
    fields: region,
  }));
}
