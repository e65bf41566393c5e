import { DeleteAccountScreen } from './delete-account-screen';
import { PrivacyNoticeScreen } from './privacy-notice-screen';

export const privacyScreens = {
  PrivacyNotice: PrivacyNoticeScreen,
  DeleteAccount: DeleteAccountScreen,
};
