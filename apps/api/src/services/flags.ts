import { DEFAULT_FLAGS, flagsSchema, type Flags } from '@carspotting/domain/flags';
import type { ApiDependencies } from '../dependencies';

/** Reads the `flag` table. A missing row has its default value. Apple sign-in is off without its keys. */
export async function getFlags({ db, appleIdentityProvider }: ApiDependencies): Promise<Flags> {
  const rows = await db.selectFrom('flag').select(['key', 'value']).execute();
  const storedFlags = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  const flags = flagsSchema.parse({ ...DEFAULT_FLAGS, ...storedFlags });
  return { ...flags, appleSignIn: flags.appleSignIn && appleIdentityProvider !== null };
}
