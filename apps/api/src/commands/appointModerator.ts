// The entry point of `npm run appoint-moderator -- <handle>`.
import { handleSchema } from '@carspotting/domain/account';
import { createDatabase, createPool, type Database } from '../database/database';
import { requireDatabaseUrl } from '../database/databaseUrl';
import { describeError } from '../describeError';
import { createLogger } from '../logger';

/** Resolves to the stored handle. Throws when no account has `handleInput`. */
async function appointModerator(db: Database, handleInput: string): Promise<string> {
  const handle = handleSchema.safeParse(handleInput).data ?? handleInput;
  const user = await db
    .updateTable('user')
    .set({ role: 'moderator' })
    .where('handle', '=', handle)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!user) throw new Error(`No account has handle=${handle} in the database at DATABASE_URL.`);
  return handle;
}

const [handleInput, ...extraArguments] = process.argv.slice(2);
if (!handleInput || extraArguments.length > 0) {
  console.error('Usage: npm run appoint-moderator -- <handle>');
  process.exit(2);
}

const pool = createPool(requireDatabaseUrl(), createLogger('silent'));
try {
  const handle = await appointModerator(createDatabase(pool), handleInput);
  process.stdout.write(`@${handle} is a moderator.\n`);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
} finally {
  await pool.end();
}
