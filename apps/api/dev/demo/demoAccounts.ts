import type { UserRole } from '@carspotting/domain/account';

export interface DemoAccount {
  handle: string;
  email: string;
  country: string;
  isPrivate: boolean;
  role: UserRole;
  /** What the account is good for trying. */
  description: string;
}

function defineAccount(
  handle: string,
  country: string,
  description: string,
  { isPrivate = false, role = 'user' }: Partial<Pick<DemoAccount, 'isPrivate' | 'role'>> = {},
): DemoAccount {
  return { handle, email: `${handle}@example.com`, country, isPrivate, role, description };
}

/** Has the largest garage. */
export const MAIN_DEMO_ACCOUNT = defineAccount('apex_hunter', 'NL', 'Dutch, with a full garage and plate lookup');

export const DEMO_ACCOUNTS: DemoAccount[] = [
  MAIN_DEMO_ACCOUNT,
  defineAccount('autobahn_anna', 'DE', 'German, without plate lookup'),
  defineAccount('night_shift', 'GB', 'Private account', { isPrivate: true }),
  defineAccount('race_control', 'NL', 'Moderator', { role: 'moderator' }),
  defineAccount('riviera_remy', 'FR', 'Spotter in France'),
  defineAccount('rosso_giulia', 'IT', 'Spotter in Italy'),
  defineAccount('mayfair_max', 'GB', 'Spotter in the United Kingdom'),
  defineAccount('flat_six_femke', 'NL', 'Spotter in the Netherlands'),
  defineAccount('alpine_luca', 'CH', 'Spotter in Switzerland'),
  defineAccount('eau_rouge', 'BE', 'Spotter in Belgium'),
  defineAccount('daikoku_kenji', 'JP', 'Spotter in Japan'),
  defineAccount('canyon_carla', 'US', 'Spotter in the United States'),
];
