import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Radio from 'lucide-react-native/icons/radio';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const tabsByRole = {
  reseller: ['Home', 'LiveList', 'Selection', 'Cart', 'Orders'],
  merchant: ['MerchantOrders', 'MerchantProducts', 'ReturnsInbox', 'GoLive'],
} as const;

export const tabIcons = {
  Home: House,
  LiveList: Radio,
  Selection: Store,
  Cart: ShoppingCart,
  Orders: Package,
  MerchantOrders: Package,
  MerchantProducts: Shirt,
  ReturnsInbox: Undo2,
  GoLive: Radio,
};
