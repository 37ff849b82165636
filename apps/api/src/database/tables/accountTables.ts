import type { UserRole } from '@carspotting/domain/account';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UserTable {
  id: Generated<string>;
  email: string | null;
  /** Null until onboarding is complete. */
  handle: string | null;
  country: string | null;
  /** Identifies the current avatar file; changes with its pixels. */
  avatarKey: string | null;
  isPrivate: Generated<boolean>;
  /** Whether the app covers the plates in each new photo. */
  isPlateCoverEnabled: Generated<boolean>;
  role: Generated<UserRole>;
  /** Sum of the user's `hpEntry` rows, maintained by a trigger. */
  hp: GeneratedAlways<number>;
  suspendedAt: Date | null;
  suspensionReason: string | null;
  /** Set when account deletion starts; a job then erases the row. */
  deletedAt: Date | null;
  createdAt: Generated<Date>;
}

export interface SessionTable {
  id: Generated<string>;
  userId: string;
  createdAt: Generated<Date>;
}

export interface SignInCodeTable {
  id: Generated<string>;
  email: string;
  codeHash: string;
  attemptCount: Generated<number>;
  expiresAt: Date;
  createdAt: Date;
}

export interface AppleAccountTable {
  /** The `sub` of Apple's identity tokens. */
  subject: string;
  userId: string;
  /** Null until an authorization code has been exchanged. */
  refreshToken: string | null;
  createdAt: Date;
}

export interface AppleNonceTable {
  nonce: string;
  expiresAt: Date;
}

export interface FollowTable {
  followerId: string;
  followeeId: string;
  status: 'pending' | 'active';
  createdAt: Generated<Date>;
}

export interface BlockTable {
  blockerId: string;
  blockedId: string;
  createdAt: Generated<Date>;
}

export interface AccountTables {
  user: UserTable;
  session: SessionTable;
  signInCode: SignInCodeTable;
  appleAccount: AppleAccountTable;
  appleNonce: AppleNonceTable;
  follow: FollowTable;
  block: BlockTable;
}
