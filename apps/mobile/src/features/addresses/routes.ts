export interface AddressesRoutes {
  AddressBook: undefined;
  AddAddress: undefined;
  EditAddress: { addressId: string };
  /** Open it with `useRecipientPicker`, which takes the result. */
  RecipientPicker: { multiple: boolean };
}
