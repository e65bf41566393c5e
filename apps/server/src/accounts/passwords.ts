import { randomBytes, scrypt, type ScryptOptions, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

/** One of OWASP's equivalent settings for scrypt; this one takes 16 MB. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** Gives `scrypt$N$r$p$salt$key`. A hash carries its cost, so that the cost can rise later. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('base64url');
  const key = await deriveKey(password.normalize('NFKC'), salt, KEY_BYTES, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a hash as with one, so that the time does not tell who has an account. */
export async function passwordMatches(password: string, hash: string | null): Promise<boolean> {
  if (hash === null) return hashPassword(password).then(() => false);
  const [, N, r, p, salt = '', expected = ''] = hash.split('$');
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await deriveKey(password.normalize('NFKC'), salt, KEY_BYTES, cost);
  return timingSafeEqual(key, Buffer.from(expected, 'base64url'));
}
