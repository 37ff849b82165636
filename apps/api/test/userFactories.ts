import type { Insertable, Updateable } from 'kysely';
import type { UserTable } from '../src/database/tables/accountTables';
import type { ApiDependencies } from '../src/dependencies';
import { createSession } from '../src/services/sessions';

export interface TestUser {
  id: string;
  handle: string;
  email: string;
  token: string;
}

export function createUserFactories(dependencies: ApiDependencies) {
  const { db } = dependencies;
  let userCount = 0;

  return {
    /** Creates a signed-in, onboarded user with a public account. */
    async createUser(columns: Partial<Insertable<UserTable>> = {}): Promise<TestUser> {
      const name = columns.handle ?? `spotter_${++userCount}`;
      const user = await db
        .insertInto('user')
        .values({ handle: name, email: `${name}@example.com`, country: 'GB', ...columns })
        .returning(['id', 'handle', 'email'])
        .executeTakeFirstOrThrow();
      return { ...user, token: await createSession(dependencies, user.id) } as TestUser;
    },

    async updateUser(user: TestUser, columns: Updateable<UserTable>) {
      await db.updateTable('user').set(columns).where('id', '=', user.id).execute();
    },

    async followUser({ follower, followee, status = 'active' }) {
      await db.insertInto('follow').values({ followerId: follower.id, followeeId: followee.id, status }).execute();
    },

    async blockUser({ blocker, blocked }) {
      await db.insertInto('block').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();
    },
  };
}
