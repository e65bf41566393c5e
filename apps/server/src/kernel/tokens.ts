import { createSecretKey } from 'node:crypto';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { z } from 'zod';
import type { Clock } from '../ports/ports';

/** A token signed for one purpose is refused for every other. */
export interface TokenKind<Claims extends JWTPayload> {
  purpose: string;
  claims: z.ZodType<Claims>;
}

export interface Tokens {
  sign<Claims extends JWTPayload>(
    kind: TokenKind<Claims>,
    claims: Claims,
    expiresAt: Date,
  ): Promise<string>;
  /** Null for a token that is forged, expired or meant for something else. */
  verify<Claims extends JWTPayload>(kind: TokenKind<Claims>, token: string): Promise<Claims | null>;
}

export function createTokens(secret: string, clock: Clock): Tokens {
  const key = createSecretKey(secret, 'utf8');
  return {
    sign: ({ purpose }, claims, expiresAt) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(purpose)
        .setExpirationTime(expiresAt)
        .sign(key),

    verify: ({ purpose, claims }, token) =>
      jwtVerify(token, key, { algorithms: ['HS256'], audience: purpose, currentDate: clock.now() })
        .then(({ payload }) => claims.parse(payload))
        .catch(() => null),
  };
}
