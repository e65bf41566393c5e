import { addRecipient, someAddress } from '../../actors/addresses';
import type { World } from '../../support/world';
import type { AccessCases } from '../access-case';

async function onHerRecipient<Rest>(world: World, rest: Rest) {
  const caller = await world.newReseller();
  return { caller, input: { addressId: (await addRecipient(caller)).id, ...rest } };
}

export const cases: AccessCases = {
  listAddresses: async (world) => ({ caller: await world.newReseller(), input: {} }),
  saveAddresses: async (world) => ({
    caller: await world.newReseller(),
    input: { addresses: [someAddress()] },
  }),
  getAddress: (world) => onHerRecipient(world, {}),
  updateAddress: (world) => onHerRecipient(world, { address: someAddress(), isOwn: false }),
  setAddressInBook: (world) => onHerRecipient(world, { inBook: false }),
};
