import { PasteOrdersScreen } from './paste-orders-screen';

export const pasteOrdersScreens = { PasteOrders: PasteOrdersScreen };
