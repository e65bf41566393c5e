import type { Feature } from '../kernel/feature';
import { createProduct } from './create-product';
import { deleteDraft } from './delete-draft';
import { getMerchantProduct } from './get-merchant-product';
import { listMerchantProducts } from './list-merchant-products';
import { publishProduct, unpublishProduct } from './publish-product';
import { rateShops } from './rate-shops';
import { saveProduct } from './save-product';
import { getShop, updateShop } from './shop';

export const listing = {
  handlers: {
    listMerchantProducts,
    getMerchantProduct,
    createProduct,
    saveProduct,
    deleteDraft,
    publishProduct,
    unpublishProduct,
    getShop,
    updateShop,
  },
  jobs: { rateShops },
} satisfies Feature;
