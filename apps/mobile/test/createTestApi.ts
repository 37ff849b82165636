import { registerCleanup } from './cleanups';

export interface TestUser {
  id: string;
  handle: string;
  email: string;
  token: string;
}

export type TestApi = Awaited<ReturnType<typeof createTestApi>>;

async function postToHost(path: string, body = {}) {
  const response = await fetch(`${process.env.TEST_API_HOST_URL}${path}`, {
    method: 'POST',
    // An idle keep-alive connection can close just as a slow test reuses it.
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: JSON.stringify(body),
  });
  // Parsed here, so that the objects have this test's prototypes.
  const result = JSON.parse(await response.text());
  if (!response.ok) throw new Error(`The test API host answered ${response.status}: ${result.message}`);
  return result;
}

/** Starts the real API on its own empty database, and closes it when the current test ends. */
export async function createTestApi() {
  const { apiId, url } = await postToHost('/apis');
  registerCleanup(() => postToHost(`/apis/${apiId}/close`));

  /** Calls or reads any member of the API's `startTestApi`, such as `clock.advanceTime`, with JSON arguments. */
  async function callHelper(helperPath: string, ...args: unknown[]) {
    return (await postToHost(`/apis/${apiId}/calls`, { helperPath, args })).result;
  }

  return {
    url: url as string,
    callHelper,
    createUser: (columns = {}): Promise<TestUser> => callHelper('createUser', columns),
    updateUser: (user: TestUser, columns) => callHelper('updateUser', user, columns),
    followUser: (follow) => callHelper('followUser', follow),
    blockUser: (block) => callHelper('blockUser', block),
    createSpot: (owner: TestUser, fields = {}) => callHelper('createSpot', owner, fields),
    fetchJson: (user: TestUser | null, path: string, request = {}) => callHelper('fetchJson', user, path, request),
    getLatestSignInCode: (email: string): Promise<string> => callHelper('getLatestSignInCode', email),
    runJobs: () => callHelper('runJobs'),
    runTask: (taskName: string, payload = {}) => callHelper('runTask', taskName, payload),
    queryRows: async (sql: string, values: unknown[] = []) => (await callHelper('pool.query', sql, values)).rows,

    /** Resolves to the token of a further session of `user`. */
    async createToken({ email }: TestUser): Promise<string> {
      await callHelper('fetchJson', null, '/v1/auth/email/code', { method: 'POST', payload: { email } });
      const payload = { email, code: await callHelper('getLatestSignInCode', email) };
      return (await callHelper('fetchJson', null, '/v1/auth/email/verify', { method: 'POST', payload })).token;
    },
  };
}
