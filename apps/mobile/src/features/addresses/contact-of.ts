import type { DraftFields } from '@huoyuan/contract/address-draft';
import { formatPhone } from '../../i18n/format';

/** "李明 138 0000 1234", with the extension of a privacy number. */
export function contactOf({ name, phone, phoneExtension }: DraftFields): string {
  return `${name} ${formatPhone(phone)}${phoneExtension && `-${phoneExtension}`}`.trim();
}
