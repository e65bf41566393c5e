import { MerchantProductsScreen } from './merchant-products-screen';
import { ProductEditorScreen } from './product-editor-screen';

export const listingScreens = {
  MerchantProducts: MerchantProductsScreen,
  ProductEditor: ProductEditorScreen,
};
