import type { AddressDraft, DraftField } from '@huoyuan/contract/address-draft';
import { useStrings } from '../../i18n/strings';
import { addressStrings } from './strings';
import { ambiguousPlace, isRegionLevel } from './suggestions';

/** Gives a function that says what a field of the draft needs. */
export function useFaultText(draft: AddressDraft): (field: DraftField) => string {
  const t = useStrings(addressStrings);
  const { fields, candidates } = draft;
  return (field) => {
    const place = isRegionLevel(field) && ambiguousPlace(draft);
    if (place) return t.whichPlace(place);
    if (field === 'name' && !fields.name && candidates.name.length > 1) return t.whichName;
    if (field === 'phone' && /\de\+?\d/i.test(fields.phone)) return t.phoneRounded;
    if (field === 'detail' && fields.detail.trim()) return t.detailTooLong;
    return t.faults[field];
  };
}
