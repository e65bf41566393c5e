export interface PrivacyRoutes {
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
}
