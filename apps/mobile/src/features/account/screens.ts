import { EditAccountScreen } from './edit-account-screen';
import { SetPasswordScreen } from './set-password-screen';
import { SettingsScreen } from './settings-screen';

export const accountScreens = {
  Settings: SettingsScreen,
  EditAccount: EditAccountScreen,
  SetPassword: SetPasswordScreen,
};
