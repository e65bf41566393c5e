import { BulkShipScreen } from './bulk/bulk-ship-screen';
import { MerchantOrdersScreen } from './list/merchant-orders-screen';
import { MerchantOrderScreen } from './order/merchant-order-screen';
import { PickListScreen } from './pick-list-screen';

export const shippingScreens = {
  MerchantOrders: MerchantOrdersScreen,
  MerchantOrder: MerchantOrderScreen,
  PickList: PickListScreen,
  BulkShip: BulkShipScreen,
};
