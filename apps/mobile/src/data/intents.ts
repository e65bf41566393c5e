import hash from '@emotion/hash';
import { type Call, type Input, isUndecided, type Result } from '@huoyuan/contract/calls';
import type { EndpointName } from '@huoyuan/contract/endpoints';
import { z } from 'zod';
import type { UserStorage } from './user-storage';

const intentSchema = z.object({ digest: z.string(), key: z.string() });

/**
 * Commands whose input means "as things are now", so that each tap is another intent. A second run
 * does no harm, whereas an old key would answer with what an earlier day's tap did.
 */
const newAtEachTap: EndpointName[] = ['acceptOrders', 'createProduct'];

/**
 * Calls that undo or use up the work of commands. Success ends those commands' open intents: after
 * a removal, the same add is a new wish, and under its old key it would be answered but not done.
 */
const reverses: Partial<Record<EndpointName, EndpointName[]>> = {
  removeCartLines: ['addCartLines', 'addOrdersToCart'],
  confirmCheckout: ['addCartLines', 'addOrdersToCart'],
  cancelCheckout: ['startGroupBuy', 'joinGroupBuy'],
  startPayment: ['startGroupBuy', 'joinGroupBuy'],
  setAddressInBook: ['saveAddresses'],
  addToSelection: ['removeFromSelection'],
  removeFromSelection: ['addToSelection'],
  openStorefront: ['closeStorefront'],
  closeStorefront: ['openStorefront'],
  publishProduct: ['unpublishProduct'],
  unpublishProduct: ['publishProduct'],
  deleteDraft: ['saveProduct'],
  withdrawReturn: ['requestReturn'],
  endLiveSession: ['createLiveSession'],
  blockViewer: ['unblockViewer'],
  unblockViewer: ['blockViewer'],
};

type SendCommand = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  subject?: string,
) => Promise<Result<Name>>;

/**
 * Sends commands under idempotency keys that belong to the user's intent. A key is stored before
 * its command leaves and kept until there is a definite answer, so the same command goes out under
 * the same key after a second tap, a failure or a restart.
 */
export function createCommandSender(
  call: Call,
  storage: UserStorage,
  randomId: () => string,
): SendCommand {
  return async (name, input, subject) => {
    const digest = digestOf(input);
    const slot = slotsOf(name) + (subject ?? digest);
    const open = storage.read(slot, intentSchema);
    const isRetry = open?.digest === digest && !newAtEachTap.includes(name);
    const key = isRetry ? open.key : randomId();
    await storage.write(slot, { digest, key });

    const result = await call(name, input, { key });

    // A rate limit turns a retry away unread, so it says nothing of the try before it.
    const stillOpen =
      !result.ok && (isUndecided(result.problem) || result.problem.code === 'rateLimited');
    if (!stillOpen && storage.read(slot, intentSchema)?.key === key) await storage.remove(slot);
    if (result.ok) await endIntentsAfter(name, storage);
    return result;
  };
}

function slotsOf(name: EndpointName): string {
  return `intent/${name}/`;
}

export async function endIntentsAfter(done: EndpointName, storage: UserStorage): Promise<void> {
  const slots = (reverses[done] ?? []).flatMap((name) =>
    storage.keys().filter((slot) => slot.startsWith(slotsOf(name))),
  );
  await Promise.all(slots.map((slot) => storage.remove(slot)));
}

/**
 * Equal for equal inputs, and short, so that neither a file nor an address is stored with a key.
 * A collision costs one more tap: the server compares whole inputs, and refuses the key's reuse.
 */
export function digestOf(input: unknown): string {
  return hash(JSON.stringify([input]));
}
