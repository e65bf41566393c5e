import type { AccessCases } from '../access-case';

const herOwn = async (world) => ({ caller: await world.newReseller(), input: {} });

export const cases: AccessCases = {
  getStorefront: herOwn,
  openStorefront: herOwn,
  closeStorefront: herOwn,
};
