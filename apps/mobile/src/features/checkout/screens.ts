import { CheckoutScreen } from './checkout-screen';
import { PayScreen } from './pay-screen';

export const checkoutScreens = { Checkout: CheckoutScreen, Pay: PayScreen };
