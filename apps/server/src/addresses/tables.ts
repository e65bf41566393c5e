import type { Address } from '@huoyuan/contract/address';

export interface AddressesTables {
  /** Cart lines and orders point at these rows, so removing one only clears `inBook`. */
  addresses: Address & { userId: string };
}
