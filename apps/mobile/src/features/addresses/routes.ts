export interface AddressesRoutes {
  AddressBook: undefined;
}
