import { DEFAULT_FLAGS, flagsSchema, type Flags } from '@carspotting/domain/flags';
import type { ApiDependencies } from '../dependencies';

/** Reads the `flag` table. A missing row has its default value. */
export async function getFlags({ db }: ApiDependencies): Promise<Flags> {
  const rows = await db.selectFrom('flag').select(['key', 'value']).execute();
  return flagsSchema.parse({ ...DEFAULT_FLAGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) });
}
