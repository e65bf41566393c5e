import { StorefrontScreen } from './storefront-screen';

export const storefrontScreens = { Storefront: StorefrontScreen };
