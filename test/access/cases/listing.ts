import { productInput } from '@huoyuan/contract/endpoints/listing';
import { draftProduct, editOf, listProduct } from '../../actors/listing';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function withoutInput(world: World) {
  return { caller: await world.newMerchant(), input: {} };
}

async function onOwnProduct(world: World) {
  const caller = await world.newMerchant();
  return { caller, input: { productId: (await listProduct(caller)).id } };
}

export const cases: AccessCases = {
  listMerchantProducts: withoutInput,
  getMerchantProduct: onOwnProduct,
  createProduct: withoutInput,
  async saveProduct(world) {
    const caller = await world.newMerchant();
    const product = await draftProduct(caller);
    return { caller, input: { ...productInput.parse(editOf(product)), productId: product.id } };
  },
  async deleteDraft(world) {
    const caller = await world.newMerchant();
    return { caller, input: { productId: (await draftProduct(caller)).id } };
  },
  publishProduct: onOwnProduct,
  unpublishProduct: onOwnProduct,
  getShop: withoutInput,
  updateShop: async (world) => ({ caller: await world.newMerchant(), input: { remoteFee: 800 } }),
};
