import { MerchantProductsScreen } from './merchant-products-screen';
import { ProductEditorScreen } from './product-editor-screen';
import { ShopSettingsScreen } from './shop/shop-settings-screen';

export const listingScreens = {
  MerchantProducts: MerchantProductsScreen,
  ProductEditor: ProductEditorScreen,
  ShopSettings: ShopSettingsScreen,
};
