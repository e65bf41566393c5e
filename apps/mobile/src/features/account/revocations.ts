import { isUndecided } from '@huoyuan/contract/calls';
import { z } from 'zod';
import { parseJson } from '../../data/parse-json';
import type { Ports } from '../../data/ports';
import { REVOCATIONS_KEY } from './storage-keys';

const tokensSchema = z.array(z.string()).catch([]);

export async function queueRevocation(ports: Ports, token: string): Promise<void> {
  await setQueued(ports, [...(await queued(ports)), token]);
}

/** Tells the server of each sign-out that it has not confirmed yet. */
export async function sendRevocations(ports: Ports): Promise<void> {
  for (const token of await queued(ports)) {
    const result = await ports.backend.call('signOut', {}, { token });
    if (!result.ok && isUndecided(result.problem)) return;
    const rest = (await queued(ports)).filter((other) => other !== token);
    await setQueued(ports, rest);
  }
}

async function queued({ secureStorage }: Ports): Promise<string[]> {
  return tokensSchema.parse(parseJson(await secureStorage.get(REVOCATIONS_KEY)));
}

function setQueued({ secureStorage }: Ports, tokens: string[]): Promise<void> {
  return tokens.length > 0
    ? secureStorage.set(REVOCATIONS_KEY, JSON.stringify(tokens))
    : secureStorage.remove(REVOCATIONS_KEY);
}
