import type { AccessCases } from '../access-case';

const asMerchant = async (world) => ({ caller: await world.newMerchant(), input: {} });

export const cases: AccessCases = {
  exportAccount: asMerchant,
  getOpenBusiness: asMerchant,
  deleteAccount: asMerchant,
};
