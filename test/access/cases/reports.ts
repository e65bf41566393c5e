import type { AccessCases } from '../access-case';

const input = { period: 'thisMonth' } as const;

export const cases: AccessCases = {
  getStatement: async (world) => ({ caller: await world.newMerchant(), input }),
  exportStatement: async (world) => ({ caller: await world.newMerchant(), input }),
  getEarnings: async (world) => ({ caller: await world.newReseller(), input }),
};
