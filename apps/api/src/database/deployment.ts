import type { Database } from './database';
import type { DeploymentTable } from './tables/systemTables';

/** Marks a new database as `expectedKind`, and throws when it already has the other kind. */
export async function assertDeploymentKind(db: Database, expectedKind: DeploymentTable['kind']): Promise<void> {
  await db
    .insertInto('deployment')
    .values({ kind: expectedKind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { kind } = await db.selectFrom('deployment').select('kind').executeTakeFirstOrThrow();
  if (kind !== expectedKind) {
    throw new Error(`DATABASE_URL names a database with ${kind} data; the ${expectedKind} API needs its own.`);
  }
}
