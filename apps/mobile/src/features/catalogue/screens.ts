import { HomeScreen } from './home-screen';
import { ProductScreen } from './product/product-screen';
import { SearchScreen } from './search/search-screen';

export const catalogueScreens = { Home: HomeScreen, Product: ProductScreen, Search: SearchScreen };
