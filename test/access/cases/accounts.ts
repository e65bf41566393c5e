import { randomUUID } from 'node:crypto';
import type { AccessCases } from '../access-case';

export const cases: AccessCases = {
  getAccount: async (world) => ({ caller: await world.newReseller(), input: {} }),
  chooseRole: async (world) => ({
    caller: await world.signIn(`${randomUUID()}@example.com`),
    input: { role: 'reseller', displayName: '小美' },
  }),
  updateAccount: async (world) => ({
    caller: await world.newReseller(),
    input: { senderName: '小美' },
  }),
  setPassword: async (world) => ({
    caller: await world.newReseller(),
    input: { password: 'a long password' },
  }),
  signOut: async (world) => ({ caller: await world.newReseller(), input: {} }),
};
