import { CartScreen } from './cart-screen';

export const cartScreens = { Cart: CartScreen };
