import { AddAddressScreen } from './add-address-screen';
import { AddressBookScreen } from './address-book-screen';
import { EditAddressScreen } from './edit-address-screen';
import { RecipientPickerScreen } from './recipient-picker-screen';

export const addressesScreens = {
  AddressBook: AddressBookScreen,
  AddAddress: AddAddressScreen,
  EditAddress: EditAddressScreen,
  RecipientPicker: RecipientPickerScreen,
};
