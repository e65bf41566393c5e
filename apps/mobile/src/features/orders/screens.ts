import { CorrectAddressScreen } from './correct-address-screen';
import { OrdersScreen } from './list/orders-screen';
import { OrderScreen } from './order/order-screen';

export const ordersScreens = {
  Orders: OrdersScreen,
  Order: OrderScreen,
  CorrectAddress: CorrectAddressScreen,
};
