import type { Feature } from '../kernel/feature';
import { getAddress } from './get-address';
import { listAddresses } from './list-addresses';
import { saveAddresses } from './save-addresses';
import { setAddressInBook } from './set-address-in-book';
import { updateAddress } from './update-address';

export const addresses = {
  handlers: { listAddresses, getAddress, saveAddresses, updateAddress, setAddressInBook },
} satisfies Feature;
