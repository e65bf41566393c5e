import type { Address } from '@huoyuan/contract/address';
import type { GeneratedAlways } from 'kysely';

export interface AddressesTables {
  /** Cart lines and orders point at these rows, so removing one only clears `inBook`. */
  addresses: Address & { userId: string; savedAt: Date; searchText: GeneratedAlways<string> };
}
