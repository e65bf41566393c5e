import type { Role } from '@huoyuan/contract/endpoints/accounts';
import type { BasisPoints, Cents } from '@huoyuan/domain/money';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import type { Generated } from 'kysely';

export interface AccountsTables {
  users: {
    id: string;
    /** The verified phone or e-mail address. */
    authId: string;
    passwordHash: string | null;
    /** Null until she has picked one. */
    role: Role | null;
    displayName: Generated<string>;
    senderName: Generated<string>;
    senderPhone: string | null;
    defaultMarkupBp: BasisPoints;
    createdAt: Date;
    suspendedAt: Date | null;
    /** The row stays, emptied, because her orders refer to it. */
    deletedAt: Date | null;
    eraseAgainAt: Date | null;
  };
  merchants: {
    id: string;
    userId: string;
    shopName: string;
    remoteFee: Cents | null;
    returnAddress: PostalAddress | null;
    rating: number | null;
    suspendedAt: Date | null;
  };
  sessions: {
    id: string;
    userId: string;
    expiresAt: Date;
  };
  signInCodes: {
    authId: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: Date;
  };
}
