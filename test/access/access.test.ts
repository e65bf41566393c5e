import { endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { createVisitor } from '../../dev/server/actor';
import { worldForFile } from '../support/world-for-file';
import { cases } from './every-case';
import { fieldsOf } from './schema-fields';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const world = worldForFile();

/** The paths to every text in an input that holds an id, such as ['lines', '0', 'addressId']. */
function idPaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value === 'string') return UUID.test(value) ? [path] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => idPaths(inner, [...path, key]));
}

/** The names of the fields that an input's schema declares as ids. */
function idFields(schema: z.ZodType): string[] {
  return fieldsOf(schema, 'input')
    .filter(({ name, format }) => format === 'uuid' && name !== 'cursor')
    .map(({ name }) => name);
}

const fieldOf = (path: string[]) => path.findLast((key) => Number.isNaN(Number(key)));

/** The input with one of its ids replaced by the other user's. */
function withForeignId(input, foreignInput, [key, ...rest]: string[]) {
  const copy = structuredClone(input);
  copy[key] = rest.length ? withForeignId(input[key], foreignInput[key], rest) : foreignInput[key];
  return copy;
}

test('only signing in is open to everybody', () => {
  const open = endpointNames.filter((name) => endpoints[name].access === 'public');
  expect(open).toEqual(['requestCode', 'auth']);
});

describe.each(endpointNames.filter((name) => endpoints[name].access !== 'public'))('%s', (name) => {
  test('gives nothing to a signed-out caller, the wrong role or another user', async () => {
    const { access, input: schema } = endpoints[name];
    const arrange = cases[name];
    if (!arrange) throw new Error(`Add a case for ${name} to test/access/cases`);
    const [{ caller, input, openIds = [] }, other] = await Promise.all([
      arrange(world),
      arrange(world),
    ]);

    expect(await createVisitor(world.url).outcome(name, input)).toBe('signedOut');

    const wrongRoles = [
      access !== 'session' && (await world.signIn('undecided@example.com')),
      access === 'merchant' && (await world.newReseller()),
      access === 'reseller' && (await world.newMerchant()),
    ];
    for (const stranger of wrongRoles.filter((actor) => actor !== false)) {
      expect(await stranger.outcome(name, input)).toBe('forbidden');
    }

    const paths = idPaths(input);
    expect(paths.map(fieldOf), 'the case fills every id').toEqual(
      expect.arrayContaining(idFields(schema)),
    );
    for (const path of paths.filter((path) => !openIds.includes(fieldOf(path)))) {
      const outcome = await caller.outcome(name, withForeignId(input, other.input, path));
      expect(outcome, `another user's ${path.join('.')}`).toBe('notFound');
    }

    expect(await caller.outcome(name, input), 'her own ids').toBe('ok');
  });
});
